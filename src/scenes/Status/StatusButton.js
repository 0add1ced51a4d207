import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import IconCircle from "~/components/IconCircle";
import { getWorkKindAppearance } from "~/components/statusAppearance";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { MINUTE_MS, toDateKey } from "~/lib/time";
import { createThemedStyles } from "~/theme";

const ICONS_BY_SYNC_STATE = {
  pending: "clock-outline",
  failed: "alert-circle",
};

function CurrentDetails({ entry, nowMs }) {
  const { t } = useTranslation();
  const { formatDuration, formatFullDate, formatTime } = useFormatters();
  const minuteCount = Math.floor((nowMs - entry.at) / MINUTE_MS);

  return (
    <>
      <Text variant="secondary" color="onPrimary">
        {toDateKey(entry.at) === toDateKey(nowMs)
          ? t("status.since", {
              time: formatTime(entry.at),
              duration: formatDuration(minuteCount * MINUTE_MS),
            })
          : t("status.sinceDay", { day: formatFullDate(entry.at) })}
      </Text>
      {entry.lat === null ? (
        <Text variant="caption" weight="semiBold" color="onPrimary">
          {t("status.locationUnavailable")}
        </Text>
      ) : null}
    </>
  );
}

/** `current` is the entry that set this status, or null when another status is current. */
export default function StatusButton({
  status,
  kind,
  current,
  nowMs,
  onPress,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const syncState = current?.syncState;

  return (
    <Card
      role="radio"
      aria-checked={Boolean(current)}
      onPress={onPress}
      style={[styles.button, current && styles.current]}
      testID={`status-button-${status}`}
    >
      <IconCircle {...getWorkKindAppearance(kind)} size={52} />
      <View style={styles.texts}>
        <Text
          variant="heading"
          weight="semiBold"
          color={current ? "onPrimary" : "text"}
        >
          {status}
        </Text>
        {current ? <CurrentDetails entry={current} nowMs={nowMs} /> : null}
      </View>
      {current ? (
        <Icon
          name={ICONS_BY_SYNC_STATE[syncState] ?? "check-circle"}
          size={28}
          color="onPrimary"
          accessibilityLabel={syncState && t(`tasks.syncState.${syncState}`)}
        />
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 86,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
  texts: { flex: 1 },
}));
