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
  await phone.page.getByTestId("filter-new").click();
  await phone.captureState("filtered");
  await phone.page.getByTestId("filter-all").click();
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
  await findVisible(phone, "go-back").click();
  await openTask(phone, "Replace air filters");
  await phone.page.getByTestId("task-answers").waitFor();
  await phone.captureState("detail-done");
  await findVisible(phone, "go-back").click();
}

async function captureEmptyDay(phone) {
  await phone.page
    .getByTestId(/^week-day-/)
    .last()
    .click();
  await phone.page.getByText("No tasks assigned for this day.").waitFor();
  await phone.captureState("empty");
}

export default async function captureTasks({ openPhone }) {
  const phone = await openPhone("employee");
  await captureList(phone);
  await captureScan(phone);
  await captureOtherTasks(phone);
  await captureEmptyDay(phone);
}
