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

// Maps degrees to the range from -180 to 180.
function wrapLongitude(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}

/** Returns the mean { lat, lng } of nearby points, which can span the antimeridian. */
export function getWeightedCenter(points, weights) {
  const [origin] = points;
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const getMeanOffset = (getOffset) =>
    points.reduce(
      (sum, point, index) => sum + weights[index] * getOffset(point),
      0,
    ) / totalWeight;
  return {
    lat: origin.lat + getMeanOffset(({ lat }) => lat - origin.lat),
    lng: wrapLongitude(
      origin.lng + getMeanOffset(({ lng }) => wrapLongitude(lng - origin.lng)),
    ),
  };
}
