import MapPin from "~/components/MapPin";

const STREET_LEVEL_DELTA = 0.004;
// One element for every marker, so the native map draws it once.
const PIN_VIEW = <MapPin icon="map-marker" isSelected />;

export function getPinRegion({ lat, lng }) {
  return {
    lat,
    lng,
    latDelta: STREET_LEVEL_DELTA,
    lngDelta: STREET_LEVEL_DELTA,
  };
}

export function buildPinMarker({ lat, lng }, markerProps) {
  return { id: "pin", lat, lng, view: PIN_VIEW, ...markerProps };
}
