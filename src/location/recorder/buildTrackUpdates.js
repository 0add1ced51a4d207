import splitIntoBatches from "~/lib/splitIntoBatches";
import { SECOND_MS } from "~/lib/time";
import { getTrackProgress } from "~/location/track/trackState";

// The limit of firestore.rules.
const MAX_CHUNK_POINT_COUNT = 500;

function buildSummary(
  { startedAt, activeUntil, endedAt },
  { distanceM, stopCount },
) {
  return {
    startedAt,
    endedAt,
    distanceM: Math.round(distanceM),
    durationS: Math.round((activeUntil - startedAt) / SECOND_MS),
    stopCount,
    state: endedAt === null ? "recording" : "stopped",
  };
}

function buildPresence(recording, { lastFix }, user, nowMs) {
  // A work status can carry a newer position than the recorder's last fix.
  const isNewPosition = lastFix && lastFix.at > (user.lastPositionAt ?? 0);
  return {
    isRecording: recording.endedAt === null && !recording.isInterrupted,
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
 * Moves the unpublished points and stops into `updates`, the payloads of the
 * `updateTrack` operation. Returns `{ recording, updates }`.
 */
export default function buildTrackUpdates(recording, user, nowMs) {
  const { trackId, points, published } = recording;
  const progress = getTrackProgress(recording.trackState);
  const chunks = splitIntoBatches(points, MAX_CHUNK_POINT_COUNT).map(
    (chunkPoints, offset) => ({
      index: published.chunkCount + offset,
      points: chunkPoints,
    }),
  );
  const stops = recording.stops.map((stop, offset) => ({
    ...stop,
    index: published.stopCount + offset,
  }));
  const updates = (chunks.length > 0 ? chunks : [null]).map(
    (chunk, offset) => ({
      companyId: user.companyId,
      userId: user.id,
      trackId,
      summary: {
        ...buildSummary(recording, progress),
        revision: published.revision + offset + 1,
      },
      chunk,
      stops: offset === 0 ? stops : [],
      presence: buildPresence(recording, progress, user, nowMs),
    }),
  );

  return {
    updates,
    recording: {
      ...recording,
      points: [],
      stops: [],
      published: {
        at: nowMs,
        hasFix: Boolean(progress.lastFix),
        revision: published.revision + updates.length,
        chunkCount: published.chunkCount + chunks.length,
        stopCount: published.stopCount + stops.length,
      },
    },
  };
}
