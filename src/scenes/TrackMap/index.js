import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Screen from "~/components/Screen";
import SkeletonList from "~/components/SkeletonList";
import TrackPlaceholder from "~/containers/TrackPlaceholder";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useNow from "~/hooks/useNow";
import useTrackRoute from "~/hooks/useTrackRoute";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import listGaps from "~/lib/tracks/listGaps";
import { createThemedStyles } from "~/theme";

import MapSkeleton from "./MapSkeleton";
import RouteMap from "./RouteMap";
import SummarySheet from "./SummarySheet";
import useMatchedStops from "./useMatchedStops";
import useShareTrack from "./useShareTrack";

const SUMMARY_HEIGHT = 156;
const ROW_HEIGHT = 52;
const MAX_COLLAPSED_SHARE = 0.39;

function useCollapsedHeight(rowCount) {
  const { height, fontScale } = useWindowDimensions();
  const contentHeight =
    (SUMMARY_HEIGHT + ROW_HEIGHT * Math.max(1, rowCount)) * fontScale;
  return Math.round(
    Math.min(contentHeight, height * MAX_COLLAPSED_SHARE) +
      useSafeAreaInsets().bottom,
  );
}

export default function TrackMap({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const nowMs = useNow();
  const { formatDay } = useFormatters();
  const currentUserId = useUserScope().getUser().id;
  const route = useTrackRoute(params.trackId);
  const { track, owner, points, position, result } = route;
  const stops = useMatchedStops(track, route.stops);
  const shareTrack = useShareTrack({ track, owner, points, stops });
  const gaps = useMemo(() => listGaps(points), [points]);
  const collapsedHeight = useCollapsedHeight(
    (track?.stopCount ?? 0) + gaps.length,
  );
  // A new object on each selection, so that selecting the same stop centres it again.
  const [selectedStop, setSelectedStop] = useState(null);
  const selectStop = (stop) => setSelectedStop(stop && { ...stop });

  useHeaderOptions({
    title: track ? formatDay(track.startedAt, nowMs) : t("tracks.track"),
    subtitle: owner?.id === currentUserId ? undefined : owner?.name,
    actions: [
      points.length > 0 && {
        icon: "share-variant-outline",
        label: t("tracks.map.share"),
        onPress: shareTrack,
        testID: "share-track",
      },
    ],
  });

  if (!track && result.isLoading) {
    return (
      <Screen testID="track-map-screen">
        <MapSkeleton />
        <SkeletonList rowCount={2} />
      </Screen>
    );
  }
  if (!track) {
    return (
      <Screen isScrollable testID="track-map-screen">
        <TrackPlaceholder
          result={result}
          isCompact={false}
          title={t("tracks.map.notFound.title")}
          message={t("tracks.map.notFound.message")}
          action={{
            label: t("common.back"),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const emptyKey = track.phase === "recording" ? "waiting" : "noRoute";
  // The camera is fitted once, so the map waits for the points that are loading.
  const isLoadingRoute = result.isLoading && !route.isRecordedHere;
  const hasRoute = !isLoadingRoute && (points.length > 0 || Boolean(position));
  return (
    <Screen hasBottomInset={false} testID="track-map-screen">
      {hasRoute ? (
        <RouteMap
          {...route}
          stops={stops}
          selectedStop={selectedStop}
          onSelectStop={selectStop}
          sheetHeight={collapsedHeight}
        />
      ) : null}
      {isLoadingRoute ? <MapSkeleton /> : null}
      {hasRoute || isLoadingRoute ? null : (
        <View style={[styles.placeholder, { marginBottom: collapsedHeight }]}>
          <TrackPlaceholder
            result={route.isRecordedHere ? {} : result}
            icon="crosshairs-question"
            title={t(`tracks.map.${emptyKey}.title`)}
            message={t(`tracks.map.${emptyKey}.message`)}
          />
        </View>
      )}
      <SummarySheet
        {...route}
        stops={stops}
        gaps={gaps}
        nowMs={nowMs}
        selectedStop={selectedStop}
        onSelectStop={selectStop}
        collapsedHeight={collapsedHeight}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  placeholder: { flex: 1, justifyContent: "center", padding: spacing.lg },
}));
