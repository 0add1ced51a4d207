import {
  buildDayTask,
  buildMember,
  buildPosition,
  buildWindow,
  getTime,
  NOW_MS,
} from "../../../test/support/builders/dispatchBuilders";
import rankCandidates from "./rankCandidates";

const SITE = { lat: 42.36, lng: -71.1 };
const NEARBY = { lat: 42.37, lng: -71.1 };
const DISTANT = { lat: 42.46, lng: -71.1 };
const TASK = buildDayTask("new", { ...SITE, ...buildWindow("10:00", "11:00") });

function rankForTask({
  task = TASK,
  users = [buildMember("ann")],
  tasks = [],
}) {
  return rankCandidates({ task, users, tasks, nowMs: NOW_MS });
}

const listIds = (candidates) => candidates.map(({ user }) => user.id);
const buildAnnsTask = (start, end, fields) =>
  buildDayTask(start, {
    assigneeId: "ann",
    ...buildWindow(start, end),
    ...fields,
  });

test("orders free before busy, then by distance, with an unknown distance last", () => {
  const users = [
    buildMember("ann", buildPosition(SITE)),
    buildMember("unlocated"),
    buildMember("distant", buildPosition(DISTANT)),
    buildMember("nearby", buildPosition(NEARBY)),
  ];
  const tasks = [buildAnnsTask("10:30", "12:00")];

  expect(listIds(rankForTask({ users, tasks }))).toEqual([
    "nearby",
    "distant",
    "unlocated",
    "ann",
  ]);
});

test("leaves out dispatchers and deactivated employees", () => {
  const users = [
    buildMember("dana", { role: "dispatcher" }),
    buildMember("tom", { active: false }),
  ];

  expect(rankForTask({ users })).toEqual([]);
});

test("counts tasks that only touch the window as its free range's bounds", () => {
  const tasks = [
    buildAnnsTask("09:00", "10:00"),
    buildAnnsTask("11:00", "12:00"),
  ];

  expect(rankForTask({ tasks })[0].freeRange).toEqual({
    fromMs: getTime("10:00"),
    untilMs: getTime("11:00"),
  });
});

test.each([{ status: "done" }, { status: "cancelled" }, { id: TASK.id }])(
  "is not busy with a task that has %j",
  (fields) => {
    const tasks = [buildAnnsTask("10:00", "11:00", fields)];

    expect(rankForTask({ tasks })[0].overlappingTask).toBeNull();
  },
);

test.each([
  ["accepted", "08:55", "previousTask"],
  ["done", "08:55", "lastPosition"],
  ["done", "08:40", "previousTask"],
])(
  "with a previous task that is %s and a position from %s, measures from %s",
  (status, timeKey, expectedKind) => {
    const users = [buildMember("ann", buildPosition(NEARBY, getTime(timeKey)))];
    const tasks = [buildAnnsTask("08:00", "09:30", { ...DISTANT, status })];

    expect(rankForTask({ users, tasks })[0].originKind).toBe(expectedKind);
  },
);

test("ignores today's position for a task on a later day", () => {
  const task = { ...TASK, ...buildWindow("10:00", "11:00", "2027-01-13") };
  const users = [buildMember("ann", buildPosition(NEARBY))];

  expect(rankForTask({ task, users })[0].distanceM).toBeNull();
});

test("prefers the fewest open tasks for a task without times or pin", () => {
  const users = [buildMember("ann"), buildMember("bob")];
  const tasks = [buildAnnsTask("10:00", "11:00")];

  expect(
    listIds(rankForTask({ task: buildDayTask("new"), users, tasks })),
  ).toEqual(["bob", "ann"]);
});
