import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconCircle from "~/components/IconCircle";
import SyncMark from "~/components/SyncMark";
import Text from "~/components/Text";
import TrackPhasePill from "~/components/TrackPhasePill";
import { useFormatters } from "~/lib/format";
import { SECOND_MS } from "~/lib/time";
import { addTrackPhase, getTrackEndMs } from "~/lib/tracks/trackPhase";
import { createThemedStyles, useIsLargeText } from "~/theme";

export default function TrackRow({ track, nowMs, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  const {
    formatDay,
    formatDistanceKm,
    formatDuration,
    formatTime,
    formatTimeRange,
  } = useFormatters();
  const { phase } = addTrackPhase(track, null, nowMs);
  const timeText =
    phase === "recording"
      ? t("tracks.since", { time: formatTime(track.startedAt) })
      : formatTimeRange(track.startedAt, getTrackEndMs(track));

  return (
    <Card
      onPress={() =>
        navigation.navigate("TrackMap", { trackId: track.id }, { pop: true })
      }
      style={[styles.card, style]}
      testID={`track-row-${track.id}`}
    >
      {isLargeText ? null : <IconCircle icon="map-marker-path" />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text variant="bodyStrong" style={styles.fill}>
            {formatDay(track.startedAt, nowMs)}
          </Text>
          <SyncMark syncState={track.syncState} />
          <Text variant="title" weight="bold">
            {formatDistanceKm(track.distanceM)}
          </Text>
        </View>
        <View style={[styles.line, styles.details]}>
          <Text variant="caption">{timeText}</Text>
          <Text variant="caption">
            {`${formatDuration(track.durationS * SECOND_MS)} · ${t("tracks.stopCount", { count: track.stopCount })}`}
          </Text>
        </View>
        <TrackPhasePill phase={phase} style={styles.pill} />
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.sm,
  },
  texts: { flex: 1, marginLeft: spacing.xs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  details: { justifyContent: "space-between" },
  fill: { flexGrow: 1 },
  pill: { marginTop: spacing.xs },
}));
