import { useNavigation } from "@react-navigation/native";
import isEqual from "fast-deep-equal";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Pill from "~/components/Pill";
import TaskStatusPill from "~/components/TaskStatusPill";
import Text from "~/components/Text";
import usePlannedTimeFormatter from "~/hooks/usePlannedTimeFormatter";
import { useFormatters } from "~/lib/format";
import { MINUTE_MS, toDateKey } from "~/lib/time";
import { createThemedStyles, useIsLargeText } from "~/theme";

import listEvidence from "./listEvidence";

const MAX_ON_TIME_DELAY_MS = 10 * MINUTE_MS;

function TaskReportCard({ taskReport, day }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const formatters = useFormatters();
  const formatPlannedTime = usePlannedTimeFormatter();
  const { task, visit, startDelayMs, stopMs } = taskReport;
  const evidence =
    visit || stopMs > 0 ? listEvidence(taskReport, t, formatters) : [];
  const punctuality =
    startDelayMs === null
      ? null
      : describePunctuality(startDelayMs, t, formatters);

  /** Prefixes `time` with its date when that is not the report's `day`. */
  function addOtherDate(dateKey, time) {
    return dateKey === day
      ? time
      : t("common.format.dateTime", {
          day: formatters.formatDate(dateKey),
          time,
        });
  }

  const openTask = () =>
    navigation.navigate("TaskDetail", { taskId: task.id }, { pop: true });

  return (
    <Card onPress={openTask} testID={`report-task-${task.id}`}>
      <View style={isLargeText ? styles.stacked : styles.heading}>
        <Text
          variant="title"
          numberOfLines={2}
          style={!isLargeText && styles.title}
        >
          {task.title}
        </Text>
        <TaskStatusPill status={task.status} />
      </View>
      <View style={styles.times}>
        <TimeRow
          label={t("report.planned")}
          value={addOtherDate(task.scheduledDate, formatPlannedTime(task))}
        />
        <TimeRow
          label={t("report.actual")}
          value={addOtherDate(
            visit ? toDateKey(visit.from) : day,
            describeVisit(taskReport, t, formatters),
          )}
          note={punctuality}
        />
        {visit ? (
          <TimeRow
            label={t("report.onSite")}
            value={formatters.formatDuration(visit.to - visit.from)}
          />
        ) : null}
      </View>
      {evidence.length > 0 ? (
        <View style={styles.evidence}>
          {evidence.map((pill) => (
            <Pill key={pill.icon} {...pill} />
          ))}
        </View>
      ) : null}
    </Card>
  );
}

// Each task's history arrives in a snapshot of its own, which rebuilds every `taskReport`.
export default memo(TaskReportCard, isEqual);

function describeVisit(
  { visit, lacksHistory },
  t,
  { formatTime, formatTimeRange },
) {
  if (!visit) {
    return t(lacksHistory ? "report.notLoaded" : "report.notStarted");
  }
  return visit.isOngoing
    ? t("report.since", { time: formatTime(visit.from) })
    : formatTimeRange(visit.from, visit.to);
}

function describePunctuality(delayMs, t, { formatDuration }) {
  const duration = formatDuration(Math.abs(delayMs));
  if (delayMs > MAX_ON_TIME_DELAY_MS) {
    return { text: t("report.startedLate", { duration }), color: "danger" };
  }
  return delayMs < -MAX_ON_TIME_DELAY_MS
    ? { text: t("report.startedEarly", { duration }), color: "secondary" }
    : { text: t("report.startedOnTime"), color: "success" };
}

function TimeRow({ label, value, note }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  return (
    <View style={!isLargeText && styles.timeRow}>
      <Text variant="secondary" style={styles.timeLabel}>
        {label}
      </Text>
      <View style={styles.timeValue}>
        <Text variant="secondary" color="text" weight="semiBold">
          {value}
        </Text>
        {note ? (
          <Text variant="caption" color={note.color}>
            {note.text}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  stacked: { alignItems: "flex-start", gap: spacing.xs },
  title: { flex: 1, minWidth: "50%" },
  times: { gap: 2 },
  timeRow: { flexDirection: "row", gap: spacing.sm },
  timeLabel: { minWidth: 64 },
  timeValue: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
  evidence: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 6,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
