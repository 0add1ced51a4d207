/** Stands for the `taskCount` tasks that an import or a repeat gave one employee. */
export default function buildTaskListNotification(taskCount) {
  return {
    title: `${taskCount} new tasks`,
    body: "Open Crewline to see your schedule.",
    priority: "normal",
    data: { type: "taskList" },
  };
}
