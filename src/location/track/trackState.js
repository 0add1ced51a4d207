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
import {
  createSmootherState,
  flushSmoother,
  smoothPath,
} from "./smoothPath.js";

/** Returns the state of an empty track. Every state is JSON and bounded in size. */
export function createTrackState() {
  return {
    sampler: createSamplerState(),
    jumpFilter: createJumpFilterState(),
    stopDetector: createStopDetectorState(),
    smoother: createSmootherState(),
    simplifier: createSimplifierState(),
    lastKeptPoint: null,
    distanceM: 0,
  };
}

// The stages mutate their state, so each update works on a copy.
// A stage that a stored state lacks starts empty.
function createUpdate(state) {
  return {
    state: { ...createTrackState(), ...JSON.parse(JSON.stringify(state)) },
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

function applySmoothedPoints(update, points) {
  for (const point of points) {
    keepPoints(update, simplifyPath(update.state.simplifier, point));
  }
}

function applyStopOutput(update, { points, closedStops }) {
  update.closedStops.push(...closedStops);
  for (const point of points) {
    applySmoothedPoints(update, smoothPath(update.state.smoother, point));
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

function flushAcceptedFixes(update) {
  const { stopDetector, smoother, simplifier } = update.state;
  applyStopOutput(update, flushStopDetector(stopDetector));
  applySmoothedPoints(update, flushSmoother(smoother));
  keepPoints(update, flushSimplifier(simplifier));
}

/** Makes every pending point and the open stop final. Returns the same shape as addFixes. */
export function finishTrack(state) {
  const update = createUpdate(state);
  applyAcceptedFixes(update, flushJumpFilter(update.state.jumpFilter));
  flushAcceptedFixes(update);
  return update;
}

/**
 * provisionalPoints continue the kept points to the last accepted fix, and
 * distanceM includes them. Later fixes can change both.
 */
export function previewTrack(state) {
  const update = createUpdate(state);
  flushAcceptedFixes(update);
  return {
    distanceM: update.state.distanceM,
    provisionalPoints: update.keptPoints,
  };
}

/** stopCount includes openStop. lastFix is the current position, which is ahead of the kept points. */
export function getTrackProgress({ jumpFilter, stopDetector }) {
  return {
    stopCount: stopDetector.stopCount,
    openStop: getOpenStop(stopDetector),
    lastFix: jumpFilter.unconfirmedFixes.at(-1) ?? jumpFilter.lastFix,
  };
}
