import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import { hasTimeWindow } from "~/lib/tasks/dayRules";

/** Returns the open `tasks`, other than `task` itself, whose window overlaps that of `task`. */
export default function findOverlaps(task, tasks) {
  if (!hasTimeWindow(task)) {
    return [];
  }
  return tasks.filter(
    (other) =>
      other.id !== task.id &&
      isTaskOpen(other) &&
      hasTimeWindow(other) &&
      other.plannedStart < task.plannedEnd &&
      other.plannedEnd > task.plannedStart,
  );
}
