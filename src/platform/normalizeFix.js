// An unknown accuracy or speed is null on Android and negative on iOS.
const normalizeMeasurement = (value) =>
  Number.isFinite(value) && value >= 0 ? value : null;

/** Converts an expo-location LocationObject to a fix; `at` is in epoch milliseconds. */
export default function normalizeFix({ coords, timestamp, mocked }) {
  return {
    at: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: normalizeMeasurement(coords.accuracy),
    speedMps: normalizeMeasurement(coords.speed),
    isMocked: mocked === true,
  };
}
