import { getDistanceM, getDurationS, getImpliedSpeedMps } from "./geometry.js";

export const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 60;
export const SAMPLE_INTERVAL_S = 10;
const SAMPLE_DISTANCE_M = 20;

export function isMalformed({ at, lat, lng }) {
  return (
    ![at, lat, lng].every(Number.isFinite) ||
    Math.abs(lat) > 90 ||
    Math.abs(lng) > 180
  );
}

export function isInaccurate(fix) {
  return fix.accuracyM > MAX_ACCURACY_M;
}

export function isLateOrRepeated(previous, fix) {
  return fix.at <= previous.at;
}

export function isOversampled(previous, fix) {
  return (
    getDurationS(previous, fix) < SAMPLE_INTERVAL_S &&
    getDistanceM(previous, fix) < SAMPLE_DISTANCE_M
  );
}

export function isJump(previous, fix) {
  return getImpliedSpeedMps(previous, fix) > MAX_SPEED_MPS;
}
