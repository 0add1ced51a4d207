import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import IconButton from "~/components/IconButton";
import IconCircle from "~/components/IconCircle";
import LatenessPill from "~/components/LatenessPill";
import Pill from "~/components/Pill";
import SyncMark from "~/components/SyncMark";
import TaskStatusPill from "~/components/TaskStatusPill";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import { useFormatters } from "~/lib/format";
import { hasTimeWindow } from "~/lib/tasks/dayRules";
import { getDistanceM } from "~/location/track/geometry";
import { createThemedStyles, useIsLargeText } from "~/theme";

import PinActions from "./PinActions";

// A shorter distance would round to 0.0 km.
const MIN_AWAY_DISTANCE_M = 50;

/** The details of the selected pin. `editing` is null for a user who cannot mark points. */
export default function PinCard({ pin, fix, editing, onClose }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDateTime, formatDay, formatDistanceKm, formatTimeRange } =
    useFormatters();
  const isLargeText = useIsLargeText();
  const nowMs = useNow();
  const { task, point } = pin;

  const facts = [
    task && !pin.number && formatDay(task.scheduledDate, nowMs),
    task &&
      hasTimeWindow(task) &&
      formatTimeRange(task.plannedStart, task.plannedEnd),
    point && formatDateTime(point.createdAt, nowMs),
  ].filter(Boolean);
  const describeDistance = (distanceM) =>
    distanceM < MIN_AWAY_DISTANCE_M
      ? t("map.here")
      : t("map.away", { distance: formatDistanceKm(distanceM) });

  return (
    <View aria-live="polite" style={styles.card} testID="pin-card">
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.details}
      >
        <View style={styles.heading}>
          {isLargeText ? null : (
            <IconCircle
              {...(pin.number ? { label: pin.number } : { icon: pin.icon })}
              tone={pin.tone}
            />
          )}
          <View style={styles.texts}>
            <Text variant="title" role="heading" numberOfLines={3}>
              {pin.title}
            </Text>
            {facts.length > 0 ? (
              <Text variant="caption">{facts.join(" · ")}</Text>
            ) : null}
          </View>
          <IconButton
            icon="close"
            accessibilityLabel={t("common.close")}
            onPress={onClose}
            testID="pin-card-close"
          />
        </View>
        {pin.subtitle ? (
          <Text variant="secondary" color="text" selectable>
            {pin.subtitle}
          </Text>
        ) : null}
        <View style={styles.pills}>
          {task ? <TaskStatusPill status={task.status} /> : null}
          {task ? <LatenessPill task={task} nowMs={nowMs} /> : null}
          {fix ? (
            <Pill
              tone="neutral"
              label={describeDistance(getDistanceM(fix, pin))}
            />
          ) : null}
          <SyncMark syncState={(task ?? point)?.syncState} />
        </View>
      </ScrollView>
      <PinActions pin={pin} editing={editing} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  card: {
    flexShrink: 1,
    gap: spacing.md,
    marginHorizontal: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  details: { gap: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.xs,
  },
}));
