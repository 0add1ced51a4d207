// A schedule is a task's `{ scheduledDate, plannedStart, plannedEnd }`. Either time can be null.
import { hasTimeWindow } from "~/lib/tasks/dayRules";
import {
  addDays,
  combineDateAndTime,
  DAY_MS,
  getDayDifference,
  HOUR_MS,
  MINUTE_MS,
  toDateKey,
  toTimeKey,
} from "~/lib/time";

const DEFAULT_DURATION_MS = HOUR_MS;
const DEFAULT_START_TIME = "09:00";
const START_STEP_MS = 30 * MINUTE_MS;

/** The last day that the schedule reaches. */
export function getEndDay({ scheduledDate, plannedEnd }) {
  return plannedEnd === null ? scheduledDate : toDateKey(plannedEnd);
}

export function createSchedule(plannedStart) {
  return {
    scheduledDate: toDateKey(plannedStart),
    plannedStart,
    plannedEnd: plannedStart + DEFAULT_DURATION_MS,
  };
}

/** Starts at the next half hour when that is on `day`, and otherwise in the morning. */
export function createDefaultSchedule(day, nowMs) {
  const nextStepMs = Math.ceil(nowMs / START_STEP_MS) * START_STEP_MS;
  return createSchedule(
    toDateKey(nextStepMs) === day
      ? nextStepMs
      : combineDateAndTime(day, DEFAULT_START_TIME),
  );
}

/** Keeps the times of day, also across a daylight saving change. */
export function moveToDay({ scheduledDate, plannedStart, plannedEnd }, day) {
  const dayCount = getDayDifference(scheduledDate, day);
  const shiftTime = (timeMs) =>
    timeMs === null || dayCount === 0
      ? timeMs
      : combineDateAndTime(
          addDays(toDateKey(timeMs), dayCount),
          toTimeKey(timeMs),
        );
  const moved = {
    scheduledDate: day,
    plannedStart: shiftTime(plannedStart),
    plannedEnd: shiftTime(plannedEnd),
  };
  // A start in the hour that the clock skips moves forward, and can reach the end.
  const hasCollapsed =
    hasTimeWindow(moved) &&
    moved.plannedEnd <= moved.plannedStart &&
    plannedEnd > plannedStart;
  return hasCollapsed
    ? { ...moved, plannedEnd: moved.plannedStart + plannedEnd - plannedStart }
    : moved;
}

/** Moves the end with the start, so the duration stays. */
export function setStartTime(schedule, timeKey) {
  const { scheduledDate, plannedStart, plannedEnd } = schedule;
  const startMs = combineDateAndTime(scheduledDate, timeKey);
  const hasDuration = hasTimeWindow(schedule) && plannedEnd > plannedStart;
  return {
    scheduledDate,
    plannedStart: startMs,
    plannedEnd: hasDuration ? startMs + plannedEnd - plannedStart : plannedEnd,
  };
}

/** Keeps the end's day, except that an overnight window returns to its first day when `timeKey` allows it. */
export function setEndTime(schedule, timeKey) {
  const { scheduledDate, plannedStart, plannedEnd } = schedule;
  const sameDayEndMs = combineDateAndTime(scheduledDate, timeKey);
  const fitsFirstDay =
    hasTimeWindow(schedule) &&
    plannedEnd - plannedStart < DAY_MS &&
    sameDayEndMs > plannedStart;
  return {
    scheduledDate,
    plannedStart,
    plannedEnd: fitsFirstDay
      ? sameDayEndMs
      : combineDateAndTime(getEndDay(schedule), timeKey),
  };
}

export function setEndDay({ scheduledDate, plannedStart, plannedEnd }, day) {
  return {
    scheduledDate,
    plannedStart,
    plannedEnd: combineDateAndTime(day, toTimeKey(plannedEnd ?? plannedStart)),
  };
}
