const DEFAULT_DELTA = 0.01;
const MIN_FITTED_DELTA = 0.004;
// Leaves a margin for markers at the edge of the bounding box.
const FIT_MARGIN_FACTOR = 1.4;
const WORLD_REGION = { lat: 20, lng: 0, latDelta: 120, lngDelta: 120 };

export const toLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const fromLatLng = ({ latitude, longitude }) => ({
  lat: latitude,
  lng: longitude,
});

export function toNativeRegion({
  lat,
  lng,
  latDelta = DEFAULT_DELTA,
  lngDelta = latDelta,
}) {
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: latDelta,
    longitudeDelta: lngDelta,
  };
}

export function fromNativeRegion(region) {
  return {
    ...fromLatLng(region),
    latDelta: region.latitudeDelta,
    lngDelta: region.longitudeDelta,
  };
}

function measureAxis(values, maxDelta) {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  const delta = Math.max((max - min) * FIT_MARGIN_FACTOR, MIN_FITTED_DELTA);
  return { center: (min + max) / 2, delta: Math.min(delta, maxDelta) };
}

/** Returns a region that contains every element of coordinates, which must not be empty. */
export function getBoundingRegion(coordinates) {
  const lat = measureAxis(
    coordinates.map((point) => point.lat),
    170,
  );
  const lng = measureAxis(
    coordinates.map((point) => point.lng),
    359,
  );
  return {
    lat: lat.center,
    lng: lng.center,
    latDelta: lat.delta,
    lngDelta: lng.delta,
  };
}

export function getInitialRegion({ initialRegion, initialCoordinates }) {
  if (initialCoordinates?.length) {
    return getBoundingRegion(initialCoordinates);
  }
  return initialRegion
    ? fromNativeRegion(toNativeRegion(initialRegion))
    : WORLD_REGION;
}
