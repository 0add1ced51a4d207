import {
  isInaccurate,
  isLateOrRepeated,
  isMalformed,
  isOversampled,
} from "./discardRules.js";

export function createSamplerState() {
  return { lastFix: null, hasReportedSpeed: false };
}

// Android reports an unknown speed as 0, and some phones report nothing else.
// speedMps is therefore null until the phone has reported a positive value.
function normalizeFix({ at, lat, lng, accuracyM, speedMps }, hasReportedSpeed) {
  const isSpeedKnown =
    hasReportedSpeed && Number.isFinite(speedMps) && speedMps >= 0;
  return {
    at,
    lat,
    lng,
    accuracyM: accuracyM > 0 ? accuracyM : null,
    speedMps: isSpeedKnown ? speedMps : null,
  };
}

/** Returns the usable fixes in time order, one per 10 s or 20 m. Mutates state. */
export function sampleFixes(state, fixes) {
  const sortedFixes = fixes
    .filter((fix) => !isMalformed(fix) && !isInaccurate(fix))
    .sort((first, second) => first.at - second.at);
  const samples = [];
  for (const fix of sortedFixes) {
    const { lastFix } = state;
    if (lastFix && isLateOrRepeated(lastFix, fix)) continue;
    if (lastFix && isOversampled(lastFix, fix)) continue;
    state.hasReportedSpeed ||= fix.speedMps > 0;
    state.lastFix = normalizeFix(fix, state.hasReportedSpeed);
    samples.push(state.lastFix);
  }
  return samples;
}
