import { useTranslation } from "react-i18next";

import MapPin from "~/components/MapPin";
import { useFormatters } from "~/lib/format";

import getStopName from "./getStopName";

// The native map redraws a marker whose `view` is a new element.
const START_VIEW = <MapPin icon="play" tone="success" />;
const END_VIEW = <MapPin icon="stop" tone="neutral" />;
const POSITION_VIEW = <MapPin icon="account" tone="violet" />;

function buildMarker(id, { lat, lng }, marker) {
  return { id, lat, lng, ...marker };
}

export default function useRouteMarkers({
  track,
  routePoints,
  stops,
  selectedStop,
  onSelectStop,
}) {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const lastPoint = routePoints.at(-1);

  const startMarker = buildMarker("start", routePoints[0], {
    accessibilityLabel: t("tracks.map.start", {
      time: formatTime(track.startedAt),
    }),
    view: START_VIEW,
    zIndex: 2,
  });
  const lastMarker =
    track.phase === "stopped"
      ? buildMarker("end", lastPoint, {
          accessibilityLabel: t("tracks.map.end", {
            time: formatTime(track.endedAt),
          }),
          view: END_VIEW,
          zIndex: 1,
        })
      : buildMarker("position", lastPoint, {
          accessibilityLabel: t("tracks.map.position", {
            time: formatTime(lastPoint.at),
          }),
          view: POSITION_VIEW,
          zIndex: 3,
        });
  const stopMarkers = stops.map((stop) => {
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
      zIndex: isSelected ? 5 : 4,
      onPress: () => onSelectStop(stop),
    });
  });

  return [startMarker, lastMarker, ...stopMarkers];
}
