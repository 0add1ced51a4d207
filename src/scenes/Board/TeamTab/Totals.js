import { useTranslation } from "react-i18next";

import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import StatRow from "~/components/StatRow";
import useCompany from "~/hooks/useCompany";
import useUserStore from "~/hooks/useUserStore";
import { isOnDuty } from "~/lib/dispatch/presence";
import { countTasks } from "~/lib/tasks/dayRules";

import { useBoard } from "../BoardContext";

export default function Totals({ attentionCount, style }) {
  const { t } = useTranslation();
  const { dayState, team, isToday } = useBoard();
  const { statusKinds } = useCompany();
  const onDutyCount = useUserStore(
    "dispatch",
    ({ users }) => users.filter((user) => isOnDuty(user, statusKinds)).length,
  );
  const { doneCount, totalCount } = countTasks(dayState.tasks);
  const scheduledRows = team.rows.filter(
    ({ tasks }) => countTasks(tasks).totalCount > 0,
  );

  if (!isToday && dayState.tasks.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="calendar-blank-outline"
        title={t("board.emptyDay.title")}
        message={t("board.emptyDay.message")}
        testID="empty-day"
      />
    );
  }

  return (
    <Card style={style}>
      <StatRow
        stats={[
          {
            value: t("board.totals.fraction", {
              doneCount,
              taskCount: totalCount,
            }),
            label: t("board.totals.done"),
            testID: "total-done",
          },
          {
            value: isToday ? onDutyCount : scheduledRows.length,
            label: t(`board.totals.${isToday ? "onDuty" : "withTasks"}`),
            testID: "total-people",
          },
          {
            value: attentionCount,
            label: t("board.totals.attention"),
            tone: attentionCount > 0 ? "danger" : undefined,
            testID: "total-attention",
          },
        ]}
      />
    </Card>
  );
}
