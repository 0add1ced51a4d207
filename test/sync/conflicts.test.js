import { HOUR_MS } from "~/lib/time";

import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

async function createFixture(taskFields) {
  const company = await seedCompany();
  const task = await company.addTask(taskFields);
  const [employeePhone, dispatcherPhone] = await Promise.all([
    createSyncedPhone(company.employee),
    createSyncedPhone(company.dispatcher),
  ]);
  return { company, task, employeePhone, dispatcherPhone };
}

async function editTask(phone, task, changes) {
  await getActions(phone, "dispatch").updateTask(task, { ...task, ...changes });
}

async function reconnectPhone(phone) {
  phone.setOnline(true);
  await waitForSyncPhase(phone, "synced");
}

function listNotices(phone) {
  return Object.values(phone.services.getUserScope().notices.state.getState());
}

test("an offline status change survives a later title edit", async () => {
  const { company, task, employeePhone, dispatcherPhone } =
    await createFixture();
  employeePhone.setOnline(false);
  await getActions(employeePhone, "tasks").changeStatus(task.id, "accepted");
  await editTask(dispatcherPhone, task, { title: "Bleed radiators" });
  await waitForSyncPhase(dispatcherPhone, "synced");

  await reconnectPhone(employeePhone);

  expect(await company.readTask(task.id)).toMatchObject({
    status: "accepted",
    title: "Bleed radiators",
  });
});

test("an offline title edit survives a later status change", async () => {
  const { company, task, employeePhone, dispatcherPhone } =
    await createFixture();
  dispatcherPhone.setOnline(false);
  await editTask(dispatcherPhone, task, { title: "Bleed radiators" });
  await getActions(employeePhone, "tasks").changeStatus(task.id, "accepted");
  await waitForSyncPhase(employeePhone, "synced");

  await reconnectPhone(dispatcherPhone);

  expect(await company.readTask(task.id)).toMatchObject({
    status: "accepted",
    title: "Bleed radiators",
  });
});

test("the later of two edits of one field wins, whichever arrives first", async () => {
  const { company, task, dispatcherPhone } = await createFixture();
  const adminPhone = await createSyncedPhone(company.admin);
  dispatcherPhone.setOnline(false);
  await editTask(dispatcherPhone, task, { title: "Earlier" });
  adminPhone.adapters.clock.shiftBy(1000);
  await editTask(adminPhone, task, { title: "Later" });
  await waitForSyncPhase(adminPhone, "synced");

  await reconnectPhone(dispatcherPhone);

  expect((await company.readTask(task.id)).title).toBe("Later");
});

test("a clock that is an hour fast does not win later conflicts", async () => {
  const { company, task, dispatcherPhone } = await createFixture();
  dispatcherPhone.adapters.clock.shiftBy(HOUR_MS);
  await editTask(dispatcherPhone, task, { title: "Fast clock" });
  await waitForSyncPhase(dispatcherPhone, "synced");

  const adminPhone = await createSyncedPhone(company.admin);
  await editTask(adminPhone, task, { title: "Right clock" });
  await waitForSyncPhase(adminPhone, "synced");

  expect((await company.readTask(task.id)).title).toBe("Right clock");
});

describe("offline work on a task that was cancelled", () => {
  async function workOnCancelledTask() {
    const fixture = await createFixture();
    const { task, employeePhone, dispatcherPhone } = fixture;
    employeePhone.setOnline(false);
    await getActions(dispatcherPhone, "dispatch").cancelTask(task);
    await waitForSyncPhase(dispatcherPhone, "synced");
    await getActions(employeePhone, "tasks").changeStatus(task.id, "accepted");
    await getActions(employeePhone, "tasks").changeStatus(task.id, "en_route");
    await reconnectPhone(employeePhone);
    return fixture;
  }

  test("leaves the task cancelled on the server and on the phone", async () => {
    const { company, task, employeePhone } = await workOnCancelledTask();
    const { view } = employeePhone.services.getUserScope();

    await waitUntil(
      () => view.getDocument(`tasks/${task.id}`).status === "cancelled",
    );
    expect((await company.readTask(task.id)).status).toBe("cancelled");
  });

  test("tells the employee once", async () => {
    const { employeePhone } = await workOnCancelledTask();
    expect(listNotices(employeePhone)).toMatchObject([
      { values: { lateReason: "cancelled" } },
    ]);
  });
});

test("work finished offline after a reassignment is kept and flagged, and the reassignment stands", async () => {
  const { company, task, employeePhone, dispatcherPhone } = await createFixture(
    { status: "in_progress" },
  );
  employeePhone.setOnline(false);
  await editTask(dispatcherPhone, task, { assigneeId: company.colleague.id });
  await waitForSyncPhase(dispatcherPhone, "synced");
  await getActions(employeePhone, "tasks").changeStatus(task.id, "done");

  await reconnectPhone(employeePhone);

  expect(await company.readTask(task.id)).toMatchObject({
    assigneeId: company.colleague.id,
    status: "new",
  });
  expect(await company.readHistory(task.id)).toContainEqual(
    expect.objectContaining({ toStatus: "done", isLate: true }),
  );
  expect(await company.listDocuments("flags")).toMatchObject([
    { kind: "lateWork" },
  ]);
  expect(listNotices(employeePhone)).toMatchObject([
    { values: { lateReason: "reassigned" } },
  ]);
});
