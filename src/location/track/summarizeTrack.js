import { addFixes, createTrackState, finishTrack } from "./trackState.js";

/** Runs the recorder's pipeline over a complete list of fixes. */
export function summarizeTrack(fixes) {
  const recorded = addFixes(createTrackState(), fixes);
  const finished = finishTrack(recorded.state);
  return {
    distanceM: finished.state.distanceM,
    stops: [...recorded.closedStops, ...finished.closedStops],
    points: [...recorded.keptPoints, ...finished.keptPoints],
  };
}
