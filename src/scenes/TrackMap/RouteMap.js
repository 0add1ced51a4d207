import { useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";

import MapPin from "~/components/MapPin";
import ClusteredMap from "~/containers/ClusteredMap";
import { useFormatters } from "~/lib/format";
import buildRoutePolylines from "~/lib/tracks/buildRoutePolylines";
import { createStyles, useTheme } from "~/theme";

import getStopName from "./getStopName";
import StopCard from "./StopCard";

function buildMarker(id, { lat, lng }, marker) {
  return { id, lat, lng, ...marker };
}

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
  const { formatTime, formatTimeRange } = useFormatters();
  const mapRef = useRef(null);

  const routePoints = useMemo(() => {
    const isAhead = position && position.at > (points.at(-1)?.at ?? 0);
    return isAhead ? [...points, position] : points;
  }, [points, position]);
  const polylines = useMemo(
    () => buildRoutePolylines(routePoints, mapColors),
    [mapColors, routePoints],
  );

  useEffect(() => {
    if (selectedStop) {
      mapRef.current.centerOn({ lat: selectedStop.lat, lng: selectedStop.lng });
    }
  }, [selectedStop]);

  const [firstPoint] = routePoints;
  const lastPoint = routePoints.at(-1);
  const isStopped = track.phase === "stopped";
  const markers = [
    buildMarker("start", firstPoint, {
      accessibilityLabel: t("tracks.map.start", {
        time: formatTime(track.startedAt),
      }),
      view: <MapPin icon="play" tone="success" />,
      zIndex: 1,
    }),
    buildMarker(isStopped ? "end" : "position", lastPoint, {
      accessibilityLabel: isStopped
        ? t("tracks.map.end", { time: formatTime(track.endedAt) })
        : t("tracks.map.position", { time: formatTime(lastPoint.at) }),
      view: isStopped ? (
        <MapPin icon="stop" tone="neutral" />
      ) : (
        <MapPin icon="account" tone="violet" />
      ),
      zIndex: 2,
    }),
    ...stops.map((stop) => {
      const isSelected = stop.number === selectedStop?.number;
      return buildMarker(`stop-${stop.number}`, stop, {
        accessibilityLabel: t("tracks.map.stopLabel", {
          name: getStopName(stop, t),
          time: formatTimeRange(stop.from, stop.to),
        }),
        view: (
          <MapPin
            label={String(stop.number)}
            tone={stop.isOpen ? "violet" : "primary"}
            isSelected={isSelected}
          />
        ),
        zIndex: isSelected ? 4 : 3,
        onPress: () => onSelectStop(stop),
      });
    }),
  ];

  const currentStop = stops.find(
    ({ number }) => number === selectedStop?.number,
  );

  return (
    <>
      <ClusteredMap
        onPress={() => onSelectStop(null)}
        ref={mapRef}
        initialCoordinates={routePoints}
        fixedMarkers={markers}
        polylines={polylines}
        // The map continues under the sheet's rounded corners.
        padding={{ bottom: radii.sheet }}
        style={[styles.map, { marginBottom: sheetHeight - radii.sheet }]}
        controls={[
          {
            icon: "fit-to-screen-outline",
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

const useStyles = createStyles(({ spacing }) => ({
  map: { flex: 1 },
  card: {
    position: "absolute",
    top: spacing.md,
    left: spacing.lg,
    right: spacing.lg,
  },
}));
