import { computeDestinationPoint } from "geolib";

const ERROR_DEVIATION_M = 4;
const ERROR_CORRELATION_MS = 30_000;
const OUTLIER_SHARE = 0.01;
const OUTLIER_DISTANCE_M = 40;

/** The Park-Miller generator: uniform in (0, 1). */
function createRandom(seed) {
  let state = seed * 7919;
  return function getRandom() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/**
 * Adds a phone's errors to exact fixes: a Gauss-Markov position error, occasional
 * multipath outliers, a varying accuracy and a noisy speed. `seed` is a positive integer.
 */
export default function addGpsNoise(fixes, seed) {
  const getRandom = createRandom(seed);
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(getRandom())) * Math.cos(2 * Math.PI * getRandom());
  let errorsM = [0, 0];

  return fixes.map((fix, index) => {
    const intervalMs = index > 0 ? fix.at - fixes[index - 1].at : Infinity;
    const correlation = Math.exp(-intervalMs / ERROR_CORRELATION_MS);
    errorsM = errorsM.map(
      (errorM) =>
        correlation * errorM +
        Math.sqrt(1 - correlation ** 2) * ERROR_DEVIATION_M * getGaussian(),
    );
    const outlierM = getRandom() < OUTLIER_SHARE ? OUTLIER_DISTANCE_M : 0;
    const { latitude, longitude } = computeDestinationPoint(
      computeDestinationPoint(fix, errorsM[0] + outlierM, 90),
      errorsM[1],
      0,
    );
    return {
      at: fix.at,
      lat: latitude,
      lng: longitude,
      accuracyM: 5 + 7 * getRandom(),
      speedMps: Math.max(0, fix.speedMps + 0.2 * getGaussian()),
    };
  });
}
