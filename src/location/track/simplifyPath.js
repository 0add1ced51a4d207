import { getDistanceFromSegmentM, getDurationS } from "./geometry.js";

const MAX_SEGMENT_DURATION_S = 90;

export function createSimplifierState() {
  return { points: [] };
}

export function flushSimplifier(state) {
  if (state.points.length < 2) return [];
  state.points = state.points.slice(-1);
  return [...state.points];
}

export function simplifyPath(state, point) {
  if (state.points.length === 0 || point.isAfterGap || point.isStop) {
    const keptPoints = [...flushSimplifier(state), point];
    state.points = [point];
    return keptPoints;
  }
  const [start, ...innerPoints] = state.points;
  const hasShape = innerPoints.some(
    (inner) =>
      getDistanceFromSegmentM(inner, start, point) > (inner.accuracyM ?? 10),
  );
  const isDue = getDurationS(start, point) > MAX_SEGMENT_DURATION_S;
  const keptPoints = hasShape || isDue ? flushSimplifier(state) : [];
  state.points.push(point);
  return keptPoints;
}
