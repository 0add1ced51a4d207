import { combineDateAndTime } from "~/lib/time";

import { buildTask } from "../../../test/support/builders/taskBuilders";
import { getDayQueries, getOfflineTasksQuery } from "./tasks";
import { matchesFilters } from "~/sync/documents/evaluateQuery";

const DAY = "2027-01-12";
const OWNER = { companyId: "company" };

function buildTimedTask(startDay, endDay, overrides) {
  return buildTask({
    plannedStart: combineDateAndTime(startDay, "22:00"),
    plannedEnd: combineDateAndTime(endDay, "22:30"),
    ...overrides,
  });
}

test.each([
  ["an untimed task of the day", 1, buildTask({ scheduledDate: DAY })],
  ["a timed task of the day", 1, buildTimedTask(DAY, DAY)],
  ["the last day of a week's task", 1, buildTimedTask("2027-01-06", DAY)],
  [
    "a task dated in a later time zone",
    1,
    buildTimedTask(DAY, DAY, { scheduledDate: "2027-01-13" }),
  ],
  ["a task of the day before", 0, buildTimedTask("2027-01-11", "2027-01-11")],
  ["a task of the day after", 0, buildTimedTask("2027-01-13", "2027-01-13")],
  [
    "an untimed task of another day",
    0,
    buildTask({ scheduledDate: "2027-01-11" }),
  ],
])("getDayQueries reads %s %i times", (name, expectedCount, task) => {
  const matchingQueries = getDayQueries(OWNER, DAY).filter((query) =>
    matchesFilters(task, query),
  );
  expect(matchingQueries).toHaveLength(expectedCount);
});

test.each([
  ["that ends 7 days back", true, buildTimedTask("2026-12-30", "2027-01-05")],
  ["14 days ahead", true, buildTask({ scheduledDate: "2027-01-26" })],
  ["a month ahead", false, buildTask({ scheduledDate: "2027-02-12" })],
  ["a month back", false, buildTask({ scheduledDate: "2026-12-12" })],
])("getOfflineTasksQuery holds a task %s: %s", (name, isExpected, task) => {
  expect(matchesFilters(task, getOfflineTasksQuery(OWNER, DAY))).toBe(
    isExpected,
  );
});
