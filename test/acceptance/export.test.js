import { fireEvent } from "@testing-library/react-native";
import Papa from "papaparse";

import { addDays, toDateKey } from "~/lib/time";

import {
  buildFormResponse,
  buildTemplateField,
} from "../support/builders/taskBuilders";
import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";
import seedWorkday from "../support/seedWorkday";
import waitUntil from "../support/waitUntil";

const YESTERDAY = addDays(toDateKey(Date.now()), -1);

let company;
let phone;

beforeAll(async () => {
  company = await seedCompany();
  const task = await seedWorkday(company, YESTERDAY, { title: "=Café boiler" });
  await company.addTask({ scheduledDate: YESTERDAY, deletedAt: Date.now() });
  await company.addDocument("formResponses", {
    ...buildFormResponse(),
    id: `${task.id}_${task.assigneeId}`,
    taskId: task.id,
    userId: task.assigneeId,
    templateName: "Service",
    fields: [
      buildTemplateField({
        key: "pressure",
        label: "Pressure",
        type: "number",
      }),
    ],
    values: { pressure: 1.5 },
    submitted: true,
  });
});

beforeEach(async () => {
  phone = await openApp(company.dispatcher);
  await createSideMenuPage(phone).openScreen("Export");
});

async function pressText(text) {
  fireEvent.press(await phone.screen.findByText(text));
}

async function shareRows() {
  await phone.screen.findByTestId("export-summary");
  await pressText("Share CSV file");
  const { blob } = await waitUntil(
    () => phone.adapters.sharing.getSharedFiles()[0],
  );
  return Papa.parse(await blob.text(), { header: true, skipEmptyLines: true })
    .data;
}

test("shares the period's tasks with their actual times and form answers", async () => {
  await pressText("Yesterday");

  expect(await shareRows()).toMatchObject([
    {
      Title: "'=Café boiler",
      Assignee: "Maya Reyes",
      "Actual start": `${YESTERDAY} 09:30`,
      "On site (min)": "45",
      Location: "Started on site",
      "Service: Pressure": "1.5",
    },
  ]);
});

test("shares a timesheet with the totals on the screen", async () => {
  await pressText("Timesheet with mileage");
  await pressText("Yesterday");

  expect(await shareRows()).toMatchObject([
    {
      Employee: "Maya Reyes",
      "On duty (min)": "150",
      "Working (min)": "120",
      "Distance (km)": "12.3",
      "Distance (mi)": "7.7",
      Stops: "2",
      "Tasks done": "1",
    },
  ]);
  expect(phone.screen.getByLabelText("On duty: 2 h 30 min")).toBeOnTheScreen();
  expect(phone.screen.getByLabelText("Distance: 12.3 km")).toBeOnTheScreen();
});

test("offers nothing to share for an empty period", async () => {
  await phone.screen.findByText("No tasks in this period");

  expect(phone.screen.getByTestId("export-share")).toBeDisabled();
});

test("loads the period once the connection returns", async () => {
  await phone.setOnline(false);
  await pressText("Yesterday");
  await phone.screen.findByText("Exporting needs a connection.");

  await phone.setOnline(true);

  expect(await phone.screen.findByLabelText("Done: 1")).toBeOnTheScreen();
});
