import { fireEvent, within } from "@testing-library/react-native";

import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";

const TASK_FILE = `title,assignee,address,date,start,end
Fix boiler,Maya Reyes,45 Prospect Street,2027-03-02,9:00,10:30
Collect parts,,,2027-03-02,,`;

let company;
let phone;

beforeEach(async () => {
  company = await seedCompany();
  phone = await openApp(company.dispatcher);
  await createSideMenuPage(phone).openScreen("Import tasks");
});

async function pressText(text) {
  fireEvent.press(await phone.screen.findByText(text));
}

async function chooseFile(fileOptions) {
  phone.adapters.media.queueFile({ name: "tasks.csv", ...fileOptions });
  fireEvent.press(await phone.screen.findByTestId("import-choose-file"));
}

/** Resolves to the company's tasks, by title, after the import has ended. */
async function listImportedTasks() {
  await phone.screen.findByText(/^\d+ tasks? imported$/);
  return (await company.listDocuments("tasks")).sort((a, b) =>
    a.title.localeCompare(b.title),
  );
}

test("creates the tasks with their assignee, pin and times", async () => {
  await chooseFile({ content: TASK_FILE });
  await phone.screen.findByText("45 Prospect St, Cambridge, MA 02139");
  await pressText("Import 2 tasks");

  expect(await listImportedTasks()).toMatchObject([
    {
      title: "Collect parts",
      assigneeId: null,
      subtype: "general",
      plannedStart: null,
    },
    {
      assigneeId: company.employee.id,
      subtype: "address",
      lat: expect.closeTo(42.366, 2),
      plannedStart: new Date(2027, 2, 2, 9).getTime(),
    },
  ]);
});

test("creates only the new row of a file that was imported before", async () => {
  await chooseFile({ content: TASK_FILE });
  await pressText("Import 2 tasks");
  await listImportedTasks();

  await chooseFile({ content: `${TASK_FILE}\nBleed radiators,,,2027-03-03,,` });
  await pressText("Import 1 task");

  expect(await listImportedTasks()).toHaveLength(3);
});

test("asks whether dates are day-first or month-first", async () => {
  await chooseFile({ content: "title,date\nA,02/03/2027" });
  await pressText("Month first");
  await pressText("Import 1 task");

  expect(await listImportedTasks()).toMatchObject([
    { scheduledDate: "2027-02-03" },
  ]);
});

test("asks once for all rows which of two namesakes is meant", async () => {
  const namesake = await company.addUser({ name: "Tom Berg" });
  await chooseFile({
    content:
      "title,date,assignee\nA,2027-03-02,Tom Berg\nB,2027-03-02,Tom Berg",
  });
  const row = within(await phone.screen.findByTestId("import-row-2"));
  fireEvent.press(await row.findByText("2 people match. Choose one."));
  await pressText(namesake.email);
  await pressText("Import 2 tasks");

  expect(await listImportedTasks()).toMatchObject([
    { assigneeId: namesake.id },
    { assigneeId: namesake.id },
  ]);
});

test("uses the pin that the dispatcher sets where only the street is known", async () => {
  await chooseFile({
    content: "title,date,address\nA,2027-03-02,9999 Prospect St",
  });
  await pressText(/Only the street was found/);
  fireEvent(await phone.screen.findByTestId("pin-map"), "press", {
    lat: 42.37,
    lng: -71.1,
  });
  await pressText("Use this pin");
  await pressText("Import 1 task");

  expect(await listImportedTasks()).toMatchObject([{ lat: 42.37, lng: -71.1 }]);
});

test("shows the pins on a map, where one can be removed", async () => {
  await chooseFile({ content: TASK_FILE });
  await pressText("Map");
  fireEvent.press(
    await phone.screen.findByLabelText("Fix boiler, 45 Prospect Street"),
  );
  await pressText("Import without a pin");
  await pressText("Import 2 tasks");

  expect((await listImportedTasks())[1]).toMatchObject({
    address: "45 Prospect Street",
    lat: null,
  });
});

test("resumes a failed save", async () => {
  await chooseFile({ content: TASK_FILE });
  await phone.screen.findByText("Import 2 tasks");
  jest
    .spyOn(global, "fetch")
    .mockRejectedValueOnce(new TypeError("Network request failed"));
  await pressText("Import 2 tasks");
  await phone.screen.findByText(/0 of 2 tasks are saved/);

  await pressText("Retry");

  expect(await listImportedTasks()).toHaveLength(2);
});

test("refuses a file over 5 MB", async () => {
  await chooseFile({ sizeBytes: 5 * 1024 * 1024 + 1 });

  expect(await phone.screen.findByText(/over 5 MB/)).toBeOnTheScreen();
});
