import { countTasks, selectTasksOfDay } from "~/lib/tasks/dayRules";
import { getDayRange } from "~/lib/time";
import summarizeStatuses from "~/lib/workStatus/summarizeStatuses";

import getTravelOfDay from "./getTravelOfDay";

/** One person's totals for `day`. The day report and the timesheet both show these, so they agree. */
export default function summarizeWorkday(
  { statusEntries, tracks, tasks },
  day,
  nowMs,
) {
  const dayRange = getDayRange(day);
  const { doneCount, totalCount } = countTasks(selectTasksOfDay(tasks, day));
  return {
    statuses: summarizeStatuses(statusEntries, { ...dayRange, nowMs }),
    ...getTravelOfDay(tracks, dayRange),
    doneCount,
    totalCount,
  };
}

export function isWorkdayEmpty({ statuses, distanceM, stopCount, totalCount }) {
  return (
    statuses.durationMs === 0 &&
    distanceM === 0 &&
    stopCount === 0 &&
    totalCount === 0
  );
}
