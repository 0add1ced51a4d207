import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";

import SectionTitle from "~/components/SectionTitle";
import TaskCard from "~/containers/TaskCard";
import useRefreshControl from "~/hooks/useRefreshControl";
import { useFormatters } from "~/lib/format";
import skipMissingItems from "~/lib/skipMissingItems";
import getDistanceToTaskM from "~/lib/tasks/getDistanceToTaskM";
import { createThemedStyles, useTheme } from "~/theme";

import buildRows from "./buildRows";
import StatusFilter from "./StatusFilter";
import usePosition from "~/hooks/usePosition";

// FlashList would otherwise hide a section that arrives above the first row.
const KEEP_SCROLL_OFFSET = { disabled: true };

/** Scrolls to `selection.taskId` each time `selection` is a new object. */
export default function TaskList({
  day,
  tasks,
  overdueTasks,
  statusFilter,
  onChangeFilter,
  selection,
  highlightedTaskId,
  nowMs,
  renderEmptyDay,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { formatDay } = useFormatters();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl();
  const position = usePosition();
  const listRef = useRef(null);
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const rows = buildRows({
    tasks,
    overdueTasks,
    statusFilter,
    isOverdueExpanded,
  });

  const openTask = useCallback(
    (task) => navigation.navigate("TaskDetail", { taskId: task.id }),
    [navigation],
  );

  const scrollToTask = useEffectEvent((taskId) => {
    const index = rows.findIndex(({ key }) => key === taskId);
    if (index >= 0) {
      listRef.current.scrollToIndex({
        index,
        animated: true,
        viewOffset: -spacing.sm,
      });
    }
  });
  useEffect(() => {
    scrollToTask(selection?.taskId);
  }, [selection]);

  function renderRow({ item: { type, task, number, count, canExpand } }) {
    if (type === "empty") {
      return renderEmptyDay({ isCompact: true });
    }
    if (type === "todayTitle") {
      return <SectionTitle title={t("common.today")} style={styles.title} />;
    }
    if (type === "overdueTitle") {
      return (
        <SectionTitle
          title={t("tasks.overdue", { count })}
          tone="danger"
          style={[styles.title, tasks.length === 0 && styles.firstTitle]}
          action={
            canExpand && {
              label: t(isOverdueExpanded ? "tasks.showFewer" : "tasks.showAll"),
              onPress: () => setIsOverdueExpanded(!isOverdueExpanded),
            }
          }
        />
      );
    }
    const isOverdue = type === "overdueTask";
    return (
      <TaskCard
        task={task}
        number={number}
        day={isOverdue ? task.scheduledDate : day}
        caption={isOverdue ? formatDay(task.scheduledDate, nowMs) : null}
        nowMs={nowMs}
        distanceM={getDistanceToTaskM(task, position)}
        isHighlighted={task.id === highlightedTaskId}
        onPress={openTask}
        style={styles.card}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={skipMissingItems(renderRow)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      ListHeaderComponent={
        tasks.length > 0 ? (
          <StatusFilter
            tasks={tasks}
            value={statusFilter}
            onChange={onChangeFilter}
          />
        ) : null
      }
      contentContainerStyle={styles.content}
      ListEmptyComponent={renderEmptyDay({ isCompact: false })}
      refreshControl={refreshControl}
      testID="task-list"
    />
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1 },
  firstTitle: { paddingTop: spacing.lg },
  card: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  title: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
