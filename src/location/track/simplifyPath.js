import { getDistanceFromSegmentM, getDurationS } from "./geometry.js";
import { getToleranceM, isSpike, NOISE_WINDOW_SIZE } from "./pathNoise.js";

const MAX_SEGMENT_DURATION_S = 90;
const MAX_SEGMENT_POINT_COUNT = 30;

/**
 * segmentPoints starts at the last kept point and has no spikes.
 * recentPoints is the unfiltered input from which noise is estimated.
 */
export function createSimplifierState() {
  return { segmentPoints: [], recentPoints: [] };
}

// Keeps segmentPoints[index], which starts the next segment.
function splitSegment(state, index) {
  if (index < 1) return [];
  state.segmentPoints = state.segmentPoints.slice(index);
  return [state.segmentPoints[0]];
}

// Returns the index of the point to keep before the segment extends to end, or 0.
function findVertexIndex({ segmentPoints, recentPoints }, end) {
  const [start] = segmentPoints;
  const deviationsM = segmentPoints.map((point) =>
    getDistanceFromSegmentM(point, start, end),
  );
  const maxDeviationM = Math.max(...deviationsM);
  if (maxDeviationM > getToleranceM(recentPoints)) {
    return deviationsM.indexOf(maxDeviationM);
  }
  const isFull =
    getDurationS(start, end) > MAX_SEGMENT_DURATION_S ||
    segmentPoints.length >= MAX_SEGMENT_POINT_COUNT;
  return isFull ? segmentPoints.length - 1 : 0;
}

/** Keeps and returns the latest point, unless it is already kept. Mutates state. */
export function flushSimplifier(state) {
  const [start] = state.segmentPoints;
  const end = state.recentPoints.at(-1);
  if (!start || start.at === end.at) return [];
  state.segmentPoints = [end];
  return [end];
}

/**
 * Opening-window line simplification. Returns the points that become kept with
 * point. Both ends of a gap and points with isStop are always kept. Mutates state.
 */
export function simplifyPath(state, point) {
  if (state.segmentPoints.length === 0 || point.isAfterGap || point.isStop) {
    const keptPoints = [...flushSimplifier(state), point];
    state.segmentPoints = [point];
    state.recentPoints = [point];
    return keptPoints;
  }
  state.recentPoints = [...state.recentPoints, point].slice(-NOISE_WINDOW_SIZE);
  if (isSpike(state.segmentPoints.at(-1), point, state.recentPoints)) return [];
  const keptPoints = splitSegment(state, findVertexIndex(state, point));
  state.segmentPoints.push(point);
  return keptPoints;
}
