import { isJump } from "./discardRules.js";
import { getDistanceM, getDurationS, getImpliedSpeedMps } from "./geometry.js";

const MIN_GAP_S = 60;
const CONFIRMATION_FIX_COUNT = 3;
const MAX_UNCONFIRMED_DISTANCE_M = 200;
const MAX_ACQUISITION_S = 120;
const MAX_SPEED_DROP_MPS = 20;

export function createJumpFilterState() {
  return { lastFix: null, unconfirmedFixes: [] };
}

function isGap(previous, fix) {
  return getDurationS(previous, fix) > MIN_GAP_S;
}

// The speed limit cannot validate the first fix, or a distant fix after a gap.
function needsConfirmation(previous, fix) {
  return (
    !previous ||
    (isGap(previous, fix) &&
      getDistanceM(previous, fix) > MAX_UNCONFIRMED_DISTANCE_M)
  );
}

// A cached first position passes the speed limit when GPS acquisition is slow.
function isFirstFixDisplaced([first, second, third]) {
  const speedDropMps =
    getImpliedSpeedMps(first, second) - getImpliedSpeedMps(second, third);
  return (
    getDurationS(first, second) <= MAX_ACQUISITION_S &&
    speedDropMps > MAX_SPEED_DROP_MPS
  );
}

function acceptFix(state, fix) {
  const isAfterGap = state.lastFix !== null && isGap(state.lastFix, fix);
  state.lastFix = { ...fix, isAfterGap };
  return state.lastFix;
}

/** Accepts and returns the fixes that await confirmation. Mutates state. */
export function flushJumpFilter(state) {
  return state.unconfirmedFixes.splice(0).map((fix) => acceptFix(state, fix));
}

/**
 * Returns the fixes that become accepted with fix, each with isAfterGap. A fix
 * that needs confirmation is held until CONFIRMATION_FIX_COUNT consecutive
 * fixes contain no jump. Mutates state.
 */
export function rejectJumps(state, fix) {
  const { lastFix, unconfirmedFixes } = state;
  if (lastFix && isJump(lastFix, fix)) return [];
  if (unconfirmedFixes.length > 0 && isJump(unconfirmedFixes.at(-1), fix)) {
    state.unconfirmedFixes = [];
  }
  state.unconfirmedFixes.push(fix);
  const isComplete = state.unconfirmedFixes.length === CONFIRMATION_FIX_COUNT;
  if (!lastFix && isComplete && isFirstFixDisplaced(state.unconfirmedFixes)) {
    state.unconfirmedFixes.shift();
  }
  const isPending =
    state.unconfirmedFixes.length < CONFIRMATION_FIX_COUNT &&
    needsConfirmation(lastFix, state.unconfirmedFixes[0]);
  return isPending ? [] : flushJumpFilter(state);
}
