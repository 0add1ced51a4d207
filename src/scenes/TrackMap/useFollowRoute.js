import { useEffect, useRef } from "react";

// Less than 0.5, so that the camera moves before a marker reaches the edge.
const MAX_OFFSET_SHARE = 0.45;

function isInRegion({ lat, lng }, region) {
  return (
    Math.abs(lat - region.lat) <= region.latDelta * MAX_OFFSET_SHARE &&
    Math.abs(lng - region.lng) <= region.lngDelta * MAX_OFFSET_SHARE
  );
}

/**
 * Fits the camera again when a growing route leaves the view, unless the user
 * had moved away from its end. Returns the map's `onRegionChange`.
 */
export default function useFollowRoute(mapRef, routePoints) {
  const regionRef = useRef(null);
  const previousEndRef = useRef(routePoints.at(-1));

  useEffect(() => {
    const region = regionRef.current;
    const end = routePoints.at(-1);
    if (
      region &&
      isInRegion(previousEndRef.current, region) &&
      !isInRegion(end, region)
    ) {
      mapRef.current.fitToCoordinates(routePoints);
    }
    previousEndRef.current = end;
  }, [mapRef, routePoints]);

  return (region) => {
    regionRef.current = region;
  };
}
