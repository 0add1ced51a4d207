import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import { getDayRange, MINUTE_MS } from "~/lib/time";

const MIN_LATENESS_MS = 5 * MINUTE_MS;

export function hasTimeWindow(task) {
  return Number.isFinite(task.plannedStart) && Number.isFinite(task.plannedEnd);
}

/** By `plannedStart`, with the tasks that lack a time last. Ties never depend on status, so numbers are stable. */
export function compareTasks(left, right) {
  return (
    Number(hasTimeWindow(right)) - Number(hasTimeWindow(left)) ||
    Number(!left.plannedStart) - Number(!right.plannedStart) ||
    left.plannedStart - right.plannedStart ||
    left.plannedEnd - right.plannedEnd ||
    left.title.localeCompare(right.title) ||
    left.id.localeCompare(right.id)
  );
}

/** The tasks on `day` in the phone's time zone, in list order. A task's number is its index plus 1. */
export function selectTasksOfDay(tasks, day) {
  const { startMs, endMs } = getDayRange(day);
  const isOnDay = (task) =>
    hasTimeWindow(task)
      ? task.plannedStart < endMs && task.plannedEnd > startMs
      : task.scheduledDate === day;
  return tasks
    .filter((task) => !task.deletedAt && isOnDay(task))
    .sort(compareTasks);
}

/** The open tasks whose last day is before `todayKey`, oldest first. */
export function selectOverdueTasks(tasks, todayKey) {
  const { startMs } = getDayRange(todayKey);
  const hasEnded = (task) =>
    hasTimeWindow(task)
      ? task.plannedEnd <= startMs
      : task.scheduledDate < todayKey;
  return tasks
    .filter((task) => isTaskOpen(task) && hasEnded(task))
    .sort(
      (left, right) =>
        left.scheduledDate.localeCompare(right.scheduledDate) ||
        compareTasks(left, right),
    );
}

/** `totalCount` is the spec's counter: it leaves out cancelled tasks. */
export function countTasks(tasks) {
  return {
    totalCount: tasks.filter(({ status }) => status !== "cancelled").length,
    doneCount: tasks.filter(({ status }) => status === "done").length,
    openCount: tasks.filter(isTaskOpen).length,
  };
}

/** Time past `plannedStart` before work starts, and past `plannedEnd` after. It is 0 below MIN_LATENESS_MS. */
export function getLatenessMs(task, nowMs) {
  const dueMs =
    task.status === "in_progress"
      ? task.plannedEnd
      : (task.plannedStart ?? task.plannedEnd);
  if (!isTaskOpen(task) || !Number.isFinite(dueMs)) {
    return 0;
  }
  return nowMs - dueMs >= MIN_LATENESS_MS ? nowMs - dueMs : 0;
}

/** The task in progress, else the one being travelled to, else the first open one, else null. */
export function findCurrentTask(tasks) {
  return (
    tasks.find(({ status }) => status === "in_progress") ??
    tasks.find(({ status }) => status === "en_route") ??
    tasks.find(isTaskOpen) ??
    null
  );
}

export function hasPin(task) {
  return Number.isFinite(task.lat) && Number.isFinite(task.lng);
}
