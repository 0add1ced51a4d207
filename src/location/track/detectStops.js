import {
  findStop,
  getCenter,
  getGapDepartureAt,
  isInsideStop,
  isStationary,
  MAX_TRANSIT_MS,
} from "./findStop.js";
import {
  endsBeyondDrift,
  hasLeftStop,
  hasTraveled,
  isBeyondDrift,
  isSameStop,
} from "./stopExitRules.js";

const MAX_PENDING_FIX_COUNT = 90;

/**
 * pendingFixes are not yet classified as travel or as part of a stop. While
 * openStop is set, they are the fixes since the last one inside it.
 * openStop.lat and openStop.lng are fixed, and openStop.center follows drift.
 */
export function createStopDetectorState() {
  return { openStop: null, pendingFixes: [], stopCount: 0 };
}

export function getOpenStop({ openStop }) {
  if (!openStop) return null;
  const { lat, lng, from, stationaryUntil, lastFix } = openStop;
  // Movement inside the radius for longer than a transit is part of the stop.
  const isMovingInside = lastFix.at - stationaryUntil > MAX_TRANSIT_MS;
  return { lat, lng, from, to: isMovingInside ? lastFix.at : stationaryUntil };
}

function createStopPoint({ lat, lng, center }, at, isAfterGap) {
  const { accuracyM } = center;
  return { at, lat, lng, accuracyM, speedMps: 0, isAfterGap, isStop: true };
}

function closeStop(state, output) {
  const stop = getOpenStop(state);
  output.closedStops.push(stop);
  output.points.push(createStopPoint(state.openStop, stop.to, false));
  state.openStop = null;
}

// Returns the longest suffix of fixes that can still become a stop, and its
// span once it is one. A suffix of one fix always qualifies.
function findCandidate(fixes) {
  for (let startIndex = 0; ; startIndex++) {
    const suffix = fixes.slice(startIndex);
    const center = getCenter(suffix);
    if (isInsideStop(center, suffix[0]) && !endsBeyondDrift(center, suffix)) {
      return { startIndex, center, span: findStop(center, suffix) };
    }
  }
}

// Opens a stop at center, or moves the center of the open stop when its position has drifted.
function enterStop(state, { center, span }, output) {
  const { openStop, pendingFixes } = state;
  const firstIndex = pendingFixes.findIndex((fix) => fix.at === span.from);
  const lastIndex = pendingFixes.findLastIndex((fix) =>
    isInsideStop(center, fix),
  );
  const approachFixes = pendingFixes.slice(0, firstIndex);
  const stay = {
    center,
    stationaryUntil: span.to,
    lastFix: pendingFixes[lastIndex],
  };
  state.pendingFixes = pendingFixes.slice(lastIndex + 1);

  if (openStop && isSameStop(openStop, center, approachFixes)) {
    Object.assign(openStop, stay);
    return;
  }
  if (openStop) closeStop(state, output);
  state.openStop = {
    lat: center.lat,
    lng: center.lng,
    from: span.from,
    ...stay,
  };
  state.stopCount++;
  // Fixes inside the radius add no distance, but the end of a gap must be kept.
  const travelFixes = approachFixes.filter(
    (fix) => fix.isAfterGap || !isInsideStop(center, fix),
  );
  const { isAfterGap } = pendingFixes[firstIndex];
  output.points.push(
    ...travelFixes,
    createStopPoint(state.openStop, span.from, isAfterGap),
  );
}

// Updates the open stop with fix, and returns true when fix is inside it.
function extendStop(state, fix) {
  const { openStop, pendingFixes } = state;
  if (pendingFixes.length === 0) {
    openStop.stationaryUntil =
      getGapDepartureAt(openStop.lastFix, fix) ?? openStop.stationaryUntil;
  }
  if (!isInsideStop(openStop.center, fix)) return false;
  if (isStationary(openStop.center, fix)) openStop.stationaryUntil = fix.at;
  openStop.lastFix = fix;
  state.pendingFixes = [];
  return true;
}

/**
 * Returns { points, closedStops }. points are the fixes classified as travel,
 * and two points with isStop per stop, at its from and to. Mutates state.
 */
export function detectStops(state, fix) {
  const output = { points: [], closedStops: [] };
  if (state.openStop && extendStop(state, fix)) return output;

  state.pendingFixes.push(fix);
  const { openStop, pendingFixes } = state;
  const candidate = findCandidate(pendingFixes);
  if (candidate.span) {
    enterStop(state, candidate, output);
    return output;
  }
  const isFull = pendingFixes.length >= MAX_PENDING_FIX_COUNT;
  if (openStop && (isFull || hasLeftStop(openStop, pendingFixes))) {
    closeStop(state, output);
  }
  if (!state.openStop) {
    const travelFixCount = Math.max(candidate.startIndex, isFull ? 1 : 0);
    output.points.push(...pendingFixes.splice(0, travelFixCount));
  }
  return output;
}

/** Closes the open stop and classifies the pending fixes. Mutates state. */
export function flushStopDetector(state) {
  const output = { points: [], closedStops: [] };
  const { openStop } = state;
  const fixes = state.pendingFixes.splice(0);
  const isTravel =
    !openStop ||
    hasTraveled([openStop.lastFix, ...fixes]) ||
    fixes.some((fix) => isBeyondDrift(openStop, fix));
  if (openStop) closeStop(state, output);
  if (isTravel) output.points.push(...fixes);
  return output;
}
