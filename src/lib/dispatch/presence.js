import { isAssignable } from "@crewline/functions/domain/tasks/assignees";

import { MINUTE_MS } from "~/lib/time";

export const MAX_FRESH_POSITION_AGE_MS = 15 * MINUTE_MS;

/** Returns `{ lat, lng, at }`, or null for a user who has never shared a position. */
export function getLastPosition({ lastLat, lastLng, lastPositionAt }) {
  return lastLat === null
    ? null
    : { lat: lastLat, lng: lastLng, at: lastPositionAt };
}

export function isPositionFresh({ lastPositionAt }, nowMs) {
  return (
    lastPositionAt !== null &&
    nowMs - lastPositionAt <= MAX_FRESH_POSITION_AGE_MS
  );
}

export function isRecordingWithoutPosition(user, nowMs) {
  return user.active && user.isRecording && !isPositionFresh(user, nowMs);
}

export function isOnDuty(user, statusKinds) {
  return (
    isAssignable(user) &&
    user.currentStatus !== null &&
    statusKinds[user.currentStatus] !== "offDuty"
  );
}
