import { isTaskOpen } from "../../domain/tasks/statuses.js";

const SCHEDULE_FIELDS = ["scheduledDate", "plannedStart", "plannedEnd"];

/** Returns `[{ type, userId }]`: what a write means to each employee. `before` is undefined for a new task. */
export default function listTaskEvents(before, after) {
  return findEvents(before, after).filter(({ userId }) => userId);
}

function findEvents(before, after) {
  const userId = after.assigneeId;
  if (!before) {
    const isNews = after.status === "new" && userId !== after.createdBy;
    return isNews ? [{ type: "assigned", userId }] : [];
  }
  if (!isTaskOpen(before) || after.status === "done") {
    return [];
  }
  if (!isTaskOpen(after)) {
    return [{ type: "cancelled", userId }];
  }
  if (userId !== before.assigneeId) {
    return [
      { type: "assigned", userId },
      { type: "reassigned", userId: before.assigneeId },
    ];
  }
  return SCHEDULE_FIELDS.some((field) => before[field] !== after[field])
    ? [{ type: "rescheduled", userId }]
    : [];
}
