import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SkeletonList from "~/components/SkeletonList";
import StatRow from "~/components/StatRow";
import useErrorMessage from "~/hooks/useErrorMessage";
import useIsOffline from "~/hooks/useIsOffline";
import { sumWorkdays } from "~/lib/export/buildTimesheet";
import { useFormatters } from "~/lib/format";
import { countTasks } from "~/lib/tasks/dayRules";
import { MINUTE_MS } from "~/lib/time";
import { createStyles } from "~/theme";

function listTaskStats(tasks, t, { formatNumber }) {
  const { totalCount, doneCount } = countTasks(tasks);
  return [
    { label: t("export.taskCount"), value: formatNumber(totalCount) },
    { label: t("export.done"), value: formatNumber(doneCount) },
    {
      label: t("export.cancelled"),
      value: formatNumber(tasks.length - totalCount),
    },
  ];
}

function listTimesheetStats(workdays, t, { formatDistanceKm, formatDuration }) {
  const { personCount, onDutyMinutes, distanceM } = sumWorkdays(workdays);
  return [
    { label: t("export.people"), value: personCount },
    {
      label: t("report.onDuty"),
      value: formatDuration(onDutyMinutes * MINUTE_MS),
    },
    { label: t("report.distance"), value: formatDistanceKm(distanceM) },
  ];
}

export default function Summary({ kind, records, error, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (!records && isOffline) {
    return (
      <EmptyState
        isCompact
        icon="cloud-off-outline"
        tone="neutral"
        title={t("export.offline")}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        isCompact
        title={t("export.errorTitle")}
        message={getErrorMessage(error)}
        onRetry={onRetry}
      />
    );
  }
  if (!records) {
    return <SkeletonList rowCount={1} style={styles.skeleton} />;
  }
  if (records.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="calendar-blank-outline"
        title={t(`export.empty.${kind}`)}
        message={t("export.emptyMessage")}
      />
    );
  }
  const listStats = kind === "tasks" ? listTaskStats : listTimesheetStats;
  return (
    <Card title={t("export.summary")} testID="export-summary">
      <StatRow stats={listStats(records, t, formatters)} />
    </Card>
  );
}

const useStyles = createStyles(() => ({ skeleton: { padding: 0 } }));
