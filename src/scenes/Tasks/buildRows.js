const COLLAPSED_OVERDUE_COUNT = 1;

function buildOverdueRows(overdueTasks, isExpanded) {
  const shownTasks = isExpanded
    ? overdueTasks
    : overdueTasks.slice(-COLLAPSED_OVERDUE_COUNT);
  return [
    {
      type: "overdueTitle",
      key: "overdueTitle",
      count: overdueTasks.length,
      canExpand: overdueTasks.length > COLLAPSED_OVERDUE_COUNT,
    },
    ...shownTasks.map((task) => ({ type: "overdueTask", key: task.id, task })),
    { type: "todayTitle", key: "todayTitle" },
  ];
}

/** Overdue, then the day's tasks. A filter hides Overdue and leaves each task's `number` as it is. */
export default function buildRows({
  tasks,
  overdueTasks,
  statusFilter,
  isOverdueExpanded,
}) {
  const taskRows = tasks
    .map((task, index) => ({
      type: "task",
      key: task.id,
      task,
      number: index + 1,
    }))
    .filter(({ task }) => !statusFilter || task.status === statusFilter);
  if (statusFilter || overdueTasks.length === 0) {
    return taskRows;
  }
  return [
    ...buildOverdueRows(overdueTasks, isOverdueExpanded),
    ...(taskRows.length > 0 ? taskRows : [{ type: "empty", key: "empty" }]),
  ];
}
