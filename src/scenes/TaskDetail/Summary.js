import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import LatenessPill from "~/components/LatenessPill";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import useNow from "~/hooks/useNow";
import { useFormatters } from "~/lib/format";
import { hasTimeWindow } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

import Stepper from "./Stepper";

const MAX_HEADLINE_LENGTH = 60;
const SYNC_PILLS = {
  pending: { icon: "clock-outline", tone: "neutral" },
  failed: { icon: "alert-circle", tone: "danger" },
};

export default function Summary({ task }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDay, formatTime, formatTimeRange } = useFormatters();
  const nowMs = useNow();
  const { plannedStart, plannedEnd, scheduledDate, syncState } = task;

  function formatPlannedTime() {
    if (hasTimeWindow(task)) return formatTimeRange(plannedStart, plannedEnd);
    if (plannedStart) {
      return t("taskDetail.time.from", { time: formatTime(plannedStart) });
    }
    return plannedEnd
      ? t("taskDetail.time.until", { time: formatTime(plannedEnd) })
      : t("taskDetail.time.any");
  }

  return (
    <View style={styles.summary}>
      <Text
        variant={
          task.title.length > MAX_HEADLINE_LENGTH ? "heading" : "headline"
        }
        weight="bold"
        role="heading"
        selectable
      >
        {task.title}
      </Text>
      <View style={styles.facts}>
        <Text variant="secondary" style={styles.schedule}>
          {t("taskDetail.schedule", {
            day: formatDay(plannedStart ?? scheduledDate, nowMs),
            time: formatPlannedTime(),
            subtype: t(`taskDetail.subtype.${task.subtype}`),
          })}
        </Text>
        <LatenessPill task={task} nowMs={nowMs} />
        {syncState ? (
          <Pill
            {...SYNC_PILLS[syncState]}
            label={t(`tasks.syncState.${syncState}`)}
          />
        ) : null}
      </View>
      {task.status === "cancelled" ? (
        <Banner
          isRounded
          tone="warning"
          icon="cancel"
          message={t("taskDetail.cancelled")}
          style={styles.banner}
          testID="stepper-cancelled"
        />
      ) : (
        <Stepper status={task.status} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  // The negative margins undo the scroll view's padding.
  summary: {
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    gap: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  schedule: { flexShrink: 1 },
  banner: { marginTop: spacing.sm },
}));
