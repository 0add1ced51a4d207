import {
  buildWindow,
  DAY,
  getTime,
} from "../../support/builders/dispatchBuilders";
import openBoard from "../../support/openBoard";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

const PIN = { lat: 42.37, lng: -71.11 };

let company;

beforeEach(async () => {
  company = await seedCompany();
});

async function openNewTask() {
  const pages = await openBoard(company.dispatcher);
  await pages.board.startNewTask();
  await pages.editor.typeTitle("Service chiller");
  return pages;
}

async function openNewGeneralTask() {
  const pages = await openNewTask();
  await pages.editor.chooseGeneralType();
  return pages;
}

function waitForNewTasks(existingTask) {
  return waitUntil(async () => {
    const tasks = (await company.listDocuments("tasks")).filter(
      ({ id }) => id !== existingTask?.id,
    );
    return tasks.length > 0 && tasks;
  });
}

test("keeps an invalid task in the editor, with inline errors and a question before discarding it", async () => {
  const { phone, editor, detail } = await openNewTask();
  await editor.typeTitle("  ");

  await editor.pressSave();
  await editor.pressClose();
  await detail.cancelDialog();

  expect(await phone.screen.findByText("Enter a title.")).toBeVisible();
  expect(phone.screen.getByText("Enter the address.")).toBeVisible();
});

test("refuses an address without a pin", async () => {
  const { phone, editor } = await openNewTask();
  await editor.typeTitle("Service chiller");
  await editor.typeAddress("7 Unknown Lane");

  await editor.pressSave();

  expect(
    await phone.screen.findByText("Choose a match, or set the pin by hand."),
  ).toBeVisible();
});

test("shows an inline error for an end before the start, which ending on the next day resolves", async () => {
  const { phone, editor } = await openNewGeneralTask();
  await editor.chooseOtherTime("start", "22:15");

  await editor.chooseOtherTime("end", "02:00");
  await phone.screen.findByText("The end must be after the start.");
  await editor.endOnNextDay();
  await editor.saveTask();

  expect(await waitForNewTasks()).toMatchObject([
    {
      scheduledDate: DAY,
      plannedStart: getTime("22:15"),
      plannedEnd: getTime("02:00", "2027-01-13"),
    },
  ]);
});

test("asks about the pin after the address was retyped, and saves it where it was dragged", async () => {
  const { phone, editor } = await openNewTask();
  await editor.chooseAddress("795 mass ave");

  await editor.typeAddress("795 Massachusetts Ave, rear door");
  await editor.pressSave();
  await phone.screen.findByText(/The address changed/);
  await editor.dragPin(PIN);
  await editor.saveTask();

  expect(await waitForNewTasks()).toMatchObject([
    { address: "795 Massachusetts Ave, rear door", ...PIN },
  ]);
});

test("creates a task offline with a typed address and a pin set by hand", async () => {
  const { phone, board, editor } = await openNewTask();
  await phone.setOnline(false);

  await editor.typeAddress("Pump house behind the depot");
  await phone.screen.findByText(/Address search needs a connection/);
  await editor.setPinByHand(PIN);
  await editor.saveTask();

  await board.waitForTotal("Tasks done: 0 / 1");
  await phone.setOnline(true);
  expect(await waitForNewTasks()).toMatchObject([
    { address: "Pump house behind the depot", ...PIN },
  ]);
});

test("repeats a task on the chosen weekdays until a date, and warns of an occurrence that overlaps", async () => {
  const existingTask = await company.addTask(
    buildWindow("10:30", "12:00", "2027-01-19"),
  );
  const { phone, editor } = await openNewGeneralTask();
  await editor.chooseAssignee(company.employee);
  await editor.chooseTimeSlot("start", "10:00");

  await editor.toggleRepeat();
  await editor.toggleWeekday(4);
  await editor.chooseDate("repeat-until", "2027-01-19");
  expect(await phone.screen.findByTestId("overlap-warning")).toHaveTextContent(
    /Maya Reyes already has “Replace air filters”, Tue, Jan 19, 10:30–12:00/,
  );
  await editor.saveTask();

  const tasks = await waitForNewTasks(existingTask);
  expect(tasks.map(({ plannedStart }) => plannedStart).sort()).toEqual(
    [DAY, "2027-01-14", "2027-01-19"].map((day) => getTime("10:00", day)),
  );
});
