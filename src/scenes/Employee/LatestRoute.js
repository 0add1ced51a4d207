import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Card from "~/components/Card";
import MapPin from "~/components/MapPin";
import useAdapters from "~/hooks/useAdapters";
import useLatestTracks from "~/hooks/useLatestTracks";
import useTrackRoute from "~/hooks/useTrackRoute";
import buildRoutePolylines from "~/lib/tracks/buildRoutePolylines";
import { useTheme } from "~/theme";

const END_VIEW = <MapPin icon="account" tone="violet" />;

/** The employee's newest track on a map, with a pin where it ends. */
export default function LatestRoute({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dark, map } = useTheme();
  const { MapView } = useAdapters();
  const trackId = useLatestTracks(userId, 1).documents[0]?.id ?? null;
  const { points, position } = useTrackRoute(trackId);
  const polylines = useMemo(
    () => buildRoutePolylines(points, map),
    [points, map],
  );
  if (points.length === 0) return null;

  const end = position ?? points.at(-1);
  return (
    <Card
      isFlush
      title={t("board.employee.latestTrack")}
      accessibilityLabel={t("board.employee.openTrack")}
      onPress={() =>
        navigation.navigate("TrackMap", { trackId }, { pop: true })
      }
      testID="latest-route"
    >
      <MapView
        // A new key fits the camera to the grown route.
        key={`${trackId}-${points.length}`}
        isInteractive={false}
        isDark={dark}
        initialCoordinates={[...points, end]}
        polylines={polylines}
        markers={[{ id: "end", lat: end.lat, lng: end.lng, view: END_VIEW }]}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 200 } });
