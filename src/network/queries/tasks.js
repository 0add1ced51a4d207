import { canDispatch } from "@crewline/functions/domain/roles";
import { MAX_WINDOW_DAYS } from "@crewline/functions/domain/tasks/schema";
import { OPEN_TASK_STATUSES } from "@crewline/functions/domain/tasks/statuses";

import { addDays, getDayRange, listDateKeys } from "~/lib/time";

const OFFLINE_PAST_DAY_COUNT = 7;
const OFFLINE_FUTURE_DAY_COUNT = 14;
// `scheduledDate` is in the dispatcher's time zone, so it can be one day off the phone's.
const ZONE_MARGIN_DAY_COUNT = 1;

const MAX_OVERDUE_TASK_COUNT = 200;

/** Without `assigneeId` the query covers the company, which only dispatchers may read. */
function buildTasksQuery({ companyId, assigneeId }, filters) {
  return {
    collection: "tasks",
    where: [
      ["companyId", "==", companyId],
      ...(assigneeId ? [["assigneeId", "==", assigneeId]] : []),
      ...filters,
    ],
  };
}

const getEarliestScheduledDate = (day) =>
  addDays(day, -MAX_WINDOW_DAYS - ZONE_MARGIN_DAY_COUNT);
const getLatestScheduledDate = (day) => addDays(day, ZONE_MARGIN_DAY_COUNT);

export function getTaskQuery(taskId) {
  return { collection: "tasks", id: taskId };
}

/** An employee may not read a colleague's position, which a previous assignee's entries can hold. */
export function getTaskHistoryQuery(reader, taskId) {
  const query = {
    collection: `tasks/${taskId}/history`,
    where: [["companyId", "==", reader.companyId]],
  };
  const whereAny = [
    ["userId", "==", reader.id],
    ["lat", "==", null],
  ];
  return canDispatch(reader) ? query : { ...query, whereAny };
}

/** Two disjoint queries: the tasks scheduled on `day`, and those of other dates whose window overlaps it. */
export function getDayQueries(owner, day) {
  const { startMs, endMs } = getDayRange(day);
  const otherDates = listDateKeys(
    getEarliestScheduledDate(day),
    getLatestScheduledDate(day),
  ).filter((date) => date !== day);
  return [
    buildTasksQuery(owner, [["scheduledDate", "==", day]]),
    buildTasksQuery(owner, [
      ["scheduledDate", "in", otherDates],
      ["plannedEnd", ">", startMs],
      ["plannedStart", "<", endMs],
    ]),
  ];
}

/** The days whose tasks an employee's phone keeps for offline use. */
export function getOfflineDays(todayKey) {
  return {
    firstDay: addDays(todayKey, -OFFLINE_PAST_DAY_COUNT),
    lastDay: addDays(todayKey, OFFLINE_FUTURE_DAY_COUNT),
  };
}

/** Every task that can fall on one of `getOfflineDays(todayKey)`. */
export function getOfflineTasksQuery(owner, todayKey) {
  const { firstDay, lastDay } = getOfflineDays(todayKey);
  return buildTasksQuery(owner, [
    ["scheduledDate", ">=", getEarliestScheduledDate(firstDay)],
    ["scheduledDate", "<=", getLatestScheduledDate(lastDay)],
  ]);
}

export function getOverdueTasksQuery(owner, todayKey) {
  return {
    ...buildTasksQuery(owner, [
      ["deletedAt", "==", null],
      ["status", "in", OPEN_TASK_STATUSES],
      ["scheduledDate", "<", todayKey],
    ]),
    orderBy: [["scheduledDate", "desc"]],
    limit: MAX_OVERDUE_TASK_COUNT,
  };
}
