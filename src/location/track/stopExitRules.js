import { MIN_MOVING_SPEED_MPS, STOP_RADIUS_M } from "./findStop.js";
import {
  getAccuracyM,
  getDistanceM,
  getDurationS,
  getImpliedSpeedMps,
  getLegs,
} from "./geometry.js";

// Indoor position errors reach this distance while the reported accuracy stays good.
const MAX_DRIFT_M = 200;
const EXIT_FIX_COUNT = 3;
const MIN_TRAVEL_DURATION_S = 20;
const MIN_IMPLIED_SPEED_MPS = 0.8;

function isMovingLeg(start, end) {
  return end.speedMps === null
    ? getImpliedSpeedMps(start, end) >= MIN_IMPLIED_SPEED_MPS
    : end.speedMps >= MIN_MOVING_SPEED_MPS;
}

/**
 * Travel is sustained movement, or reported speeds that cover STOP_RADIUS_M.
 * A position error is neither: it is a step that takes one leg.
 */
export function hasTraveled(fixes) {
  let durationS = 0;
  let reportedDistanceM = 0;
  for (const [start, end] of getLegs(fixes)) {
    if (end.isAfterGap || !isMovingLeg(start, end)) continue;
    durationS += getDurationS(start, end);
    reportedDistanceM += getDurationS(start, end) * (end.speedMps ?? 0);
  }
  return (
    durationS >= MIN_TRAVEL_DURATION_S || reportedDistanceM >= STOP_RADIUS_M
  );
}

export function isBeyondDrift(stop, point) {
  return getDistanceM(stop, point) > MAX_DRIFT_M;
}

// A single outlier does not end a stop, so each exit rule tests EXIT_FIX_COUNT fixes.
function endsWith(fixes, predicate) {
  return (
    fixes.length >= EXIT_FIX_COUNT &&
    fixes.slice(-EXIT_FIX_COUNT).every(predicate)
  );
}

export function endsBeyondDrift(center, fixes) {
  return endsWith(fixes, (fix) => isBeyondDrift(center, fix));
}

/** outsideFixes are the fixes since the last one inside stop. */
export function hasLeftStop(stop, outsideFixes) {
  const isClearOfStop = (fix) =>
    getDistanceM(stop.center, fix) > 2 * STOP_RADIUS_M + getAccuracyM(fix);
  return (
    endsBeyondDrift(stop, outsideFixes) ||
    (endsWith(outsideFixes, isClearOfStop) &&
      hasTraveled(outsideFixes.slice(-EXIT_FIX_COUNT - 1)))
  );
}

/** Returns true when a stay at center, reached through approachFixes, continues stop. */
export function isSameStop(stop, center, approachFixes) {
  if (isBeyondDrift(stop, center)) return false;
  const uncertaintyM = stop.center.accuracyM + center.accuracyM;
  return (
    getDistanceM(stop.center, center) <= STOP_RADIUS_M + uncertaintyM ||
    !hasTraveled([stop.lastFix, ...approachFixes])
  );
}
