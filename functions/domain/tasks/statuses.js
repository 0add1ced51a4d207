/** The statuses that an assignee moves through, in order. */
export const WORKFLOW_STATUSES = [
  "new",
  "accepted",
  "en_route",
  "in_progress",
  "done",
];
export const TASK_STATUSES = [...WORKFLOW_STATUSES, "cancelled"];
export const OPEN_TASK_STATUSES = [
  "new",
  "accepted",
  "en_route",
  "in_progress",
];

/** Returns the index in TASK_STATUSES, so `cancelled` outranks every other status. */
export function getStatusRank(status) {
  return TASK_STATUSES.indexOf(status);
}

/** Returns the status that an assignee can set next, or null after `done` and `cancelled`. */
export function getNextStatus(status) {
  return OPEN_TASK_STATUSES.includes(status)
    ? WORKFLOW_STATUSES[getStatusRank(status) + 1]
    : null;
}

export function isTaskOpen(task) {
  return OPEN_TASK_STATUSES.includes(task.status) && !task.deletedAt;
}
