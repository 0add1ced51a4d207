import { TAGS } from "../../seed/tags.mjs";
import captureLoadStates from "../captureLoadStates.mjs";
import {
  findTaskId,
  LONG_ADDRESS,
  LONG_TITLE,
  updateDocument,
} from "../editDocuments.mjs";

const WRONG_TAG_UID = "04112233445566";

async function openTask(phone, title) {
  const taskId = await findTaskId(phone.login, title);
  await phone.resetToRoute("TaskDetail", { taskId });
  await phone.findById("history-entry").waitFor();
  return taskId;
}

async function captureList(phone) {
  const { page, captureState, findByText, pressControl, pressButton } = phone;
  await phone.resetToRoute("Tasks");
  await findByText("Inspect rooftop unit").waitFor();
  await captureState("today");
  await page
    .getByTestId(/^gantt-bar-/)
    .nth(2)
    .click();
  await captureState("bar-selected");
  await pressControl("choose-date");
  await captureState("date-picker");
  await pressButton("Cancel");
}

async function captureScanFailures(phone) {
  const { callAdapter, captureState, findByText, page } = phone;
  await findByText("Scan again").click();
  await page.waitForFunction(() =>
    globalThis.crewline.adapters.nfc.isScanning(),
  );
  await callAdapter("nfc", "failScan");
  await findByText("Couldn't read the tag").waitFor();
  await captureState("scan-unreadable");

  await callAdapter("nfc", "setStatus", "disabled");
  await findByText("Scan again").click();
  await findByText("NFC is off").waitFor();
  await captureState("scan-off");

  // The sheet scans again when the app returns from the system settings.
  await callAdapter("appState", "setActive", false);
  await callAdapter("nfc", "setStatus", "unsupported");
  await callAdapter("appState", "setActive", true);
  await findByText("NFC is not supported").waitFor();
  await captureState("scan-unsupported");
  await callAdapter("nfc", "setStatus", "ready");
}

async function captureScan(phone) {
  const { callAdapter, captureState, findById, findByText, pressControl } =
    phone;
  await openTask(phone, "Inspect rooftop unit");
  await captureState("detail");
  await pressControl("next-step");
  await findByText("Hold phone to tag").waitFor();
  await captureState("scan-waiting");
  await callAdapter("nfc", "presentTag", WRONG_TAG_UID);
  await findByText(/^Wrong tag$/).waitFor();
  await captureState("scan-mismatch");
  await captureScanFailures(phone);
  await pressControl("nfc-ask-dispatcher");
  await findById("problem-send").waitFor();
  await captureState("problem");
  await phone.setOnline(false);
  await pressControl("problem-send");
  await pressControl("next-step");
  await findById("stepper-in_progress").waitFor();
  await captureState("history-offline", { topTestID: "task-history" });
  await pressControl("go-back");
  await pressControl("filter-in_progress");
  await captureState("list-offline");
  await phone.setOnline(true);
}

async function captureOnSiteStart(phone) {
  const { captureState, findByText, pressControl } = phone;
  await openTask(phone, "Boiler pressure check");
  await captureState("detail-accepted");
  await pressControl("already-on-site");
  await captureState("scan-required");
  await pressControl("confirm-dialog-cancel");
  await pressControl("requirement-scan");
  await findByText("Hold phone to tag").waitFor();
  await phone.callAdapter("nfc", "presentTag", TAGS.boilerRoom.uid);
  await findByText("Tag matches").waitFor();
  await captureState("scan-match");
  await pressControl("nfc-close");
  await pressControl("already-on-site");
  await phone.findById("stepper-in_progress").waitFor();
  await pressControl("next-step");
  await captureState("finish-dialog");
  await pressControl("confirm-dialog-cancel");

  await openTask(phone, "Replace air filters");
  await phone.findById("task-answers").waitFor();
  await captureState("detail-done");
}

async function captureChangedTask(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  const taskId = await openTask(phone, "Recalibrate thermostats");
  const updateTask = (fields) => updateDocument(`tasks/${taskId}`, fields);

  await updateTask({ title: LONG_TITLE, address: LONG_ADDRESS });
  await findByText(LONG_ADDRESS).waitFor();
  await captureState("detail-long");
  await updateTask({ status: "cancelled" });
  await findById("stepper-cancelled").waitFor();
  await captureState("detail-cancelled");
  await pressControl("go-back");
  await pressControl("filter-cancelled");
  await captureState("list-long");

  await updateTask({ assigneeId: null });
  await findByText("No tasks match this filter").waitFor();
  await captureState("no-match");
  await phone.navigate("TaskDetail", { taskId });
  await findByText("This task is no longer yours").waitFor();
  await captureState("detail-reassigned");
  await pressControl("go-back");
}

/** The demo has tasks up to two days from today, so one end of the week has none. */
async function captureEmptyDay(phone) {
  const days = phone.page.getByTestId(/^week-day-/);
  const labels = await days.evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );
  const todayIndex = labels.findIndex((label) => label.startsWith("Today"));
  await (todayIndex < 3 ? days.last() : days.first()).click();
  await phone.findByText("No tasks assigned for this day.").waitFor();
  await phone.captureState("empty");
}

async function captureDispatcherDetail(phone) {
  const { captureState, findById, pressControl } = phone;
  await openTask(phone, "Service chiller");
  await captureState("dispatcher-detail");
  await captureState("dispatcher-history", { topTestID: "task-history" });
  await pressControl("open-in-map");
  await findById("pin-card").waitFor();
  await captureState("dispatcher-map");
  await phone.close();
}

export default async function captureTasks({ openPhone }) {
  const phone = await openPhone("employee", { areQueriesStalled: true });
  const taskId = await findTaskId(phone.login, "Inspect rooftop unit");
  await captureLoadStates(phone, {
    list: ["Tasks"],
    detail: ["TaskDetail", { taskId }],
  });

  await captureList(phone);
  await captureScan(phone);
  await captureOnSiteStart(phone);
  await captureChangedTask(phone);
  await captureEmptyDay(phone);
  await phone.close();
  await captureDispatcherDetail(await openPhone("dispatcher"));
}
