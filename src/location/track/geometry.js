import { getDistance, getDistanceFromLine } from "geolib";

// geolib rounds to whole meters unless its accuracy parameter is 0.
const NO_ROUNDING = 0;
const DEFAULT_ACCURACY_M = 10;

export function getAccuracyM(fix) {
  return fix.accuracyM ?? DEFAULT_ACCURACY_M;
}

export function getDistanceM(start, end) {
  return getDistance(start, end, NO_ROUNDING);
}

export function getDistanceFromSegmentM(point, start, end) {
  return getDistanceFromLine(point, start, end, NO_ROUNDING);
}

export function getDurationS(start, end) {
  return (end.at - start.at) / 1000;
}

export function getImpliedSpeedMps(start, end) {
  return getDistanceM(start, end) / getDurationS(start, end);
}

/** Returns the [start, end] pairs of consecutive points. */
export function getLegs(points) {
  return points.slice(1).map((end, index) => [points[index], end]);
}
