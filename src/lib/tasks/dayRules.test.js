import { combineDateAndTime, MINUTE_MS } from "~/lib/time";

import { buildTask } from "../../../test/support/builders/taskBuilders";
import {
  countTasks,
  findCurrentTask,
  getLatenessMs,
  selectOverdueTasks,
  selectTasksOfDay,
} from "./dayRules";

const DAY = "2027-01-12";

/** `start` and `end` are "YYYY-MM-DD HH:mm". */
function buildTimedTask(id, start, end, overrides) {
  return buildTask({
    id,
    plannedStart: combineDateAndTime(...start.split(" ")),
    plannedEnd: combineDateAndTime(...end.split(" ")),
    ...overrides,
  });
}

const getIds = (tasks) => tasks.map(({ id }) => id);

describe("selectTasksOfDay", () => {
  test.each([
    ["2027-01-11", false],
    ["2027-01-12", true],
    ["2027-01-13", true],
    ["2027-01-14", false],
  ])("a task from 22:00 to 02:00 is on %s: %s", (day, isExpected) => {
    const task = buildTimedTask("a", `${DAY} 22:00`, "2027-01-13 02:00");
    expect(selectTasksOfDay([task], day).includes(task)).toBe(isExpected);
  });

  test("leaves a task that ends at midnight off the next day", () => {
    const task = buildTimedTask("a", `${DAY} 22:00`, "2027-01-13 00:00");
    expect(selectTasksOfDay([task], "2027-01-13")).toEqual([]);
  });

  test("keeps the last hour of a 25-hour day", () => {
    const task = buildTimedTask("a", "2027-11-07 23:15", "2027-11-07 23:45");
    expect(selectTasksOfDay([task], "2027-11-07")).toEqual([task]);
  });

  test("leaves out the hour after a 23-hour day", () => {
    const task = buildTimedTask("a", "2027-03-15 00:15", "2027-03-15 00:45");
    expect(selectTasksOfDay([task], "2027-03-14")).toEqual([]);
  });

  test("follows the window when scheduledDate is from another time zone", () => {
    const task = buildTimedTask("a", `${DAY} 22:00`, `${DAY} 23:00`, {
      scheduledDate: "2027-01-13",
    });
    expect(selectTasksOfDay([task], DAY)).toEqual([task]);
    expect(selectTasksOfDay([task], "2027-01-13")).toEqual([]);
  });

  test("sorts by plannedStart and lists tasks without both times last", () => {
    const tasks = [
      buildTask({ id: "untimed", scheduledDate: DAY }),
      buildTask({
        id: "startOnly",
        plannedStart: combineDateAndTime(DAY, "07:00"),
      }),
      buildTimedTask("late", `${DAY} 14:00`, `${DAY} 15:00`),
      buildTimedTask("early", `${DAY} 08:00`, `${DAY} 16:00`),
    ];
    expect(getIds(selectTasksOfDay(tasks, DAY))).toEqual([
      "early",
      "late",
      "startOnly",
      "untimed",
    ]);
  });

  test("leaves out a deleted task", () => {
    const task = buildTask({ id: "a", scheduledDate: DAY, deletedAt: 1 });
    expect(selectTasksOfDay([task], DAY)).toEqual([]);
  });
});

describe("selectOverdueTasks", () => {
  test("lists open tasks of earlier days, oldest first", () => {
    const tasks = [
      buildTask({ id: "today", scheduledDate: DAY }),
      buildTimedTask("yesterday", "2027-01-11 09:00", "2027-01-11 10:00"),
      buildTask({ id: "older", scheduledDate: "2027-01-02" }),
    ];
    expect(getIds(selectOverdueTasks(tasks, DAY))).toEqual([
      "older",
      "yesterday",
    ]);
  });

  test.each([{ status: "done" }, { status: "cancelled" }, { deletedAt: 1 }])(
    "leaves out a task with %j",
    (fields) => {
      const task = buildTask({ scheduledDate: "2027-01-11", ...fields });
      expect(selectOverdueTasks([task], DAY)).toEqual([]);
    },
  );

  test("leaves out a task whose window continues into today", () => {
    const task = buildTimedTask("a", "2027-01-11 22:00", `${DAY} 02:00`);
    expect(selectOverdueTasks([task], DAY)).toEqual([]);
  });
});

test("countTasks leaves cancelled tasks out of totalCount", () => {
  const tasks = ["new", "done", "cancelled"].map((status) =>
    buildTask({ status }),
  );
  expect(countTasks(tasks)).toEqual({
    totalCount: 2,
    doneCount: 1,
    openCount: 1,
  });
});

describe("getLatenessMs", () => {
  test.each([
    ["en_route", "10:04", 0],
    ["en_route", "10:57", 57],
    ["in_progress", "10:57", 0],
    ["in_progress", "11:20", 20],
    ["done", "12:00", 0],
    ["cancelled", "12:00", 0],
  ])(
    "a 10:00–11:00 task that is %s at %s is %i minutes late",
    (status, time, expectedMinutes) => {
      const task = buildTimedTask("a", `${DAY} 10:00`, `${DAY} 11:00`, {
        status,
      });
      expect(getLatenessMs(task, combineDateAndTime(DAY, time))).toBe(
        expectedMinutes * MINUTE_MS,
      );
    },
  );

  test("is 0 for a task without times", () => {
    expect(getLatenessMs(buildTask(), Date.now())).toBe(0);
  });
});

test.each([
  [["done", "new", "en_route", "in_progress"], "in_progress"],
  [["done", "new", "en_route"], "en_route"],
  [["cancelled", "accepted", "new"], "accepted"],
  [["done"], undefined],
])("findCurrentTask among %j has the status %s", (statuses, expectedStatus) => {
  const tasks = statuses.map((status) => buildTask({ status }));
  expect(findCurrentTask(tasks)?.status).toBe(expectedStatus);
});
