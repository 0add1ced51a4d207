import { useEffect, useRef, useState } from "react";

const STREET_LEVEL_DELTA = 0.005;
const METERS_PER_DEGREE = 111_000;

/** A street-level region, widened to contain the accuracy circle of a fix. */
function toRegion({ lat, lng, accuracyM }) {
  const delta = Math.max(
    STREET_LEVEL_DELTA,
    (3 * (accuracyM ?? 0)) / METERS_PER_DEGREE,
  );
  return { lat, lng, latDelta: delta, lngDelta: delta };
}

/** Marked points can be anywhere, so they frame the map only when nothing else can. */
function listOverviewCoordinates(pins, fix) {
  const coordinates = pins.filter(({ type }) => type === "task");
  if (fix) coordinates.push(fix);
  return coordinates.length > 0 ? coordinates : pins;
}

/**
 * Frames the requested pin, or else the day, once, and again when tasks that
 * failed to load arrive. After that only the user moves the camera.
 */
export default function useCamera({
  pins,
  requestedPin,
  fix,
  isLoading,
  isUnavailable,
  hasError,
}) {
  const mapRef = useRef(null);
  // "none", "partial" or "complete".
  const framingRef = useRef("none");
  const framing = isUnavailable || hasError ? "partial" : "complete";
  const [initialCamera] = useState(() =>
    requestedPin
      ? { initialRegion: toRegion(requestedPin) }
      : { initialCoordinates: listOverviewCoordinates(pins, fix) },
  );

  useEffect(() => {
    const isFramed = [framing, "complete"].includes(framingRef.current);
    if (isFramed || isLoading || (pins.length === 0 && !fix)) return;
    framingRef.current = framing;
    if (requestedPin) {
      mapRef.current.centerOn(toRegion(requestedPin));
    } else {
      mapRef.current.fitToCoordinates(listOverviewCoordinates(pins, fix));
    }
  }, [fix, framing, isLoading, pins, requestedPin]);

  return {
    mapRef,
    initialCamera,
    focusOn(coordinate) {
      framingRef.current = "complete";
      mapRef.current?.centerOn(toRegion(coordinate));
    },
    showAll: () => mapRef.current.fitToCoordinates(fix ? [...pins, fix] : pins),
  };
}
