import { getDistance } from "geolib";

export const MAX_ON_SITE_DISTANCE_M = 150;

/**
 * Compares `fix` (`{ lat, lng, isMocked }` or null) with the task's pin. Returns
 * `{ verdict, distanceM, isFlagged }`, where `verdict` is `onSite`, `offSite`,
 * `mocked`, `noFix` or `noPin`.
 */
export default function assessArrival(
  task,
  fix,
  { hasMatchingScan = false } = {},
) {
  if (!hasCoordinates(task)) {
    return { verdict: "noPin", distanceM: null, isFlagged: false };
  }
  if (!hasCoordinates(fix)) {
    return { verdict: "noFix", distanceM: null, isFlagged: !hasMatchingScan };
  }
  const distanceM = Math.round(getDistance(toPoint(task), toPoint(fix)));
  if (fix.isMocked) {
    return { verdict: "mocked", distanceM, isFlagged: true };
  }
  return distanceM <= MAX_ON_SITE_DISTANCE_M
    ? { verdict: "onSite", distanceM, isFlagged: false }
    : { verdict: "offSite", distanceM, isFlagged: true };
}

function hasCoordinates(position) {
  return Number.isFinite(position?.lat) && Number.isFinite(position?.lng);
}

function toPoint({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}
