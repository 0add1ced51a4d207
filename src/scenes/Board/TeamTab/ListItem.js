import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import SectionTitle from "~/components/SectionTitle";
import AttentionRow from "~/containers/AttentionRow";
import TaskCard from "~/containers/TaskCard";
import { countTasks, findCurrentTask } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

import EmptyTeam from "../EmptyTeam";
import MemberCard from "./MemberCard";
import Totals from "./Totals";
import UnassignedRow from "./UnassignedRow";

/** Renders one item of buildListItems. */
export default function ListItem({
  item,
  day,
  isToday,
  nowMs,
  attentionCount,
  handlers,
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  switch (item.type) {
    case "totals":
      return <Totals attentionCount={attentionCount} style={styles.card} />;
    case "title":
      return (
        <SectionTitle
          title={t(`board.sections.${item.section}`, { count: item.count })}
          action={
            item.section === "attention" && item.isCollapsible
              ? {
                  label: t("board.attention.reviewAll"),
                  onPress: handlers.reviewAllItems,
                  testID: "review-all",
                }
              : undefined
          }
          style={styles.title}
        />
      );
    case "attention":
      return (
        <AttentionRow
          item={item.value}
          nowMs={nowMs}
          onPress={handlers.openAttentionItem}
        />
      );
    case "unassigned":
      return (
        <UnassignedRow
          task={item.value}
          onPress={handlers.openTask}
          onAssign={handlers.assignTask}
        />
      );
    case "toggle":
      return (
        <Button
          variant="text"
          label={t(item.isExpanded ? "board.showFewer" : "board.showAll", {
            count: item.count,
          })}
          onPress={() => handlers.toggleSection(item.section)}
          style={styles.toggle}
          testID={`toggle-${item.section}`}
        />
      );
    case "member": {
      const { doneCount, totalCount } = countTasks(item.tasks);
      return (
        <MemberCard
          userId={item.userId}
          isToday={isToday}
          currentTask={findCurrentTask(item.tasks)}
          doneCount={doneCount}
          taskCount={totalCount}
          nowMs={nowMs}
          onPress={handlers.openEmployee}
          style={styles.memberCard}
        />
      );
    }
    case "task":
      return (
        <TaskCard
          task={item.task}
          day={day}
          nowMs={nowMs}
          caption={item.assigneeName ?? t("board.unassigned")}
          onPress={handlers.openTask}
          style={styles.card}
        />
      );
    default:
      return <EmptyTeam />;
  }
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { marginBottom: spacing.sm },
  memberCard: { gap: spacing.xs, marginBottom: spacing.sm, paddingTop: 10 },
  title: { marginVertical: spacing.sm },
  toggle: { marginBottom: -spacing.sm },
}));
