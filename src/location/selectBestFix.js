import {
  isInaccurate,
  isJump,
  isMalformed,
  MAX_ACCURACY_M,
} from "./track/discardRules";
import { getDistanceM } from "./track/geometry";

const MAX_FIX_AGE_MS = 30_000;
const WALKING_SPEED_MPS = 1.4;

/** Two sources can report almost the same instant, so a distance within their errors is no jump. */
function areInconsistent(first, second) {
  return (
    getDistanceM(first, second) > 2 * MAX_ACCURACY_M &&
    (first.at < second.at ? isJump(first, second) : isJump(second, first))
  );
}

function isOutlier(fix, fixes) {
  const jumpCount = fixes.filter((other) => areInconsistent(fix, other)).length;
  return jumpCount > fixes.length / 2;
}

/**
 * Returns the usable fix of the last 30 s with the smallest expected error at
 * nowMs, or null. The expected error is accuracyM plus the distance that the
 * phone can have covered since the fix. A fix that is a jump from most of the
 * others is not usable.
 */
export default function selectBestFix(fixes, nowMs) {
  // A fix timestamp can be slightly ahead of the phone's clock.
  const getAgeMs = (fix) => Math.abs(nowMs - fix.at);
  const recentFixes = fixes.filter(
    (fix) =>
      !isMalformed(fix) &&
      !isInaccurate(fix) &&
      getAgeMs(fix) <= MAX_FIX_AGE_MS,
  );
  const speedMps = Math.max(
    WALKING_SPEED_MPS,
    ...recentFixes.map((fix) => fix.speedMps || 0),
  );
  const getExpectedErrorM = (fix) =>
    (fix.accuracyM > 0 ? fix.accuracyM : MAX_ACCURACY_M) +
    (speedMps * getAgeMs(fix)) / 1000;
  recentFixes.sort(
    (first, second) => getExpectedErrorM(first) - getExpectedErrorM(second),
  );
  return recentFixes.find((fix) => !isOutlier(fix, recentFixes)) ?? null;
}
