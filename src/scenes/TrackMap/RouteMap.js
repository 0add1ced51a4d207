import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import ClusteredMap from "~/containers/ClusteredMap";
import buildRoutePolylines from "~/lib/tracks/buildRoutePolylines";
import { createThemedStyles, useTheme } from "~/theme";

import StopCard from "./StopCard";
import useFollowRoute from "./useFollowRoute";
import useRouteMarkers from "./useRouteMarkers";

export default function RouteMap({
  track,
  points,
  stops,
  position,
  selectedStop,
  onSelectStop,
  sheetHeight,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { map: mapColors, radii } = useTheme();
  const mapRef = useRef(null);

  const routePoints = useMemo(() => {
    const isAhead = position && position.at > (points.at(-1)?.at ?? 0);
    return isAhead ? [...points, position] : points;
  }, [points, position]);
  const polylines = useMemo(
    () => buildRoutePolylines(routePoints, mapColors),
    [mapColors, routePoints],
  );

  const handleRegionChange = useFollowRoute(mapRef, routePoints);

  useEffect(() => {
    if (selectedStop) {
      mapRef.current.centerOn({ lat: selectedStop.lat, lng: selectedStop.lng });
    }
  }, [selectedStop]);

  const markers = useRouteMarkers({
    track,
    routePoints,
    stops,
    selectedStop,
    onSelectStop,
  });
  const currentStop = stops.find(
    ({ number }) => number === selectedStop?.number,
  );

  return (
    <>
      <ClusteredMap
        onPress={() => onSelectStop(null)}
        ref={mapRef}
        initialCoordinates={routePoints}
        onRegionChange={handleRegionChange}
        fixedMarkers={markers}
        polylines={polylines}
        // The map continues under the sheet's rounded corners.
        padding={{ bottom: radii.sheet }}
        style={[styles.map, { marginBottom: sheetHeight - radii.sheet }]}
        controls={[
          {
            icon: "arrow-expand-all",
            accessibilityLabel: t("tracks.map.showAll"),
            onPress: () => mapRef.current.fitToCoordinates(routePoints),
            testID: "fit-track",
          },
        ]}
        accessibilityLabel={t("tracks.map.label")}
        testID="track-map"
      />
      {currentStop ? <StopCard stop={currentStop} style={styles.card} /> : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  map: { flex: 1 },
  card: {
    position: "absolute",
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
  },
}));
