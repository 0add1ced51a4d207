import { MAX_FRESH_POSITION_AGE_MS } from "~/lib/dispatch/presence";
import { SECOND_MS } from "~/lib/time";

/** The end of a track, or the time of its last update. */
export function getTrackEndMs({ startedAt, endedAt, durationS }) {
  return endedAt ?? startedAt + durationS * SECOND_MS;
}

/**
 * Returns `track` with a `phase`: `stopped`, `recording`, `paused`, or `unfinished`
 * once its phone stops sending updates. `recording` is this phone's, or null; its
 * figures are ahead of the track's document.
 */
export function addTrackPhase(track, recording, nowMs) {
  if (recording?.trackId === track.id) {
    const { isInterrupted, activeUntil, distanceM, stopCount } = recording;
    const endMs = isInterrupted ? activeUntil : Math.max(activeUntil, nowMs);
    return {
      ...track,
      distanceM,
      stopCount,
      durationS: (endMs - track.startedAt) / SECOND_MS,
      phase: isInterrupted ? "paused" : "recording",
    };
  }
  if (track.state === "stopped") {
    return { ...track, phase: "stopped" };
  }
  const isFresh = nowMs - getTrackEndMs(track) <= MAX_FRESH_POSITION_AGE_MS;
  return { ...track, phase: isFresh ? "recording" : "unfinished" };
}
