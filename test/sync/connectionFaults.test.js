import { waitForPushState } from "../support/chatHelpers";
import createFaultProxy from "../support/createFaultProxy";
import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  getSyncStatus,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

async function createFixture(role = "employee") {
  const company = await seedCompany();
  const task = await company.addTask();
  const proxy = await createFaultProxy();
  const phone = await createSyncedPhone(company[role], { ports: proxy.ports });
  return { company, task, proxy, phone };
}

test("sends 100 queued items after six connection failures, with none failed", async () => {
  const { company, proxy, phone } = await createFixture();
  const { sender } = phone.services.getUserScope();
  proxy.setMode("resetting");
  for (let index = 0; index < 100; index += 1) {
    await getActions(phone, "workStatus").setStatus(
      index % 2 ? "Working" : "Lunch",
    );
  }
  for (let failureCount = 0; failureCount < 6; failureCount += 1) {
    await sender.flushQueue();
  }
  expect(getSyncStatus(phone)).toMatchObject({
    phase: "offline",
    itemCount: 100,
    failedCount: 0,
  });

  proxy.setMode("open");
  await waitForSyncPhase(phone, "synced");

  expect(await company.listDocuments("statusEntries")).toHaveLength(100);
});

test("shows offline and keeps its item on a network that drops every packet", async () => {
  const { task, proxy, phone } = await createFixture();
  proxy.setMode("dropping");

  await getActions(phone, "tasks").changeStatus(task.id, "accepted");
  await waitForSyncPhase(phone, "offline");

  expect(phone.services.getUserScope().queue.getItems()).toMatchObject([
    { tries: 0 },
  ]);
});

test("an idle app shows offline on a network that drops every packet, and recovers", async () => {
  const { proxy, phone } = await createFixture();
  await waitForPushState(phone, "deliverable");

  proxy.setMode("dropping");
  await waitForSyncPhase(phone, "offline");
  proxy.setMode("open");

  expect(await waitForSyncPhase(phone, "synced")).toBe(true);
});

test("writes one history entry when the acknowledgement is lost", async () => {
  const { company, task, proxy, phone } = await createFixture();
  proxy.setMode("losingAcks");
  await getActions(phone, "tasks").changeStatus(task.id, "accepted");
  await waitUntil(
    async () => (await company.readTask(task.id)).status === "accepted",
  );

  proxy.resetConnections();
  proxy.setMode("open");
  await waitForSyncPhase(phone, "synced");

  expect(await company.readHistory(task.id)).toMatchObject([
    { toStatus: "accepted", isLate: false },
  ]);
});

test("a dispatcher's edit whose answer is lost is applied once", async () => {
  const { company, task, proxy, phone } = await createFixture("dispatcher");
  proxy.setMode("losingAcks");
  await getActions(phone, "dispatch").updateTask(task, {
    ...task,
    title: "Bleed radiators",
  });
  await waitUntil(
    async () => (await company.readTask(task.id)).title === "Bleed radiators",
  );

  proxy.resetConnections();
  proxy.setMode("open");
  await waitForSyncPhase(phone, "synced");

  expect(await company.readHistory(task.id)).toMatchObject([
    { event: "edited" },
  ]);
});
