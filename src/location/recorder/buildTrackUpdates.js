import splitIntoBatches from "~/lib/splitIntoBatches";
import { SECOND_MS } from "~/lib/time";
import { getTrackProgress, previewTrack } from "~/location/track/trackState";

import { isChunkDue } from "./publishRules";

// The limit of firestore.rules.
const MAX_CHUNK_POINT_COUNT = 500;

/** `tail` is the route after the last chunk: `points`, then the provisional points. */
function buildSummary({ startedAt, activeUntil, endedAt, trackState }, points) {
  const { distanceM, provisionalPoints } = previewTrack(trackState);
  return {
    startedAt,
    endedAt,
    distanceM: Math.round(distanceM),
    durationS: Math.round((activeUntil - startedAt) / SECOND_MS),
    stopCount: getTrackProgress(trackState).stopCount,
    state: endedAt === null ? "recording" : "stopped",
    tail: [...points, ...provisionalPoints].map(
      ({ at, lat, lng, isAfterGap }) => ({ at, lat, lng, isAfterGap }),
    ),
  };
}

function buildPresence(lastFix, user, nowMs) {
  // A work status can carry a newer position than the recorder's last fix.
  const isNewPosition = lastFix && lastFix.at > (user.lastPositionAt ?? 0);
  return {
    lastSeenAt: nowMs,
    ...(isNewPosition && {
      lastLat: lastFix.lat,
      lastLng: lastFix.lng,
      lastAccuracyM: lastFix.accuracyM,
      lastPositionAt: lastFix.at,
    }),
  };
}

/**
 * Returns `{ recording, updates }`. `updates` are payloads of the `updateTrack`
 * operation, and `recording` lacks the points and stops that they give a document.
 */
export default function buildTrackUpdates(recording, user, nowMs) {
  const { points, published, endedAt, isInterrupted } = recording;
  const { stopCount, lastFix } = getTrackProgress(recording.trackState);
  const [chunkedPoints, remainingPoints] = isChunkDue(recording)
    ? [points, []]
    : [[], points];
  const chunks = splitIntoBatches(chunkedPoints, MAX_CHUNK_POINT_COUNT).map(
    (chunkPoints, offset) => ({
      index: published.chunkCount + offset,
      points: chunkPoints,
    }),
  );
  const stops = recording.stops.map((stop, offset) => ({
    ...stop,
    index: published.closedStopCount + offset,
  }));
  const summary = buildSummary(recording, remainingPoints);
  const updates = (chunks.length > 0 ? chunks : [null]).map(
    (chunk, offset) => ({
      companyId: user.companyId,
      userId: user.id,
      trackId: recording.trackId,
      summary: { ...summary, revision: published.revision + offset + 1 },
      presence: buildPresence(lastFix, user, nowMs),
      route: {
        chunk,
        stops: offset === 0 ? stops : [],
        isRecording: endedAt === null && !isInterrupted,
      },
    }),
  );

  return {
    updates,
    recording: {
      ...recording,
      points: remainingPoints,
      stops: [],
      published: {
        positionAt: nowMs,
        stopCount,
        hasFix: Boolean(lastFix),
        revision: published.revision + updates.length,
        chunkCount: published.chunkCount + chunks.length,
        closedStopCount: published.closedStopCount + stops.length,
      },
    },
  };
}
