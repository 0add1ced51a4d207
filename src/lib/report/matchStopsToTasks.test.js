import { buildTask } from "../../../test/support/builders/taskBuilders";
import matchStopsToTasks from "./matchStopsToTasks";

const getInstant = (hour) => Date.UTC(2027, 0, 13) + hour * 3_600_000;
const SITE = { lat: 42.3679, lng: -71.1057 };
const STOP = { ...SITE, from: getInstant(9), to: getInstant(10) };

function buildSiteTask(id, startHour, fields) {
  return {
    ...buildTask({
      ...SITE,
      plannedStart: getInstant(startHour),
      plannedEnd: getInstant(startHour + 1),
      ...fields,
    }),
    id,
  };
}

function listMatchedIds(tasks, visitsByTaskId) {
  return matchStopsToTasks([STOP], tasks, visitsByTaskId)[0].tasks.map(
    ({ id }) => id,
  );
}

test("matches a task 110 m away", () => {
  expect(
    listMatchedIds([buildSiteTask("a", 9, { lat: SITE.lat + 0.001 })]),
  ).toEqual(["a"]);
});

test.each([
  ["220 m away", buildSiteTask("a", 9, { lat: SITE.lat + 0.002 })],
  ["without a pin", buildSiteTask("a", 9, { lat: null, lng: null })],
  ["planned 5 hours later", buildSiteTask("a", 15)],
  ["that was cancelled", buildSiteTask("a", 9, { status: "cancelled" })],
])("does not match a task %s", (_name, task) => {
  expect(matchStopsToTasks([STOP], [task])[0].task).toBeNull();
});

test("chooses between two tasks at one address by planned time", () => {
  expect(
    listMatchedIds([buildSiteTask("later", 11), buildSiteTask("now", 9)]),
  ).toEqual(["now"]);
});

test("prefers the task that was worked on to the one that was planned", () => {
  const tasks = [buildSiteTask("planned", 9), buildSiteTask("worked", 16)];

  expect(listMatchedIds(tasks, new Map([["worked", STOP]]))).toEqual([
    "worked",
  ]);
});

test("matches one stop to each task that was worked on during it", () => {
  const visits = new Map([
    ["a", { from: getInstant(9), to: getInstant(9.75) }],
    ["b", { from: getInstant(9.75), to: getInstant(10) }],
  ]);

  expect(
    listMatchedIds([buildSiteTask("a", 9), buildSiteTask("b", 10)], visits),
  ).toEqual(["a", "b"]);
});
