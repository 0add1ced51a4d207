import {
  getDistanceFromSegmentM,
  getDurationS,
  getImpliedSpeedMps,
} from "./geometry.js";

const MIN_TOLERANCE_M = 3;
const TOLERANCE_S = 1;
const MAX_SLOW_SPEED_MPS = 0.8;
const SLOW_TOLERANCE_M = 8;
const MAX_SEGMENT_DURATION_S = 90;
const MAX_SEGMENT_POINT_COUNT = 30;

/** segmentPoints starts at the last kept point. */
export function createSimplifierState() {
  return { segmentPoints: [] };
}

// Keeps segmentPoints[index], which starts the next segment.
function splitSegment(state, index) {
  if (index < 1) return [];
  state.segmentPoints = state.segmentPoints.slice(index);
  return [state.segmentPoints[0]];
}

// A slow segment collects more jitter per meter, and a fast one has wider curves.
function getToleranceM(start, end) {
  const speedMps = getImpliedSpeedMps(start, end);
  return speedMps < MAX_SLOW_SPEED_MPS
    ? SLOW_TOLERANCE_M
    : Math.max(MIN_TOLERANCE_M, speedMps * TOLERANCE_S);
}

// Returns the index of the point to keep before the segment extends to end, or 0.
function findVertexIndex({ segmentPoints }, end) {
  const [start] = segmentPoints;
  const deviationsM = segmentPoints.map((point) =>
    getDistanceFromSegmentM(point, start, end),
  );
  const maxDeviationM = Math.max(...deviationsM);
  if (maxDeviationM > getToleranceM(start, end)) {
    return deviationsM.indexOf(maxDeviationM);
  }
  const isFull =
    getDurationS(start, end) > MAX_SEGMENT_DURATION_S ||
    segmentPoints.length >= MAX_SEGMENT_POINT_COUNT;
  return isFull ? segmentPoints.length - 1 : 0;
}

/** Keeps and returns the latest point, unless it is already kept. Mutates state. */
export function flushSimplifier(state) {
  return splitSegment(state, state.segmentPoints.length - 1);
}

/**
 * Opening-window line simplification. Returns the points that become kept with
 * point. Both ends of a gap and points with isStop are always kept. Mutates state.
 */
export function simplifyPath(state, point) {
  if (state.segmentPoints.length === 0 || point.isAfterGap || point.isStop) {
    const keptPoints = [...flushSimplifier(state), point];
    state.segmentPoints = [point];
    return keptPoints;
  }
  const keptPoints = splitSegment(state, findVertexIndex(state, point));
  state.segmentPoints.push(point);
  return keptPoints;
}
