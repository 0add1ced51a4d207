import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";
import { getDistance } from "geolib";

import groupBy from "~/lib/groupBy";
import { hasPin, hasTimeWindow } from "~/lib/tasks/dayRules";
import { toDateKey } from "~/lib/time";

import findOverlaps from "./findOverlaps";
import { getLastPosition, isPositionFresh } from "./presence";

/** The gap between open tasks that holds the window of `task`. A null bound is open. */
function findFreeRange(task, openTasks) {
  const timedTasks = openTasks.filter(hasTimeWindow);
  const earlierEnds = timedTasks
    .map(({ plannedEnd }) => plannedEnd)
    .filter((endMs) => endMs <= task.plannedStart);
  const laterStarts = timedTasks
    .map(({ plannedStart }) => plannedStart)
    .filter((startMs) => startMs >= task.plannedEnd);
  return {
    fromMs: earlierEnds.length > 0 ? Math.max(...earlierEnds) : null,
    untilMs: laterStarts.length > 0 ? Math.min(...laterStarts) : null,
  };
}

function findPreviousTask(task, ownTasks) {
  return ownTasks
    .filter(
      (other) =>
        hasPin(other) &&
        other.plannedStart !== null &&
        other.plannedStart <= (task.plannedStart ?? Infinity),
    )
    .sort((left, right) => left.plannedStart - right.plannedStart)
    .at(-1);
}

/** Where the employee sets out from: the task still to do before this one, else where they are now. */
function findOrigin({ task, user, ownTasks, nowMs, todayKey }) {
  const previousTask = findPreviousTask(task, ownTasks);
  const hasUsablePosition =
    isPositionFresh(user, nowMs) && task.scheduledDate <= todayKey;
  if (previousTask && (isTaskOpen(previousTask) || !hasUsablePosition)) {
    return { kind: "previousTask", position: previousTask };
  }
  return hasUsablePosition
    ? { kind: "lastPosition", position: getLastPosition(user) }
    : null;
}

function buildCandidate({ task, user, ownTasks, nowMs, todayKey }) {
  const openTasks = ownTasks.filter(isTaskOpen);
  const [overlappingTask = null] = findOverlaps(task, openTasks);
  const origin =
    hasPin(task) && findOrigin({ task, user, ownTasks, nowMs, todayKey });
  const isFree = hasTimeWindow(task) && !overlappingTask;
  return {
    user,
    overlappingTask,
    freeRange: isFree ? findFreeRange(task, openTasks) : null,
    openTaskCount: openTasks.length,
    originKind: origin ? origin.kind : null,
    distanceM: origin ? getDistance(origin.position, task) : null,
  };
}

function compareCandidates(left, right) {
  const getDistanceRank = ({ distanceM }) => distanceM ?? Number.MAX_VALUE;
  return (
    Boolean(left.overlappingTask) - Boolean(right.overlappingTask) ||
    getDistanceRank(left) - getDistanceRank(right) ||
    left.openTaskCount - right.openTaskCount ||
    left.user.name.localeCompare(right.user.name)
  );
}

/**
 * Orders the assignable `users` for `task`: free before busy, then by straight-line
 * distance, then by fewest open tasks. `tasks` are the company's on the days of `task`.
 */
export default function rankCandidates({ task, users, tasks, nowMs }) {
  const tasksByAssigneeId = groupBy(
    tasks.filter(({ id, status }) => id !== task.id && status !== "cancelled"),
    ({ assigneeId }) => assigneeId,
  );
  const todayKey = toDateKey(nowMs);
  return users
    .filter(isAssignable)
    .map((user) =>
      buildCandidate({
        task,
        user,
        ownTasks: tasksByAssigneeId.get(user.id) ?? [],
        nowMs,
        todayKey,
      }),
    )
    .sort(compareCandidates);
}
