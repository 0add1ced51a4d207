import { computeDestinationPoint } from "geolib";

const FIX_INTERVAL_S = 5;
const WALKING_SPEED_MPS = 1.4;

/**
 * Returns noise-free fixes for location.playRoute. Each element of legs is
 * { distanceM, bearingDegrees, speedMps } or { pauseS }.
 */
export default function buildRoute({ start, startAt, legs }) {
  const fixes = [{ at: startAt, lat: start.lat, lng: start.lng, speedMps: 0 }];
  for (const {
    distanceM = 0,
    bearingDegrees = 0,
    speedMps = WALKING_SPEED_MPS,
    pauseS,
  } of legs) {
    const origin = fixes.at(-1);
    const durationS = pauseS ?? distanceM / speedMps;
    const stepCount = Math.ceil(durationS / FIX_INTERVAL_S);
    for (let step = 1; step <= stepCount; step += 1) {
      const fraction = step / stepCount;
      const { latitude, longitude } = computeDestinationPoint(
        { latitude: origin.lat, longitude: origin.lng },
        distanceM * fraction,
        bearingDegrees,
      );
      fixes.push({
        at: origin.at + Math.round(durationS * fraction * 1000),
        lat: latitude,
        lng: longitude,
        speedMps: distanceM / durationS,
      });
    }
  }
  return fixes;
}
