import buildRows from "./buildRows";

const TASKS = [
  { id: "first", status: "done" },
  { id: "second", status: "new" },
];
const OVERDUE_TASKS = [{ id: "older" }, { id: "newer" }];

function listKeys(options) {
  const rows = buildRows({
    tasks: TASKS,
    overdueTasks: OVERDUE_TASKS,
    ...options,
  });
  return rows.map(({ key }) => key).join(" ");
}

test("a filter keeps each task's number and hides Overdue", () => {
  expect(
    buildRows({
      tasks: TASKS,
      overdueTasks: OVERDUE_TASKS,
      statusFilter: "new",
    }),
  ).toMatchObject([{ key: "second", number: 2 }]);
});

test("collapsed Overdue shows only the latest task", () => {
  expect(listKeys()).toBe("overdueTitle newer todayTitle first second");
});

test("expanded Overdue shows every task", () => {
  expect(listKeys({ isOverdueExpanded: true })).toBe(
    "overdueTitle older newer todayTitle first second",
  );
});

test("a day without tasks keeps its empty state below Overdue", () => {
  expect(listKeys({ tasks: [] })).toBe("overdueTitle newer todayTitle empty");
});
