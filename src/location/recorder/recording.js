import { SECOND_MS } from "~/lib/time";
import { MAX_TRACK_DURATION_MS } from "~/lib/tracks/limits";
import {
  addFixes,
  createTrackState,
  finishTrack,
  getTrackProgress,
  previewTrack,
} from "~/location/track/trackState";

// A fix's time can come from the satellites, and differ from the phone's clock.
const MAX_CLOCK_SKEW_MS = 30 * SECOND_MS;

/**
 * A recording is JSON of bounded size. `points` and `stops` are final but have no
 * document yet, and `activeUntil` is the last time at which the recorder ran.
 */
export function createRecording(trackId, nowMs) {
  return {
    trackId,
    startedAt: nowMs,
    activeUntil: nowMs,
    endedAt: null,
    isInterrupted: false,
    trackState: createTrackState(),
    points: [],
    stops: [],
    published: {
      positionAt: nowMs,
      hasFix: false,
      revision: 0,
      chunkCount: 0,
      stopCount: 0,
      closedStopCount: 0,
    },
  };
}

function getDeadline({ startedAt }) {
  return startedAt + MAX_TRACK_DURATION_MS;
}

export function hasExpired(recording, nowMs) {
  return nowMs >= getDeadline(recording);
}

function applyTrackOutput(recording, { state, keptPoints, closedStops }) {
  return {
    ...recording,
    trackState: state,
    points: [...recording.points, ...keptPoints],
    stops: [...recording.stops, ...closedStops],
  };
}

/** Moves `activeUntil` to `nowMs`, but never back and never past MAX_TRACK_DURATION_MS. */
function markActive(recording, nowMs) {
  const activeUntil = Math.min(
    Math.max(recording.activeUntil, nowMs),
    getDeadline(recording),
  );
  return { ...recording, activeUntil };
}

/** Drops the fixes dated before the start, in the future or after MAX_TRACK_DURATION_MS. */
export function appendFixes(recording, fixes, nowMs) {
  const latestAt = Math.min(nowMs + MAX_CLOCK_SKEW_MS, getDeadline(recording));
  const validFixes = fixes.filter(
    ({ at }) => at >= recording.startedAt && at <= latestAt,
  );
  return applyTrackOutput(
    markActive(recording, nowMs),
    addFixes(recording.trackState, validFixes),
  );
}

export function continueRecording(recording, nowMs) {
  return { ...markActive(recording, nowMs), isInterrupted: false };
}

/** An interrupted recording ends when it was interrupted. */
export function endRecording(recording, nowMs) {
  const { activeUntil } = recording.isInterrupted
    ? recording
    : markActive(recording, nowMs);
  return applyTrackOutput(
    { ...recording, activeUntil, endedAt: activeUntil },
    finishTrack(recording.trackState),
  );
}

/** What screens show of a recording. */
export function describeRecording(recording) {
  const { trackState, published, ...fields } = recording;
  return {
    ...fields,
    ...getTrackProgress(trackState),
    ...previewTrack(trackState),
    publishedChunkCount: published.chunkCount,
    publishedStopCount: published.closedStopCount,
  };
}
