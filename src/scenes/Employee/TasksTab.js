import { isAssignable } from "@crewline/functions/domain/tasks/assignees";
import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import EmptyState from "~/components/EmptyState";
import Fab from "~/components/Fab";
import SectionTitle from "~/components/SectionTitle";
import TaskProgress from "~/components/TaskProgress";
import DayState from "~/containers/DayState";
import TaskCard from "~/containers/TaskCard";
import useNow from "~/hooks/useNow";
import useOverdueTasks from "~/hooks/useOverdueTasks";
import useRefreshControl from "~/hooks/useRefreshControl";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";
import skipMissingItems from "~/lib/skipMissingItems";
import { countTasks } from "~/lib/tasks/dayRules";
import { createThemedStyles } from "~/theme";

import { useEmployeePage } from "./EmployeeContext";

export default function TasksTab({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();
  const nowMs = useNow();
  const refreshControl = useRefreshControl();
  const { userId, day, isToday } = useEmployeePage();
  const canAddTask = useUserStore("dispatch", ({ members }) =>
    members.some((member) => member.id === userId && isAssignable(member)),
  );
  const dayState = useTasksOfDay({ day, assigneeId: userId });
  const overdue = useOverdueTasks({ assigneeId: userId, isEnabled: isToday });
  const { doneCount, totalCount } = countTasks(dayState.tasks);

  const items = [
    ...dayState.tasks.map((task, index) => ({ task, number: index + 1 })),
    ...overdue.tasks.map((task, index) => ({
      task,
      caption: formatDay(task.scheduledDate, nowMs),
      isFirstOverdue: index === 0,
    })),
  ];

  function renderItem({ item: { task, number, caption, isFirstOverdue } }) {
    return (
      <View style={styles.item}>
        {isFirstOverdue ? (
          <SectionTitle tone="danger" title={t("board.employee.overdue")} />
        ) : null}
        <TaskCard
          task={task}
          number={number}
          day={number ? day : task.scheduledDate}
          nowMs={nowMs}
          caption={caption}
          onPress={() =>
            navigation.navigate(
              "TaskDetail",
              { taskId: task.id },
              { pop: true },
            )
          }
        />
      </View>
    );
  }

  const header =
    dayState.tasks.length > 0 ? (
      <TaskProgress doneCount={doneCount} taskCount={totalCount} />
    ) : (
      <EmptyState
        isCompact={items.length > 0}
        icon="calendar-check-outline"
        title={t("board.employee.noTasks")}
        message={canAddTask ? t("board.employee.noTasksHint") : undefined}
      />
    );

  return (
    <View style={styles.tab}>
      <DayState dayState={dayState}>
        <FlashList
          key={day}
          data={items}
          renderItem={skipMissingItems(renderItem)}
          keyExtractor={({ task }) => task.id}
          ListHeaderComponent={header}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          testID="employee-tasks"
        />
      </DayState>
      {canAddTask ? (
        <Fab
          label={t("board.newTask")}
          onPress={() =>
            navigation.navigate("TaskEditor", { assigneeId: userId, day })
          }
          testID="new-task"
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  tab: { flex: 1 },
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: sizes.fabClearance,
  },
  item: { gap: spacing.sm, paddingTop: 10 },
}));
