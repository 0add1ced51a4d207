import { getDurationS, getWeightedCenter } from "./geometry.js";
import { getBandwidthS } from "./pathNoise.js";

const NEIGHBOR_COUNT = 6;

/**
 * pendingPoints wait for NEIGHBOR_COUNT later points. previousPoints precede
 * them. Both hold positions as measured, never smoothed ones.
 */
export function createSmootherState() {
  return { previousPoints: [], pendingPoints: [] };
}

// Removes the first pending point, and returns it at the Gaussian mean of its window.
function smoothNextPoint(state) {
  const windowPoints = [...state.previousPoints, ...state.pendingPoints];
  const point = state.pendingPoints.shift();
  state.previousPoints = [...state.previousPoints, point].slice(
    -NEIGHBOR_COUNT,
  );
  const bandwidthS = getBandwidthS(windowPoints);
  const weights = windowPoints.map((neighbor) =>
    Math.exp(-0.5 * (getDurationS(point, neighbor) / bandwidthS) ** 2),
  );
  return { ...point, ...getWeightedCenter(windowPoints, weights) };
}

/** Returns the pending points. The last one ends the path, so it keeps its position. Mutates state. */
export function flushSmoother(state) {
  const points = [];
  while (state.pendingPoints.length > 1) points.push(smoothNextPoint(state));
  const [end] = state.pendingPoints.splice(0);
  if (!end) return [];
  state.previousPoints = [end];
  return [...points, end];
}

/**
 * Fixed-lag smoothing. Returns the points that become final with point. The first
 * point, both ends of a gap and points with isStop keep their position. Mutates state.
 */
export function smoothPath(state, point) {
  if (state.previousPoints.length === 0 || point.isAfterGap) {
    const points = [...flushSmoother(state), point];
    state.previousPoints = [point];
    return points;
  }
  state.pendingPoints.push(point);
  if (point.isStop) return flushSmoother(state);
  return state.pendingPoints.length > NEIGHBOR_COUNT
    ? [smoothNextPoint(state)]
    : [];
}
