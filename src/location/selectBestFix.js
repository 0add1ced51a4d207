import {
  isInaccurate,
  isMalformed,
  MAX_ACCURACY_M,
} from "./track/discardRules";

const MAX_FIX_AGE_MS = 30_000;
const WALKING_SPEED_MPS = 1.4;

/**
 * Returns the usable fix of the last 30 s with the smallest expected error at
 * nowMs, or null. The expected error is accuracyM plus the distance that the
 * phone can have covered since the fix.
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
  return recentFixes[0] ?? null;
}
