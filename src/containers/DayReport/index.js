import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Banner from "~/components/Banner";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import ErrorState from "~/components/ErrorState";
import SectionTitle from "~/components/SectionTitle";
import SkeletonList from "~/components/SkeletonList";
import StatRow from "~/components/StatRow";
import StatusTimeBar from "~/components/StatusTimeBar";
import useIsOffline from "~/hooks/useIsOffline";
import useUserScope from "~/hooks/useUserScope";
import { useFormatters } from "~/lib/format";
import { isWorkdayEmpty } from "~/lib/report/summarizeWorkday";
import { createThemedStyles } from "~/theme";

import StopsCard from "./StopsCard";
import TaskReportCard from "./TaskReportCard";
import useDayReport from "./useDayReport";

/** One person's day. It has no scrolling or margin of its own. */
export default function DayReport({ userId, day }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDistanceKm, formatDuration } = useFormatters();
  const { refreshData } = useUserScope();
  const isOffline = useIsOffline();
  const { report, isConfirmed, hasError } = useDayReport(userId, day);
  const { statuses, stops, taskReports, doneCount, totalCount } = report;

  if (hasError) {
    return <ErrorState title={t("report.errorTitle")} onRetry={refreshData} />;
  }
  const isEmpty = isWorkdayEmpty(report) && taskReports.length === 0;
  if (!isConfirmed && !isOffline && isEmpty) {
    return <SkeletonList rowCount={3} style={styles.skeleton} />;
  }
  if (isEmpty) {
    return isConfirmed ? (
      <EmptyState
        icon="chart-box-outline"
        title={t("report.emptyTitle")}
        message={t("report.emptyMessage")}
      />
    ) : (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("report.offlineTitle")}
        message={t("report.offlineMessage")}
      />
    );
  }

  // Before the server has answered, 0 means "not loaded".
  const formatTotal = (total, format) =>
    total > 0 || isConfirmed ? format(total) : t("report.unknownTotal");

  return (
    <View style={styles.report} testID="day-report">
      {isOffline && !isConfirmed ? (
        <Banner isRounded message={t("report.incomplete")} />
      ) : null}
      <Card>
        <StatRow
          stats={[
            {
              label: t("report.onDuty"),
              value: formatTotal(statuses.durationMs, formatDuration),
            },
            {
              label: t("report.distance"),
              value: formatTotal(report.distanceM, formatDistanceKm),
            },
            {
              label: t("report.tasksDone"),
              value: t("report.doneOfTotal", { doneCount, totalCount }),
            },
          ]}
        />
      </Card>
      {statuses.totals.length > 0 ? (
        <Card title={t("report.timePerStatus")}>
          <StatusTimeBar summary={statuses} />
        </Card>
      ) : null}
      {taskReports.length > 0 ? (
        <SectionTitle title={t("report.tasks")} />
      ) : null}
      {taskReports.map((taskReport) => (
        <TaskReportCard
          key={taskReport.task.id}
          taskReport={taskReport}
          day={day}
        />
      ))}
      {stops.length > 0 ? (
        <StopsCard
          stops={stops}
          onPressStop={({ trackId }) =>
            navigation.navigate("TrackMap", { trackId }, { pop: true })
          }
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  report: { gap: spacing.md },
  skeleton: { padding: 0 },
}));
