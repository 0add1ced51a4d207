import { MAX_ON_SITE_DISTANCE_M } from "@crewline/functions/domain/tasks/assessArrival";

import groupBy from "~/lib/groupBy";
import { hasPin } from "~/lib/tasks/dayRules";
import { MINUTE_MS } from "~/lib/time";
import { getDistanceM } from "~/location/track/geometry";

const MAX_GAP_TO_VISIT_MS = 15 * MINUTE_MS;
const MAX_GAP_TO_PLAN_MS = 240 * MINUTE_MS;
// About 220 m, so a task in range of a stop is in the stop's band or a neighbouring one.
const LATITUDE_BAND_DEGREES = 0.002;

/**
 * Returns `stops`, each with `tasks` (those that it served, best match first) and
 * `task` (the best match, or null). A stop serves a task when it is on site and
 * near in time to the task's visit, or to its planned window if it has no visit.
 * `visitsByTaskId` maps a task's id to the `{ from, to }` of the work on it.
 */
export default function matchStopsToTasks(
  stops,
  tasks,
  visitsByTaskId = new Map(),
) {
  const tasksByBand = groupBy(
    tasks.filter(
      (task) =>
        hasPin(task) &&
        (task.status !== "cancelled" || visitsByTaskId.has(task.id)),
    ),
    getLatitudeBand,
  );

  return stops.map((stop) => {
    const matchedTasks = [-1, 0, 1]
      .flatMap(
        (offset) => tasksByBand.get(getLatitudeBand(stop) + offset) ?? [],
      )
      .map((task) => compareStop(stop, task, visitsByTaskId.get(task.id)))
      .filter(
        ({ gapMs, maxGapMs, distanceM }) =>
          gapMs <= maxGapMs && distanceM <= MAX_ON_SITE_DISTANCE_M,
      )
      .sort(
        (a, b) =>
          b.hasVisit - a.hasVisit ||
          a.gapMs - b.gapMs ||
          a.distanceM - b.distanceM,
      )
      // A plan alone does not show that one stop served a second task.
      .filter(({ hasVisit }, index) => index === 0 || hasVisit)
      .map(({ task }) => task);
    return { ...stop, tasks: matchedTasks, task: matchedTasks[0] ?? null };
  });
}

function getLatitudeBand({ lat }) {
  return Math.floor(lat / LATITUDE_BAND_DEGREES);
}

function compareStop(stop, task, visit) {
  const from = visit?.from ?? task.plannedStart ?? task.plannedEnd;
  const to = visit?.to ?? task.plannedEnd ?? from;
  return {
    task,
    hasVisit: Boolean(visit),
    distanceM: getDistanceM(stop, task),
    // A negative gap is an overlap, so the longest overlap sorts first. An untimed task fits any stop, and sorts last.
    gapMs:
      from === null
        ? MAX_GAP_TO_PLAN_MS
        : Math.max(from, stop.from) - Math.min(to, stop.to),
    maxGapMs: visit ? MAX_GAP_TO_VISIT_MS : MAX_GAP_TO_PLAN_MS,
  };
}
