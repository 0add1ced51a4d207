import { getNotificationRoute, shouldShowNotification } from "./routing";

const MESSAGE = {
  type: "message",
  employeeId: "maya",
  taskId: null,
  userId: "maya",
};
const OPEN_THREAD = { name: "Thread", params: { employeeId: "maya" } };

test.each([
  [MESSAGE, "Thread"],
  [{ type: "task", taskId: "task", userId: "maya" }, "TaskDetail"],
  [{ type: "taskList", userId: "maya" }, "Tasks"],
  [{ type: "recording" }, "Tracks"],
])("routes %j to %s", (data, name) => {
  expect(getNotificationRoute(data, "maya")).toMatchObject({ name });
});

test("has no route for another user's notification", () => {
  expect(getNotificationRoute(MESSAGE, "tom")).toBeNull();
});

test.each([
  [false, "the thread on screen", MESSAGE],
  [true, "another thread", { ...MESSAGE, taskId: "task" }],
  [false, "another user", { ...MESSAGE, taskId: "task", userId: "tom" }],
  [true, "the app itself", {}],
])("shouldShowNotification is %s for %s", (expected, _title, data) => {
  expect(shouldShowNotification(data, "maya", OPEN_THREAD)).toBe(expected);
});
