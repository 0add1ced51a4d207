import {
  createStopDetectorState,
  detectStops,
  flushStopDetector,
  getOpenStop,
} from "./detectStops.js";
import { getDistanceM } from "./geometry.js";
import {
  createJumpFilterState,
  flushJumpFilter,
  rejectJumps,
} from "./rejectJumps.js";
import { createSamplerState, sampleFixes } from "./sampleFixes.js";
import {
  createSimplifierState,
  flushSimplifier,
  simplifyPath,
} from "./simplifyPath.js";

/** Returns the state of an empty track. Every state is JSON and bounded in size. */
export function createTrackState() {
  return {
    sampler: createSamplerState(),
    jumpFilter: createJumpFilterState(),
    stopDetector: createStopDetectorState(),
    simplifier: createSimplifierState(),
    lastKeptPoint: null,
    distanceM: 0,
  };
}

// The stages mutate their state, so each update works on a copy.
function createUpdate(state) {
  return {
    state: JSON.parse(JSON.stringify(state)),
    keptPoints: [],
    closedStops: [],
  };
}

function keepPoints({ state, keptPoints }, points) {
  for (const { isStop, ...point } of points) {
    state.distanceM += getDistanceM(state.lastKeptPoint ?? point, point);
    state.lastKeptPoint = point;
    keptPoints.push(point);
  }
}

function applyStopOutput(update, { points, closedStops }) {
  update.closedStops.push(...closedStops);
  for (const point of points) {
    keepPoints(update, simplifyPath(update.state.simplifier, point));
  }
}

function applyAcceptedFixes(update, fixes) {
  for (const fix of fixes) {
    applyStopOutput(update, detectStops(update.state.stopDetector, fix));
  }
}

/**
 * Adds fixes of the form { at, lat, lng, accuracyM, speedMps }, in any order.
 * Returns { state, keptPoints, closedStops }, where the arrays hold only what
 * this call made final. Does not modify its arguments.
 */
export function addFixes(state, fixes) {
  const update = createUpdate(state);
  const { sampler, jumpFilter } = update.state;
  for (const fix of sampleFixes(sampler, fixes)) {
    applyAcceptedFixes(update, rejectJumps(jumpFilter, fix));
  }
  return update;
}

/** Makes every pending point and the open stop final. Returns the same shape as addFixes. */
export function finishTrack(state) {
  const update = createUpdate(state);
  const { jumpFilter, stopDetector, simplifier } = update.state;
  applyAcceptedFixes(update, flushJumpFilter(jumpFilter));
  applyStopOutput(update, flushStopDetector(stopDetector));
  keepPoints(update, flushSimplifier(simplifier));
  return update;
}

/**
 * distanceM is the length of the kept points so far, and stopCount includes
 * openStop. lastFix is the current position, which is ahead of the kept points.
 */
export function getTrackProgress({ distanceM, jumpFilter, stopDetector }) {
  return {
    distanceM,
    stopCount: stopDetector.stopCount,
    openStop: getOpenStop(stopDetector),
    lastFix: jumpFilter.unconfirmedFixes.at(-1) ?? jumpFilter.lastFix,
  };
}
