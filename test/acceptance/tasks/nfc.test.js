import {
  fireEvent,
  waitForElementToBeRemoved,
} from "@testing-library/react-native";

import openApp from "../../support/openApp";
import openTaskDetail from "../../support/openTaskDetail";
import createSideMenuPage from "../../support/pages/createSideMenuPage";
import createTaskDetailPage from "../../support/pages/createTaskDetailPage";
import createTasksPage from "../../support/pages/createTasksPage";
import renderApp from "../../support/renderApp";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

const TAG_UID = "04A2246B5C1180";
const OTHER_UID = "04112233445566";

async function seedTaggedTask({ status = "en_route" } = {}) {
  const company = await seedCompany();
  const tag = await company.addTag({ uid: TAG_UID });
  const task = await company.addTask({ status, nfcTagId: tag.id });
  return { company, task };
}

async function openTaggedTask(options) {
  const { company, task } = await seedTaggedTask(options);
  const { phone, detail } = await openTaskDetail(company.employee, task);
  await phone.screen.findByText("Roof hatch · needed to start");
  return { company, task, phone, detail, nfc: phone.adapters.nfc };
}

/** The task's history on the server, once the phone has sent everything. */
async function readSyncedHistory({ company, task, phone }) {
  const { queue } = phone.services.getUserScope();
  await waitUntil(() => queue.getItems().length === 0);
  return company.readHistory(task.id);
}

test("check 3: starting an accepted task without scanning is blocked with a Scan tag prompt", async () => {
  const context = await openTaggedTask({ status: "accepted" });
  const { company, task, phone, detail } = context;

  await detail.pressButton("Already on site");

  expect(await phone.screen.findByTestId("confirm-dialog")).toHaveTextContent(
    /^Scan tag/,
  );
  expect(await readSyncedHistory(context)).toEqual([]);
  expect((await company.readTask(task.id)).status).toBe("accepted");
});

test("check 4: a different tag is recorded with nfcMatch false and the dispatcher sees a flag", async () => {
  const context = await openTaggedTask({ status: "accepted" });
  const { company, phone, detail, nfc } = context;

  await detail.pressButton("Already on site");
  await detail.confirmDialog();
  nfc.presentTag(OTHER_UID);

  await phone.screen.findByText("Wrong tag");
  expect(await readSyncedHistory(context)).toMatchObject([
    { event: "nfc", nfcUid: OTHER_UID, nfcMatch: false },
  ]);
  const dispatcherPhone = await openApp(company.dispatcher);
  expect(
    await dispatcherPhone.screen.findByText("Wrong tag scanned"),
  ).toBeOnTheScreen();
});

test("the right tag starts the work offline, on a task that was never opened online", async () => {
  const { company, task } = await seedTaggedTask();
  const phone = await openApp(company.employee);
  await createTasksPage(phone).findCard(task);
  await createSideMenuPage(phone).waitForSyncText("Synced");
  phone.setOnline(false);
  await phone.restart();
  renderApp(phone);
  await createTasksPage(phone).openTask(task);

  await createTaskDetailPage(phone).pressButton("Scan tag to start");
  phone.adapters.nfc.presentTag(TAG_UID);

  expect(await phone.screen.findByText("Tag matches")).toBeOnTheScreen();
  expect(
    phone.screen.getByTestId("stepper-in_progress", {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
});

test("the scan sheet closes by itself once the right tag has started the work", async () => {
  const { phone, detail, nfc } = await openTaggedTask();
  await detail.pressButton("Scan tag to start");

  nfc.presentTag(TAG_UID);
  await phone.screen.findByText(/The task is now in progress/);

  await waitForElementToBeRemoved(() =>
    phone.screen.queryByTestId("nfc-sheet"),
  );
  expect(phone.screen.getByText("Mark as done")).toBeOnTheScreen();
});

test("a missing tag is reported, waived by the dispatcher, and no longer needed", async () => {
  const { company, detail } = await openTaggedTask();
  await detail.pressButton("Scan tag to start");
  await detail.pressButton("Tag missing? Ask the dispatcher");
  await detail.pressButton("Send to dispatcher");

  const dispatcherPhone = await openApp(company.dispatcher);
  const dispatcherDetail = createTaskDetailPage(dispatcherPhone);
  fireEvent.press(
    await dispatcherPhone.screen.findByTestId("attention-problem"),
  );
  fireEvent.press(await dispatcherPhone.screen.findByTestId("remedy-waive"));
  await dispatcherDetail.confirmDialog();

  await detail.pressButton("Start work");
  expect(await detail.waitForStatus("in_progress")).toBeOnTheScreen();
});
