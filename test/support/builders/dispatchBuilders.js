import { combineDateAndTime } from "~/lib/time";

import { buildUser } from "./companyBuilders";
import { buildTask } from "./taskBuilders";

// A Tuesday. Dispatch tests set the phone's clock to NOW_MS, so no task is late by accident.
export const DAY = "2027-01-12";
export const NOW_MS = combineDateAndTime(DAY, "09:00");

export function getTime(timeKey, day = DAY) {
  return combineDateAndTime(day, timeKey);
}

export function buildWindow(startTimeKey, endTimeKey, day = DAY) {
  return {
    scheduledDate: day,
    plannedStart: getTime(startTimeKey, day),
    plannedEnd: getTime(endTimeKey, day),
  };
}

/** A user's position fields, reported at `at`. */
export function buildPosition({ lat, lng }, at = NOW_MS) {
  return { lastLat: lat, lastLng: lng, lastPositionAt: at, lastSeenAt: at };
}

/** A task on DAY whose title is its id. */
export function buildDayTask(id, overrides) {
  return buildTask({ id, title: id, scheduledDate: DAY, ...overrides });
}

/** An employee whose name is their id. */
export function buildMember(id, overrides) {
  return buildUser({ id, name: id, ...overrides });
}

export function buildFlag({ task, user, ...overrides }) {
  return {
    taskId: task.id,
    taskTitle: task.title,
    userId: user.id,
    userName: user.name,
    at: NOW_MS,
    reviewedBy: null,
    reviewedAt: null,
    ...overrides,
  };
}
