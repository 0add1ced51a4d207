import groupBy from "~/lib/groupBy";
import { compareTasks, selectTasksOfDay } from "~/lib/tasks/dayRules";
import { getDayRange } from "~/lib/time";

import matchStopsToTasks from "./matchStopsToTasks";
import summarizeTaskWork from "./summarizeTaskWork";
import summarizeWorkday from "./summarizeWorkday";

/**
 * Returns the totals of summarizeWorkday, the `stops` that began on `day` with
 * their tasks, and a report for each task that was planned or worked on that
 * day. `records` are one person's `statusEntries`, `tasks`, their `history`,
 * and `tracks` that carry their `stops`.
 */
export default function buildDayReport(records, day, nowMs) {
  const { startMs, endMs } = getDayRange(day);
  const historyByTaskId = groupBy(records.history, (entry) => entry.taskId);
  const plannedTasks = new Set(selectTasksOfDay(records.tasks, day));
  const isOnDay = ({ from, to }) => from < endMs && to >= startMs;

  const taskReports = records.tasks
    .filter((task) => !task.deletedAt)
    .sort(compareTasks)
    .map((task) => ({
      task,
      ...summarizeTaskWork(task, historyByTaskId.get(task.id) ?? [], nowMs),
    }))
    .filter(
      ({ task, visit }) => plannedTasks.has(task) || (visit && isOnDay(visit)),
    );

  const stops = matchStopsToTasks(
    records.tracks
      .flatMap((track) => track.stops)
      .filter(isOnDay)
      .sort((a, b) => a.from - b.from),
    taskReports.map(({ task }) => task),
    new Map(
      taskReports
        .filter(({ visit }) => visit)
        .map(({ task, visit }) => [task.id, visit]),
    ),
  );
  const stopMsByTaskId = sumStopTimes(stops);

  return {
    ...summarizeWorkday(records, day, nowMs),
    stops: stops.filter(({ from }) => from >= startMs),
    taskReports: taskReports.map((report) => ({
      ...report,
      stopMs: stopMsByTaskId.get(report.task.id) ?? 0,
    })),
  };
}

function sumStopTimes(stops) {
  const stopMsByTaskId = new Map();
  for (const { from, to, tasks } of stops) {
    for (const { id } of tasks) {
      stopMsByTaskId.set(id, (stopMsByTaskId.get(id) ?? 0) + to - from);
    }
  }
  return stopMsByTaskId;
}
