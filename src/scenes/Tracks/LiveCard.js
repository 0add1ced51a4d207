import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import TrackPhasePill from "~/components/TrackPhasePill";
import TrackStats from "~/components/TrackStats";
import useLiveTrack from "~/hooks/useLiveTrack";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";
import { MINUTE_MS } from "~/lib/time";
import { createThemedStyles } from "~/theme";

const MAX_FIX_AGE_MS = 2 * MINUTE_MS;

/** `name` is a key of `tracks.live`, and `at` the time that its sentence names. */
function getActivity(
  { isInterrupted, activeUntil, lastFix, openStop },
  isSourceRunning,
) {
  if (isInterrupted) {
    return {
      name: "interrupted",
      icon: "restart-alert",
      color: "warning",
      at: activeUntil,
    };
  }
  if (!isSourceRunning) {
    return { name: "notRunning", icon: "map-marker-off", color: "danger" };
  }
  if (!lastFix) {
    return { name: "waitingForFix", icon: "crosshairs-question" };
  }
  if (activeUntil - lastFix.at > MAX_FIX_AGE_MS) {
    return {
      name: "lastFix",
      icon: "crosshairs-off",
      color: "warning",
      at: lastFix.at,
    };
  }
  return openStop
    ? { name: "stoppedSince", icon: "map-marker-radius", at: openStop.from }
    : { name: "shared", icon: "eye-outline" };
}

export default function LiveCard({ recording }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const track = useLiveTrack(recording);
  const isSourceRunning = useUserStore(
    "tracks",
    (state) => state.isSourceRunning,
  );
  const {
    name,
    icon,
    color = "secondary",
    at,
  } = getActivity(recording, isSourceRunning);

  return (
    <Card isHighlighted style={styles.card} testID="live-card">
      <View style={styles.heading}>
        {name === "notRunning" ? (
          <Pill
            tone="danger"
            icon="alert-circle"
            label={t("tracks.bar.notRunning")}
          />
        ) : (
          <TrackPhasePill phase={track.phase} />
        )}
        <Text variant="caption">
          {t("tracks.started", { time: formatTime(track.startedAt) })}
        </Text>
      </View>
      <TrackStats track={track} hasSeconds />
      <View style={styles.activity}>
        <Icon
          name={icon}
          size={18}
          color={color}
          allowFontScaling
          maxFontSizeMultiplier={2}
        />
        <Text variant="caption" color={color} style={styles.activityText}>
          {t(`tracks.live.${name}`, { time: at && formatTime(at) })}
        </Text>
      </View>
      <Button
        variant="tonal"
        icon="map-outline"
        label={t("tracks.actions.viewOnMap")}
        onPress={() => navigation.navigate("TrackMap", { trackId: track.id })}
        testID="view-live-track"
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  activity: { flexDirection: "row", gap: spacing.sm },
  activityText: { flex: 1 },
}));
