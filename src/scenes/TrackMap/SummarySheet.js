import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useIsFocused } from "@react-navigation/native";
import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Divider from "~/components/Divider";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import TrackPhasePill from "~/components/TrackPhasePill";
import TrackStats from "~/components/TrackStats";
import useHardwareBack from "~/components/useHardwareBack";
import { useFormatters } from "~/lib/format";
import { getTrackEndMs } from "~/lib/tracks/trackPhase";
import { createThemedStyles, useTheme } from "~/theme";

import GapRow from "./GapRow";
import StopRow from "./StopRow";

export default function SummarySheet({
  track,
  gaps,
  stops,
  position,
  isRecordedHere,
  nowMs,
  selectedStop,
  onSelectStop,
  collapsedHeight,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const { formatAge, formatTime, formatTimeRange } = useFormatters();
  const isFocused = useIsFocused();
  const [isExpanded, setIsExpanded] = useState(false);
  const sheetRef = useRef(null);
  const snapPoints = useMemo(() => [collapsedHeight, "85%"], [collapsedHeight]);
  const rows = [...stops, ...gaps].sort(
    (first, second) => first.from - second.from,
  );
  const endMs = getTrackEndMs(track);
  const timeText =
    track.phase === "recording"
      ? t("tracks.since", { time: formatTime(track.startedAt) })
      : formatTimeRange(track.startedAt, endMs);
  const isUpdatedElsewhere = track.phase !== "stopped" && !isRecordedHere;

  useHardwareBack(() => sheetRef.current.collapse(), isFocused && isExpanded);

  function selectStop(stop) {
    sheetRef.current.collapse();
    onSelectStop(stop);
  }

  return (
    <BottomSheet
      ref={sheetRef}
      // An accessible container hides its children from VoiceOver.
      accessible={false}
      enableDynamicSizing={false}
      animateOnMount={false}
      snapPoints={snapPoints}
      onChange={(index) => setIsExpanded(index > 0)}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.indicator}
    >
      <BottomSheetScrollView>
        <View
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
          testID="track-summary"
        >
          <TrackStats track={track} />
          <View style={styles.times}>
            <TrackPhasePill phase={track.phase} />
            <Text variant="caption">
              {timeText}
              {isUpdatedElsewhere
                ? ` · ${t("tracks.map.updated", { age: formatAge(Math.max(endMs, position?.at ?? 0), nowMs) })}`
                : null}
            </Text>
            {isRecordedHere ? null : (
              <SyncMark syncState={track.syncState} size={16} />
            )}
          </View>
          <Divider style={styles.divider} />
          {track.stopCount === 0 ? (
            <Text variant="secondary">{t("tracks.map.noStops")}</Text>
          ) : null}
          {rows.map((row) =>
            row.number ? (
              <StopRow
                key={`stop-${row.number}`}
                stop={row}
                isSelected={row.number === selectedStop?.number}
                onPress={() => selectStop(row)}
              />
            ) : (
              <GapRow key={`gap-${row.from}`} gap={row} />
            ),
          )}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    background: {
      borderRadius: 0,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
      borderWidth: 1,
      borderColor: colors.divider,
      boxShadow: shadows.floating,
    },
    handle: { height: sizes.touchTarget, justifyContent: "center" },
    indicator: { width: 40, backgroundColor: colors.outline, opacity: 0.6 },
    content: { gap: spacing.xs, paddingHorizontal: spacing.lg },
    times: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "center",
      columnGap: spacing.sm,
      rowGap: spacing.xs,
      marginTop: spacing.xs,
    },
    divider: { marginVertical: spacing.xs },
  }),
);
