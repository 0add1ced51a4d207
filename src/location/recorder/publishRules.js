import { MINUTE_MS } from "~/lib/time";
import { getTrackProgress } from "~/location/track/trackState";

const POSITION_INTERVAL_MS = 2 * MINUTE_MS;
const ROUTE_INTERVAL_MS = 2 * POSITION_INTERVAL_MS;
const MAX_UNPUBLISHED_DISTANCE_M = 250;

// The absolute difference, so that setting the clock back delays no update.
function hasElapsed(intervalMs, sinceMs, nowMs) {
  return Math.abs(nowMs - sinceMs) >= intervalMs;
}

/** The first fix is published at once. */
export function isPositionDue({ published, trackState }, nowMs) {
  return (
    hasElapsed(POSITION_INTERVAL_MS, published.positionAt, nowMs) ||
    (!published.hasFix && Boolean(getTrackProgress(trackState).lastFix))
  );
}

/** Whether a due position takes the route along, which costs two more documents. */
export function isRouteDue({ published, trackState, stops }, nowMs) {
  const { distanceM, stopCount } = getTrackProgress(trackState);
  return (
    hasElapsed(ROUTE_INTERVAL_MS, published.routeAt, nowMs) ||
    distanceM - published.distanceM >= MAX_UNPUBLISHED_DISTANCE_M ||
    stopCount !== published.stopCount ||
    stops.length > 0
  );
}
