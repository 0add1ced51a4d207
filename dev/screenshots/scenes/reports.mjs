import moment from "moment";

const TASK_FILE = `Title;Assignee;Address;Date;Start;End;Price
Annual boiler service;Maya Reyes;45 Prospect Street;02.03.2027;9:00;10:30;
Replace the circulation pump in the basement plant room and flush the whole heating circuit;Tom;212 Broadway;02.03.2027;11:00;1:00 PM;
Inspect heat pump;;7 Unknown Lane;03.03.2027;;;
Bleed radiators;Maya Reyes;;31.02.2027;9:00;5:00;
Annual boiler service;Maya Reyes;45 Prospect Street;02.03.2027;9:00;10:30;`;

const findVisibleText = (phone, text, options) =>
  phone.page.getByText(text, options).filter({ visible: true }).first();

async function chooseFile(phone, content) {
  await phone.callAdapter("media", "queueFile", {
    name: "march-jobs.csv",
    content,
  });
  await phone.page.getByTestId("import-choose-file").click();
}

async function captureWhenShown(phone, text, stateName) {
  await findVisibleText(phone, text).waitFor();
  await phone.captureState(stateName);
}

async function captureImport(phone) {
  await phone.navigate("Import");
  await captureWhenShown(phone, "Add many tasks", "import-intro");
  await chooseFile(phone, "name,start\nA,9:00");
  await captureWhenShown(phone, "can't be imported", "import-file-error");
  await chooseFile(phone, TASK_FILE);
  await captureWhenShown(phone, "Which date is", "import-date-question");
  await findVisibleText(phone, "Day first").click();
  await captureWhenShown(phone, "Annual boiler service", "import-preview");
  await phone.page.getByTestId("import-toggle-map").click();
  await phone.captureState("import-map");
  await phone.page.getByTestId("import-toggle-map").click();
  await phone.page.getByTestId("filter-skipped").click();
  await captureWhenShown(phone, "is not a date", "import-skipped");
  await phone.page.getByTestId("filter-check").click();
  await findVisibleText(phone, "Is this Tom").click();
  await captureWhenShown(phone, "Leave unassigned", "import-assignee");
  await phone.page
    .getByTestId("import-assignee-sheet")
    .getByText("Tom Berg")
    .click();
  await findVisibleText(phone, "Only the street").click();
  await captureWhenShown(phone, "Use this pin", "import-pin");
  await findVisibleText(phone, "Use this pin").click();
  await phone.page.getByTestId("import-submit").click();
  await phone.page.getByTestId("confirm-dialog-confirm").click();
  await captureWhenShown(phone, "tasks imported", "import-done");
}

async function captureExport(phone) {
  await phone.navigate("Export");
  await captureWhenShown(phone, "In this file", "export-tasks");
  await findVisibleText(phone, "Timesheet with mileage").click();
  await findVisibleText(phone, "People").scrollIntoViewIfNeeded();
  await phone.captureState("export-timesheet");
  await phone.setOnline(false);
  await findVisibleText(phone, "Last month").click();
  await captureWhenShown(phone, "needs a connection", "export-offline");
}

async function captureDayReport(phone) {
  await phone.navigate("DayReport");
  await captureWhenShown(phone, "Started on site", "day-report");
  await phone.navigate("DayReport", {
    day: moment().subtract(1, "day").format("YYYY-MM-DD"),
  });
  await phone.page.getByTestId("report-stops").scrollIntoViewIfNeeded();
  await phone.captureState("day-report-stops");
  await phone.navigate("DayReport", { day: "2026-01-05" });
  await captureWhenShown(phone, "Nothing to report", "day-report-empty");
}

export default async function captureReports({ openPhone }) {
  await captureDayReport(await openPhone("employee"));
  const dispatcherPhone = await openPhone("dispatcher");
  await captureImport(dispatcherPhone);
  await captureExport(dispatcherPhone);
}
