import { computeDestinationPoint } from "geolib";

const ORIGIN = { lat: 48.2, lng: 16.37 };
const START_AT = Date.UTC(2025, 5, 2, 7);
const INTERVAL_S = 10;

export function getTimestamp(elapsedS) {
  return START_AT + elapsedS * 1000;
}

export function getElapsedS(timestamp) {
  return (timestamp - START_AT) / 1000;
}

/** Builds the fix at elapsedS that lies eastM and northM from a fixed origin. */
export function buildFix(elapsedS, eastM, { northM = 0, ...overrides } = {}) {
  const { latitude, longitude } = computeDestinationPoint(
    computeDestinationPoint(ORIGIN, eastM, 90),
    northM,
    0,
  );
  return {
    at: getTimestamp(elapsedS),
    lat: latitude,
    lng: longitude,
    accuracyM: 8,
    speedMps: 1.4,
    ...overrides,
  };
}

/**
 * Builds one fix per 10 s along an eastward route. A segment is
 * { durationS, speedMps = 0, hasSignal = true, ...overrides of buildFix }.
 */
export function buildRoute(segments) {
  const fixes = [];
  let elapsedS = 0;
  let eastM = 0;
  for (const segment of segments) {
    const { durationS, speedMps = 0, hasSignal = true, ...overrides } = segment;
    for (
      const endS = elapsedS + durationS;
      elapsedS < endS;
      elapsedS += INTERVAL_S
    ) {
      if (hasSignal)
        fixes.push(buildFix(elapsedS, eastM, { speedMps, ...overrides }));
      eastM += speedMps * INTERVAL_S;
    }
  }
  return fixes;
}
