import { fireEvent, waitFor } from "@testing-library/react-native";

import { getStorageKey, SECTIONS } from "~/storage/storageKeys";

import createSideMenuPage from "../support/pages/createSideMenuPage";
import createSyncPage from "../support/pages/createSyncPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";
import {
  createSyncedPhone,
  getActions,
  waitForSyncPhase,
} from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

async function queueStatusOffline() {
  const company = await seedCompany();
  const task = await company.addTask({ title: "Replace air filters" });
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);
  await getActions(phone, "tasks").changeStatus(task.id, "accepted");
  await renderApp(phone).findByTestId("open-menu");
  return { company, task, phone };
}

test("check 11: Clear cache shows the bytes freed and keeps the queued item", async () => {
  const { phone } = await queueStatusOffline();
  phone.adapters.files.createCacheFile({
    name: "photo.jpg",
    sizeBytes: 3 * 1024 * 1024,
  });
  const menu = createSideMenuPage(phone);
  await menu.openScreen("Settings");

  fireEvent.press(await phone.screen.findByText("Clear cache"));

  expect(await phone.screen.findByText("Freed 3 MB")).toBeOnTheScreen();
  await phone.restart();
  await renderApp(phone).findByTestId("open-menu");
  await menu.waitForSyncText("Offline · 1 pending");
});

test("Sync now says so when the phone is still offline", async () => {
  const { phone } = await queueStatusOffline();
  const menu = await createSideMenuPage(phone).openMenu();
  fireEvent.press(menu.getByTestId("sync-indicator"));

  fireEvent.press(await phone.screen.findByText("Sync now"));

  expect(await phone.screen.findByText(/^Still offline/)).toBeOnTheScreen();
});

test("a cold start offline shows the seven stored tasks and Offline", async () => {
  const company = await seedCompany();
  await Promise.all(Array.from({ length: 7 }, () => company.addTask()));
  const phone = await createSyncedPhone(company.employee);
  phone.setOnline(false);

  await phone.restart();

  expect(await renderApp(phone).findByText("Tasks: 7")).toBeOnTheScreen();
  await createSideMenuPage(phone).waitForSyncText("Offline");
});

test("the Sync screen describes a pending item in the user's words", async () => {
  const { phone } = await queueStatusOffline();
  const syncScreen = await createSyncPage(phone).openScreen();
  expect(
    await syncScreen.findByText(/Status changed to Accepted/),
  ).toBeOnTheScreen();
});

test("discarding an item reverts the task", async () => {
  const { task, phone } = await queueStatusOffline();
  const syncPage = createSyncPage(phone);
  await syncPage.openScreen();

  await syncPage.discardItem("Replace air filters");

  await phone.screen.findByText("Nothing is waiting");
  expect(
    phone.services.getUserScope().view.getDocument(`tasks/${task.id}`).status,
  ).toBe("new");
});

test("sign-out warns about unsent work", async () => {
  const { phone } = await queueStatusOffline();
  await createSideMenuPage(phone).openScreen("Sign out");
  expect(
    await phone.screen.findByText(/1 item hasn't reached your company yet/),
  ).toBeOnTheScreen();
});

test("an unreadable queue entry is reported, and the others load", async () => {
  const { company, phone } = await queueStatusOffline();
  await phone.adapters.keyValueStorage.setItem(
    getStorageKey(company.employee.id, SECTIONS.queue, "damaged"),
    "{",
  );

  await phone.restart();

  expect(
    await renderApp(phone).findByText("Some saved work couldn't be read"),
  ).toBeOnTheScreen();
  expect(phone.services.getUserScope().queue.getItems()).toHaveLength(1);
});

test("a refused item shows its reason, delays no other task, and is sent by Retry", async () => {
  const company = await seedCompany();
  const [refusedTask, otherTask] = await Promise.all([
    company.addTask(),
    company.addTask(),
  ]);
  const phone = await createSyncedPhone(company.dispatcher);
  phone.setOnline(false);
  await getActions(phone, "dispatch").cancelTask(refusedTask);
  await getActions(phone, "dispatch").cancelTask(otherTask);
  await company.updateDocument(`tasks/${refusedTask.id}`, { status: "done" });
  phone.setOnline(true);
  await waitUntil(
    async () => (await company.readTask(otherTask.id)).status === "cancelled",
  );
  await renderApp(phone).findByTestId("open-menu");
  const syncPage = createSyncPage(phone);
  await syncPage.openScreen();
  expect(
    (await syncPage.findFailedItem()).getByText(/already done/),
  ).toBeOnTheScreen();

  await company.updateDocument(`tasks/${refusedTask.id}`, { status: "new" });
  await syncPage.retryFailedItem();

  await waitForSyncPhase(phone, "synced");
  await waitFor(async () =>
    expect((await company.readTask(refusedTask.id)).status).toBe("cancelled"),
  );
});
