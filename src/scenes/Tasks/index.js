import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";

import DatePickerDialog from "~/components/DatePickerDialog";
import GanttStrip from "~/components/GanttStrip";
import Screen from "~/components/Screen";
import WeekStrip from "~/components/WeekStrip";
import useAdapters from "~/hooks/useAdapters";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useNow from "~/hooks/useNow";
import useOverdueTasks from "~/hooks/useOverdueTasks";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import useTodayKey from "~/hooks/useTodayKey";
import { useFormatters } from "~/lib/format";
import { countTasks, findCurrentTask } from "~/lib/tasks/dayRules";

import BottomBar from "./BottomBar";
import EmptyDay from "./EmptyDay";
import TaskList from "./TaskList";
import useDaysWithTasks from "./useDaysWithTasks";

export default function Tasks() {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { haptics } = useAdapters();
  const nowMs = useNow();
  const todayKey = useTodayKey();
  // Null follows today across midnight.
  const [chosenDay, setChosenDay] = useState(null);
  const [statusFilter, setStatusFilter] = useState(null);
  const [selection, setSelection] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = chosenDay ?? todayKey;
  const isToday = day === todayKey;

  const dayState = useTasksOfDay({ day });
  const { tasks } = dayState;
  const { tasks: overdueTasks } = useOverdueTasks({ isEnabled: isToday });
  const daysWithTasks = useDaysWithTasks(day);

  // On return from a task, the highlight goes back to the current one.
  useFocusEffect(useCallback(() => () => setSelection(null), []));

  function changeDay(dateKey) {
    haptics.playFeedback("selection");
    setChosenDay(dateKey === todayKey ? null : dateKey);
    setStatusFilter(null);
    setSelection(null);
  }

  function selectTask(task) {
    if (task.status !== statusFilter) {
      setStatusFilter(null);
    }
    setSelection({ taskId: task.id });
  }

  const isCountUnknown =
    dayState.isLoading ||
    dayState.isUnavailable ||
    (dayState.hasError && tasks.length === 0);
  useHeaderOptions({
    title: isCountUnknown
      ? t("tasks.title")
      : t("tasks.counter", { count: countTasks(tasks).totalCount }),
    subtitle: isToday ? null : formatFullDate(day),
    actions: [
      !isToday && {
        icon: "restore",
        label: t("common.backToToday"),
        onPress: () => changeDay(todayKey),
        testID: "back-to-today",
      },
      {
        icon: "calendar-month-outline",
        label: t("common.chooseDate"),
        onPress: () => setIsPickerOpen(true),
        testID: "choose-date",
      },
    ],
  });

  return (
    <Screen footer={<BottomBar />} testID="tasks-screen">
      <WeekStrip
        value={day}
        todayKey={todayKey}
        markedDateKeys={daysWithTasks}
        onChange={changeDay}
      />
      <GanttStrip
        dateKey={day}
        tasks={tasks}
        nowMs={nowMs}
        selectedTaskId={selection?.taskId}
        onPressTask={selectTask}
      />
      <TaskList
        key={day}
        day={day}
        tasks={tasks}
        overdueTasks={overdueTasks}
        statusFilter={tasks.length > 0 ? statusFilter : null}
        onChangeFilter={setStatusFilter}
        selection={selection}
        highlightedTaskId={
          selection?.taskId ?? (isToday ? findCurrentTask(tasks)?.id : null)
        }
        nowMs={nowMs}
        renderEmptyDay={({ isCompact }) => (
          <EmptyDay
            dayState={dayState}
            statusFilter={statusFilter}
            isCompact={isCompact}
            onClearFilter={() => setStatusFilter(null)}
            onBackToToday={isToday ? null : () => changeDay(todayKey)}
          />
        )}
      />
      <DatePickerDialog
        isOpen={isPickerOpen}
        value={day}
        onConfirm={changeDay}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
