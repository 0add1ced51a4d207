import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  getSyncStatus,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

async function signOutPhone(phone) {
  await phone.services.session.getState().signOut();
  await waitUntil(
    () => phone.services.session.getState().phase === "signedOut",
  );
}

async function signOutWithUnsentWork() {
  const company = await seedCompany();
  const task = await company.addTask();
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  await getActions(phone, "tasks").changeStatus(task.id, "accepted");
  await signOutPhone(phone);
  phone.setOnline(true);
  return { company, task, phone };
}

test("sign-out deletes the user's offline copy", async () => {
  const { phone } = await signOutWithUnsentWork();
  const keys = await phone.adapters.keyValueStorage.getAllKeys();
  expect(keys.filter((key) => key.includes("/documents/"))).toEqual([]);
});

test("the next user sees and sends none of the first user's work", async () => {
  const { company, task, phone } = await signOutWithUnsentWork();

  const { view } = await phone.signIn(company.colleague);
  await waitForSyncPhase(phone, "synced");

  expect(getSyncStatus(phone).itemCount).toBe(0);
  expect(view.getDocument(`tasks/${task.id}`)).toBeUndefined();
  expect((await company.readTask(task.id)).status).toBe("new");
});

test("the first user's work is sent at their next sign-in", async () => {
  const { company, task, phone } = await signOutWithUnsentWork();
  await phone.signIn(company.colleague);
  await signOutPhone(phone);

  await phone.signIn(company.employee);
  await waitForSyncPhase(phone, "synced");

  expect((await company.readTask(task.id)).status).toBe("accepted");
});
