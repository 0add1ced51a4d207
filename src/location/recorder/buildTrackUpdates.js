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

function buildPresence({ lastFix }, user, nowMs) {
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

function buildUpdate(recording, revision, user, nowMs) {
  const progress = getTrackProgress(recording.trackState);
  return {
    companyId: user.companyId,
    userId: user.id,
    trackId: recording.trackId,
    summary: { ...buildSummary(recording, progress), revision },
    presence: buildPresence(progress, user, nowMs),
    route: null,
  };
}

/** Returns `{ recording, updates }`, where the one update writes only the user's position. */
export function buildPositionUpdates(recording, user, nowMs) {
  const revision = recording.published.revision + 1;
  const hasFix = Boolean(getTrackProgress(recording.trackState).lastFix);
  return {
    updates: [buildUpdate(recording, revision, user, nowMs)],
    recording: {
      ...recording,
      published: {
        ...recording.published,
        positionAt: nowMs,
        hasFix,
        revision,
      },
    },
  };
}

/**
 * Moves the unpublished points and stops into `updates`, the payloads of the
 * `updateTrack` operation. Returns `{ recording, updates }`.
 */
export default function buildTrackUpdates(recording, user, nowMs) {
  const { points, published, endedAt, isInterrupted } = recording;
  const { distanceM, stopCount, lastFix } = getTrackProgress(
    recording.trackState,
  );
  const chunks = splitIntoBatches(points, MAX_CHUNK_POINT_COUNT).map(
    (chunkPoints, offset) => ({
      index: published.chunkCount + offset,
      points: chunkPoints,
    }),
  );
  const stops = recording.stops.map((stop, offset) => ({
    ...stop,
    index: published.closedStopCount + offset,
  }));
  const updates = (chunks.length > 0 ? chunks : [null]).map(
    (chunk, offset) => ({
      ...buildUpdate(recording, published.revision + offset + 1, user, nowMs),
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
      points: [],
      stops: [],
      published: {
        positionAt: nowMs,
        routeAt: nowMs,
        distanceM,
        stopCount,
        hasFix: Boolean(lastFix),
        revision: published.revision + updates.length,
        chunkCount: published.chunkCount + chunks.length,
        closedStopCount: published.closedStopCount + stops.length,
      },
    },
  };
}
