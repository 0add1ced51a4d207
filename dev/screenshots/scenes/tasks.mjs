import { TAGS } from "../../seed/tags.mjs";

const WRONG_TAG_UID = "04112233445566";

function findVisible(phone, testID) {
  return phone.page.getByTestId(testID).filter({ visible: true });
}

async function openTask(phone, title) {
  await phone.page.getByTestId("task-list").getByText(title).click();
  await findVisible(phone, "task-detail").waitFor();
}

async function captureList(phone) {
  await phone.page.getByText("Inspect rooftop unit").waitFor();
  await phone.captureState("today");
  await phone.page
    .getByTestId(/^gantt-bar-/)
    .nth(2)
    .click();
  await phone.captureState("bar-selected");
  await findVisible(phone, "choose-date").click();
  await phone.captureState("date-picker");
  await findVisible(phone, "date-picker").getByText("Cancel").click();
}

async function captureScan(phone) {
  const { page } = phone;
  await openTask(phone, "Inspect rooftop unit");
  await page.getByTestId("history-entry").first().waitFor();
  await phone.captureState("detail");
  await page.getByTestId("next-step").click();
  await page.getByText("Hold phone to tag").waitFor();
  await phone.captureState("scan-waiting");
  await phone.callAdapter("nfc", "presentTag", WRONG_TAG_UID);
  await page.getByText("Wrong tag", { exact: true }).waitFor();
  await phone.captureState("scan-mismatch");
  await phone.callAdapter("nfc", "setStatus", "disabled");
  await page.getByText("Scan again").click();
  await page.getByText("NFC is off").waitFor();
  await phone.captureState("scan-off");
  await page.getByTestId("nfc-ask-dispatcher").click();
  await page.getByTestId("problem-send").waitFor();
  await phone.captureState("problem");
  await phone.setOnline(false);
  await page.getByTestId("problem-send").click();
  await page.getByTestId("next-step").click();
  await page.getByTestId("stepper-in_progress").waitFor();
  await page.getByTestId("report-problem").scrollIntoViewIfNeeded();
  await phone.captureState("history-offline");
  await phone.setOnline(true);
  await findVisible(phone, "go-back").click();
}

async function captureOtherTasks(phone) {
  await openTask(phone, "Boiler pressure check");
  await phone.captureState("detail-accepted");
  await phone.callAdapter("nfc", "setStatus", "ready");
  await findVisible(phone, "already-on-site").click();
  await phone.captureState("scan-required");
  await findVisible(phone, "confirm-dialog-confirm").click();
  await phone.page.getByText("Hold phone to tag").waitFor();
  await phone.callAdapter("nfc", "presentTag", TAGS.boilerRoom.uid);
  await phone.page.getByText("Tag matches").waitFor();
  await phone.captureState("scan-match");
  await findVisible(phone, "nfc-close").click();
  await findVisible(phone, "go-back").click();
  await openTask(phone, "Replace air filters");
  await phone.page.getByTestId("task-answers").waitFor();
  await phone.captureState("detail-done");
  await findVisible(phone, "go-back").click();
}

/** The demo has tasks up to two days from today, so one end of the week has none. */
async function captureEmptyDay(phone) {
  const days = phone.page.getByTestId(/^week-day-/);
  const labels = await days.evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );
  const todayIndex = labels.findIndex((label) => label.startsWith("Today"));
  await (todayIndex < 3 ? days.last() : days.first()).click();
  await phone.page.getByText("No tasks assigned for this day.").waitFor();
  await phone.captureState("empty");
}

async function captureDispatcherDetail(phone) {
  await phone.page.getByText("Tom Berg", { exact: true }).click();
  await phone.page
    .getByTestId(/^task-card-/)
    .getByText("Service chiller")
    .click();
  await phone.page.getByTestId("history-entry").first().waitFor();
  await phone.captureState("dispatcher-detail");
  await phone.page.getByTestId("history-entry").last().scrollIntoViewIfNeeded();
  await phone.captureState("dispatcher-history");
  await findVisible(phone, "open-in-map").click();
  await findVisible(phone, "pin-card").waitFor();
  await phone.captureState("dispatcher-map");
}

export default async function captureTasks({ openPhone }) {
  const phone = await openPhone("employee");
  await captureList(phone);
  await captureScan(phone);
  await captureOtherTasks(phone);
  await captureEmptyDay(phone);
  await phone.close();
  await captureDispatcherDetail(await openPhone("dispatcher"));
}
