import { convertTimeToX, createScale } from "~/lib/gantt";
import { getDayRange } from "~/lib/time";

import {
  buildPosition,
  buildWindow,
  DAY,
  getTime,
  NOW_MS,
} from "../../support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openApp from "../../support/openApp";
import openBoard from "../../support/openBoard";
import openTaskDetail from "../../support/openTaskDetail";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

let company;

beforeEach(async () => {
  company = await seedCompany();
});

const updateUser = ({ id }, fields) =>
  company.updateDocument(`users/${id}`, fields);

describe("Team", () => {
  test("follows an employee's status, last seen time and progress", async () => {
    const task = await company.addTask({ scheduledDate: DAY });
    await company.addTask({ scheduledDate: DAY });
    await company.addTask({ scheduledDate: DAY, status: "cancelled" });
    const { board } = await openBoard(company.dispatcher);
    const card = await board.findMemberCard(company.employee);

    await company.updateDocument(`tasks/${task.id}`, { status: "done" });
    await updateUser(company.employee, {
      currentStatus: "Lunch",
      lastSeenAt: getTime("07:00"),
    });

    expect(await card.findByText("Lunch")).toBeVisible();
    expect(await card.findByText("1 of 2 done")).toBeVisible();
    expect(card.getByText(/^Seen 2 h.* ago$/)).toBeVisible();
    await board.waitForTotal("Tasks done: 1 / 2");
    await board.waitForTotal("On duty: 1");
  });

  test("names an employee's next task, and then the one in progress", async () => {
    await company.addTask({
      title: "Bleed radiators",
      ...buildWindow("10:00", "11:00"),
    });
    const task = await company.addTask({
      title: "Service chiller",
      ...buildWindow("12:00", "13:00"),
    });
    const { board } = await openBoard(company.dispatcher);
    const card = await board.findMemberCard(company.employee);
    expect(
      await card.findByText("Next at 10:00 · Bleed radiators"),
    ).toBeVisible();

    await company.updateDocument(`tasks/${task.id}`, { status: "in_progress" });

    expect(
      await card.findByText("In progress · Service chiller"),
    ).toBeVisible();
  });

  test("shows an employee as seen when they work on a task", async () => {
    const task = await company.addTask({ scheduledDate: DAY });
    const { board } = await openBoard(company.dispatcher);
    const card = await board.findMemberCard(company.employee);
    await card.findByText("Not seen yet");

    const { detail } = await openTaskDetail(company.employee, task, {
      now: NOW_MS,
    });
    await detail.pressButton("Accept task");

    expect(await card.findByText("Seen just now")).toBeVisible();
  });

  test("finds a task of another day by its address", async () => {
    const scheduledDate = "2027-01-20";
    const task = await company.addTask({ ...ADDRESS_FIELDS, scheduledDate });
    await company.addTask({ scheduledDate });
    const { phone, board } = await openBoard(company.dispatcher);

    await board.chooseDay(scheduledDate);
    await board.waitForTotal("Tasks done: 0 / 2");
    await board.searchFor("prospect");

    await phone.screen.findByTestId(`task-card-${task.id}`);
    expect(board.listTaskIds()).toEqual([task.id]);
  });

  test("leads the admin of a company without field staff to its set-up", async () => {
    await updateUser(company.employee, { active: false });
    await updateUser(company.colleague, { active: false });
    const phone = await openApp(company.admin);

    expect(await phone.screen.findByTestId("empty-team")).toHaveTextContent(
      /Set up your company/,
    );
  });

  test("says offline that a day is not stored, and shows it on reconnecting", async () => {
    const scheduledDate = "2027-01-20";
    await company.addTask({ scheduledDate });
    const { phone, board } = await openBoard(company.dispatcher);
    await phone.setOnline(false);

    await board.chooseDay(scheduledDate);
    await phone.screen.findByTestId("day-unavailable");
    await phone.setOnline(true);

    expect(await board.waitForTotal("Tasks done: 0 / 1")).toBeVisible();
  });
});

describe("Timeline", () => {
  test("creates a task for the row's employee at a free slot, and opens it from its bar", async () => {
    const { phone, board, editor } = await openBoard(company.dispatcher);
    const x = convertTimeToX(createScale(getDayRange(DAY)), getTime("14:40"));

    await board.openTab("timeline");
    await board.pressFreeSlot(company.colleague, x);
    await editor.typeTitle("Bleed radiators");
    await editor.chooseGeneralType();
    await editor.saveTask();

    const task = await waitUntil(
      async () => (await company.listDocuments("tasks"))[0],
    );
    expect(task).toMatchObject({
      assigneeId: company.colleague.id,
      ...buildWindow("14:30", "15:30"),
    });
    await board.pressBar(task);
    expect(await phone.screen.findByTestId("task-detail")).toHaveTextContent(
      /Bleed radiators/,
    );
  });
});

describe("Map", () => {
  test("gives each position its age and marks one older than 15 minutes", async () => {
    await updateUser(
      company.employee,
      buildPosition(ADDRESS_FIELDS, getTime("08:55")),
    );
    await updateUser(
      company.colleague,
      buildPosition(
        { ...ADDRESS_FIELDS, lat: ADDRESS_FIELDS.lat + 0.02 },
        getTime("08:40"),
      ),
    );
    const { phone, board } = await openBoard(company.dispatcher);

    await board.openTab("map");

    expect(
      await phone.screen.findByLabelText(/^Maya Reyes, \d min ago$/),
    ).toBeVisible();
    expect(
      phone.screen.getByLabelText(/^Tom Berg, 2\d min ago, may have moved$/),
    ).toBeVisible();
  });

  test("merges people at one position into a group that lists them", async () => {
    const position = buildPosition(ADDRESS_FIELDS, getTime("08:55"));
    await updateUser(company.employee, position);
    await updateUser(company.colleague, position);
    const { phone, board } = await openBoard(company.dispatcher);
    await board.openTab("map");

    await board.pressMarker(/^2 people: /);

    expect(
      await phone.screen.findByText(/^Maya Reyes, \d min ago$/),
    ).toBeVisible();
    expect(phone.screen.getByText(/^Tom Berg, \d min ago$/)).toBeVisible();
  });

  test("opens a task from its pin", async () => {
    const task = await company.addTask({
      ...ADDRESS_FIELDS,
      scheduledDate: DAY,
    });
    const { phone, board } = await openBoard(company.dispatcher);

    await board.openTab("map");
    await board.pressMarker(`${task.title}, New`);
    await board.openTaskCard(task);

    expect(await phone.screen.findByTestId("task-detail")).toHaveTextContent(
      new RegExp(task.title),
    );
  });
});

test("shows one employee's tasks, day report and tracks on their page", async () => {
  const task = await company.addTask({ scheduledDate: DAY });
  const overdueTask = await company.addTask({ scheduledDate: "2027-01-08" });
  await company.addTask({
    scheduledDate: DAY,
    assigneeId: company.colleague.id,
  });
  const { phone, board } = await openBoard(company.dispatcher);

  await board.openEmployee(company.employee);

  await phone.screen.findByTestId(`task-card-${overdueTask.id}`);
  expect(board.listTaskIds()).toEqual([task.id, overdueTask.id]);
  await board.openEmployeeTab("report");
  expect(await phone.screen.findByTestId("day-report")).toHaveTextContent(
    /Replace air filters/,
  );
  await board.openEmployeeTab("tracks");
  expect(await phone.screen.findByTestId("track-list")).toBeVisible();
});
