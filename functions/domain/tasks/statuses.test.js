import { getNextStatus, getStatusRank, isTaskOpen } from "./statuses.js";

test.each([
  ["new", "accepted"],
  ["accepted", "en_route"],
  ["en_route", "in_progress"],
  ["in_progress", "done"],
  ["done", null],
  ["cancelled", null],
])("the status after %s is %s", (status, expectedStatus) => {
  expect(getNextStatus(status)).toBe(expectedStatus);
});

test("cancelled outranks done", () => {
  expect(getStatusRank("cancelled")).toBeGreaterThan(getStatusRank("done"));
});

test.each([
  [{ status: "in_progress", deletedAt: null }, true],
  [{ status: "done", deletedAt: null }, false],
  [{ status: "cancelled", deletedAt: null }, false],
  [{ status: "new", deletedAt: 1000 }, false],
])("isTaskOpen(%j) is %s", (task, isOpen) => {
  expect(isTaskOpen(task)).toBe(isOpen);
});
