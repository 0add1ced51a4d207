import { MAX_ACCURACY_M } from "./discardRules.js";
import { getAccuracyM, getDistanceM } from "./geometry.js";

export const STOP_RADIUS_M = 50;
export const MIN_MOVING_SPEED_MPS = 0.4;
// Upper bound on the time that walking into and out of the stop radius takes.
export const MAX_TRANSIT_MS = 120_000;
const MIN_STOP_DURATION_MS = 180_000;
const MIN_INSIDE_RATIO = 0.9;
const STATIONARY_RADIUS_M = 15;
const WALKING_SPEED_MPS = 1;
// Both ends of a gap can be off by MAX_ACCURACY_M.
const MAX_STATIONARY_GAP_M = STOP_RADIUS_M + 2 * MAX_ACCURACY_M;

export function isInsideStop(center, fix) {
  return getDistanceM(center, fix) <= STOP_RADIUS_M;
}

/**
 * A stationary fix is close to center. A low reported speed allows for
 * center.accuracyM more, and a higher one excludes the fix.
 */
export function isStationary(center, fix) {
  const offsetM = getDistanceM(center, fix);
  return fix.speedMps === null
    ? offsetM <= STATIONARY_RADIUS_M
    : fix.speedMps < MIN_MOVING_SPEED_MPS &&
        offsetM <= STATIONARY_RADIUS_M + center.accuracyM;
}

/**
 * Returns the time until which the phone stayed at fix during the gap before
 * nextFix, assuming that it then walked. Returns null when there is no such stay.
 */
export function getGapDepartureAt(fix, nextFix) {
  if (!nextFix?.isAfterGap) return null;
  const distanceM = getDistanceM(fix, nextFix);
  const walkMs = Math.round((1000 * distanceM) / WALKING_SPEED_MPS);
  const departureAt = nextFix.at - walkMs;
  return distanceM <= MAX_STATIONARY_GAP_M && departureAt > fix.at
    ? departureAt
    : null;
}

// Each fix is weighted by the time until the next fix.
function getTimeWeightedMedian(fixes, getValue) {
  const samples = fixes
    .map((fix, index) => ({
      value: getValue(fix),
      weightMs: (fixes[index + 1] ?? fix).at - fix.at,
    }))
    .sort((first, second) => first.value - second.value);
  let remainingMs = (fixes.at(-1).at - fixes[0].at) / 2;
  for (const { value, weightMs } of samples) {
    remainingMs -= weightMs;
    if (remainingMs <= 0) return value;
  }
}

/** Returns the median position and accuracy of fixes, which outliers do not move. */
export function getCenter(fixes) {
  return {
    lat: getTimeWeightedMedian(fixes, (fix) => fix.lat),
    lng: getTimeWeightedMedian(fixes, (fix) => fix.lng),
    accuracyM: getTimeWeightedMedian(fixes, getAccuracyM),
  };
}

function getStationaryTimestamps(center, fixes) {
  return fixes.flatMap((fix, index) => {
    if (!isInsideStop(center, fix)) return [];
    const departureAt = getGapDepartureAt(fix, fixes[index + 1]);
    if (departureAt !== null) return [fix.at, departureAt];
    return isStationary(center, fix) ? [fix.at] : [];
  });
}

// A walk that loops has fixes outside the radius. A slow walk crosses the
// diameter, so its latest fix is too far from its first ones.
function getStayTimestamps(center, fixes) {
  const insideFixes = fixes.filter((fix) => isInsideStop(center, fix));
  if (insideFixes.length < MIN_INSIDE_RATIO * fixes.length) return [];
  return insideFixes
    .filter((fix) => isInsideStop(insideFixes.at(-1), fix))
    .map((fix) => fix.at);
}

function getTimeSpan(timestamps, minDurationMs) {
  const span = { from: timestamps[0], to: timestamps.at(-1) };
  return span.to - span.from >= minDurationMs ? span : null;
}

/**
 * Returns the { from, to } of a stop at center, or null. A stop is 3 minutes
 * from the first to the last stationary fix, or a stay at any speed that is
 * longer by MAX_TRANSIT_MS.
 */
export function findStop(center, fixes) {
  return (
    getTimeSpan(getStationaryTimestamps(center, fixes), MIN_STOP_DURATION_MS) ??
    getTimeSpan(
      getStayTimestamps(center, fixes),
      MIN_STOP_DURATION_MS + MAX_TRANSIT_MS,
    )
  );
}
