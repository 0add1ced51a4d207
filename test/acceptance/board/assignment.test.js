import { fireEvent } from "@testing-library/react-native";

import {
  buildPosition,
  buildWindow,
  NOW_MS,
} from "../../support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openApp from "../../support/openApp";
import openBoard from "../../support/openBoard";
import createTasksPage from "../../support/pages/createTasksPage";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

let company;

beforeEach(async () => {
  company = await seedCompany();
});

afterEach(() => jest.restoreAllMocks());

async function createAddressTask({ board, editor }) {
  await board.startNewTask();
  await editor.typeTitle("Service chiller");
  await editor.chooseAddress("795 mass ave");
  await editor.chooseTimeSlot("start", "10:00");
  await editor.chooseAssignee(company.employee);
  await editor.saveTask();
  return waitUntil(async () => (await company.listDocuments("tasks"))[0]);
}

function waitForAssignee(task, assigneeId) {
  return waitUntil(
    async () => (await company.readTask(task.id)).assigneeId === assigneeId,
  );
}

test("check 2: an Address task from 10:00 to 11:00, created in 8 taps, reaches the employee's list, Gantt and counter", async () => {
  const tasksPage = createTasksPage(
    await openApp(company.employee, { now: NOW_MS }),
  );
  await tasksPage.waitForCounter(0);
  const pages = await openBoard(company.dispatcher);
  const pressSpy = jest.spyOn(fireEvent, "press");

  const task = await createAddressTask(pages);

  expect(pressSpy).toHaveBeenCalledTimes(8);
  expect(task).toMatchObject({
    subtype: "address",
    address: expect.stringContaining("795 Massachusetts Ave"),
    lat: 42.3671,
    lng: -71.1057,
    ...buildWindow("10:00", "11:00"),
  });
  await tasksPage.waitForCounter(1);
  expect(await tasksPage.findCard(task)).toHaveTextContent(/Service chiller/);
  expect(tasksPage.listGanttBars()).toHaveLength(1);
});

test("reassigns a task in at most 4 taps", async () => {
  const task = await company.addTask(buildWindow("10:00", "11:00"));
  const { board, detail } = await openBoard(company.dispatcher);
  const pressSpy = jest.spyOn(fireEvent, "press");

  await board.openEmployee(company.employee);
  await board.openTaskCard(task);
  await detail.pressButton("Reassign");
  await board.chooseCandidate(company.colleague);

  await waitForAssignee(task, company.colleague.id);
  expect(pressSpy).toHaveBeenCalledTimes(4);
});

test("ranks a free employee above a nearer busy one and gives each reason", async () => {
  const { employee, colleague } = company;
  const task = await company.addTask({
    ...ADDRESS_FIELDS,
    ...buildWindow("10:00", "11:00"),
    assigneeId: null,
  });
  await Promise.all([
    company.updateDocument(`users/${employee.id}`, buildPosition(task)),
    company.addTask({
      title: "Flush boiler",
      ...buildWindow("10:30", "12:00"),
    }),
    company.addTask({
      ...ADDRESS_FIELDS,
      ...buildWindow("09:00", "10:00"),
      lat: task.lat + 0.0108,
      assigneeId: colleague.id,
    }),
    company.addTask({
      ...buildWindow("12:00", "13:00"),
      assigneeId: colleague.id,
    }),
  ]);
  const { phone, board } = await openBoard(company.dispatcher);

  await board.startAssigning(task);

  const freeRow = await board.findCandidate(colleague);
  const busyRow = await board.findCandidate(employee);
  expect(board.listCandidateIds()).toEqual([colleague.id, employee.id]);
  expect(freeRow.getByText("Free 10:00–12:00")).toBeVisible();
  expect(freeRow.getByText("1.2 km from previous task")).toBeVisible();
  expect(busyRow.getByText("Busy 10:30–12:00: Flush boiler")).toBeVisible();
  expect(phone.screen.getByText(/in a straight line/)).toBeVisible();
});
