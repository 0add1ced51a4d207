import { SECOND_MS } from "~/lib/time";
import { getTrackProgress } from "~/location/track/trackState";

// An update waits for the next batch of fixes, so with 10 s batches they are at most 2 minutes apart.
const UPDATE_INTERVAL_MS = 110 * SECOND_MS;
const MIN_CHUNK_POINT_COUNT = 10;

// The absolute difference, so that setting the clock back delays no update.
function hasElapsed(intervalMs, sinceMs, nowMs) {
  return Math.abs(nowMs - sinceMs) >= intervalMs;
}

/** The first fix is published at once. */
export function isUpdateDue({ published, trackState }, nowMs) {
  return (
    hasElapsed(UPDATE_INTERVAL_MS, published.positionAt, nowMs) ||
    (!published.hasFix && Boolean(getTrackProgress(trackState).lastFix))
  );
}

/**
 * Whether an update moves the final points from the track's `tail` to a chunk,
 * which costs one more document. A stop in progress is read from the last chunk.
 */
export function isChunkDue({ endedAt, points, stops, published, trackState }) {
  return (
    endedAt !== null ||
    points.length >= MIN_CHUNK_POINT_COUNT ||
    stops.length > 0 ||
    getTrackProgress(trackState).stopCount !== published.stopCount
  );
}
