import moment from "moment";

import { failNextCall, holdCallable } from "../interceptCallable.mjs";

const TASK_FILE = `Title;Assignee;Address;Date;Start;End;Price
Annual boiler service;Maya Reyes;45 Prospect Street;02.03.2027;9:00;10:30;
Replace the circulation pump in the basement plant room and flush the whole heating circuit;Tom;212 Broadway;02.03.2027;11:00;1:00 PM;
Inspect heat pump;;7 Unknown Lane;03.03.2027;;;
Bleed radiators;Maya Reyes;;31.02.2027;9:00;5:00;
Annual boiler service;Maya Reyes;45 Prospect Street;02.03.2027;9:00;10:30;`;

async function chooseFile(phone, content) {
  await phone.callAdapter("media", "queueFile", {
    name: "march-jobs.csv",
    content,
  });
  await phone.pressControl("import-choose-file");
}

async function captureWhenShown(phone, text, stateName) {
  await phone.findByText(text).waitFor();
  await phone.captureState(stateName);
}

async function captureFileChecks(phone) {
  await phone.navigate("Import");
  await captureWhenShown(phone, "Add many tasks", "import-intro");

  await chooseFile(phone, "name,start\nA,9:00");
  await captureWhenShown(phone, "can't be imported", "import-file-error");
  await chooseFile(phone, TASK_FILE);
  await captureWhenShown(phone, "Which date is", "import-date-question");

  const releaseCalls = await holdCallable(phone, "geocodeAddresses");
  await phone.findByText("Day first").click();
  await captureWhenShown(phone, "Checking rows", "import-checking");
  releaseCalls();
}

async function capturePreview(phone) {
  const { findById, findByText, pressControl } = phone;
  await captureWhenShown(phone, "Annual boiler service", "import-preview");
  await pressControl("import-toggle-map");
  await phone.captureState("import-map");
  await pressControl("import-toggle-map");
  await pressControl("filter-skipped");
  await captureWhenShown(phone, "is not a date", "import-skipped");

  await pressControl("filter-check");
  await findByText("Is this Tom").click();
  await captureWhenShown(phone, "Leave unassigned", "import-assignee");
  await findById("import-assignee-sheet").getByText("Tom Berg").click();
  await findByText("Only the street").click();
  await captureWhenShown(phone, "Use this pin", "import-pin");
  await pressControl("confirm-pin");
}

async function captureSaving(phone) {
  await phone.pressControl("import-submit");
  await captureWhenShown(phone, "Import anyway", "import-confirm");
  await failNextCall(phone, "createTasks");
  await phone.pressControl("confirm-dialog-confirm");
  await captureWhenShown(phone, "The import stopped", "import-error");
  await phone.pressButton("Retry");
  await captureWhenShown(phone, "tasks imported", "import-done");
}

/** Runs in the page. The export's reads wait until `failExport`, and later ones succeed. */
function stallExport() {
  const { stores } = globalThis.crewline.services.getUserScope();
  const actions = stores.export.getInitialState();
  const { fetchTasks } = actions;
  const { promise, reject } = Promise.withResolvers();
  let isStalled = true;
  actions.fetchTasks = (period) => (isStalled ? promise : fetchTasks(period));
  globalThis.failExport = () => {
    isStalled = false;
    reject({ reason: "serverError" });
  };
}

async function captureExport(phone) {
  const { findById, findByText, page } = phone;
  await page.evaluate(stallExport);
  await phone.navigate("Export");
  await findById("skeleton-list").waitFor();
  await phone.captureState("export-loading");
  await page.evaluate(() => globalThis.failExport());
  await captureWhenShown(phone, "Retry", "export-error");
  await phone.pressButton("Retry");

  await captureWhenShown(phone, "In this file", "export-tasks");
  await findByText("Timesheet with mileage").click();
  await captureWhenShown(phone, "On duty", "export-timesheet");
  await findByText("Last month").click();
  await captureWhenShown(phone, "No time recorded", "export-empty");
}

async function captureOffline(phone) {
  await phone.setOnline(false);
  await phone.findByText("This month").click();
  await captureWhenShown(phone, "needs a connection", "export-offline");
  await phone.resetToRoute("Board");
  await phone.navigate("Import");
  await captureWhenShown(phone, "Importing needs", "import-offline");
}

async function captureDayReport(phone) {
  await phone.navigate("DayReport");
  await phone.findById("skeleton-list").waitFor();
  await phone.captureState("day-report-loading");
  await phone.setOnline(false);
  await captureWhenShown(phone, "when you reconnect", "day-report-offline");
  await phone.setOnline(true);
  await phone.failQueries();
  await captureWhenShown(phone, "couldn't be loaded", "day-report-error");
  await phone.resumeQueries();

  await captureWhenShown(phone, "Started on site", "day-report");
  await phone.navigate("DayReport", {
    day: moment().subtract(1, "day").format("YYYY-MM-DD"),
  });
  await phone.findById("report-stops").waitFor();
  await phone.scrollToTop(/^report-task-/);
  await phone.captureState("day-report-tasks");
  await phone.scrollToTop("report-stops");
  await phone.captureState("day-report-stops");
  await phone.navigate("DayReport", { day: "2026-01-05" });
  await captureWhenShown(phone, "Nothing to report", "day-report-empty");
}

export default async function captureReports({ openPhone }) {
  const employeePhone = await openPhone("employee", {
    areQueriesStalled: true,
  });
  await captureDayReport(employeePhone);
  await employeePhone.close();

  const phone = await openPhone("dispatcher");
  await captureFileChecks(phone);
  await capturePreview(phone);
  await captureSaving(phone);
  await captureExport(phone);
  await captureOffline(phone);
}
