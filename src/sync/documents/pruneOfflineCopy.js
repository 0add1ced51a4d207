import { DAY_MS } from "~/lib/time";

const MAX_AGE_MS = 7 * DAY_MS;
const MAX_UNWATCHED_COUNT = 2000;

/**
 * Removes the documents that no listener holds and that were stored over 7 days
 * ago, then the oldest beyond MAX_UNWATCHED_COUNT. Call it only while every
 * listener is confirmed, or a long offline period would empty the copy.
 */
export default function pruneOfflineCopy({ offlineCopy, liveQueries, nowMs }) {
  const newestFirstPaths = offlineCopy
    .listEntries()
    .map(([path]) => path)
    .filter((path) => !liveQueries.isPathWatched(path))
    .sort(
      (left, right) =>
        offlineCopy.getStoredAt(right) - offlineCopy.getStoredAt(left),
    );

  return offlineCopy.removeDocuments(
    newestFirstPaths.filter(
      (path, index) =>
        index >= MAX_UNWATCHED_COUNT ||
        nowMs - offlineCopy.getStoredAt(path) > MAX_AGE_MS,
    ),
  );
}
