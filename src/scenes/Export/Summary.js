import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import SkeletonList from "~/components/SkeletonList";
import StatRow from "~/components/StatRow";
import { sumWorkdays } from "~/lib/export/buildTimesheet";
import { useFormatters } from "~/lib/format";
import { countTasks } from "~/lib/tasks/dayRules";
import { MINUTE_MS } from "~/lib/time";
import { createThemedStyles } from "~/theme";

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

export default function Summary({ kind, records }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();

  if (!records) {
    return <SkeletonList rowCount={1} style={styles.skeleton} />;
  }
  const listStats = kind === "tasks" ? listTaskStats : listTimesheetStats;
  return (
    <Card title={t("export.summary")} testID="export-summary">
      <StatRow stats={listStats(records, t, formatters)} />
    </Card>
  );
}

const useStyles = createThemedStyles(() => ({ skeleton: { padding: 0 } }));
