import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import DatePickerDialog from "~/components/DatePickerDialog";
import DayStepper from "~/components/DayStepper";
import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import TopTabs from "~/components/TopTabs";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useSelectedDay from "~/hooks/useSelectedDay";
import useUserStore from "~/hooks/useUserStore";
import { useFormatters } from "~/lib/format";

import { EmployeeContext } from "./EmployeeContext";
import Profile from "./Profile";
import ReportTab from "./ReportTab";
import TasksTab from "./TasksTab";
import TracksTab from "./TracksTab";

const TABS = [
  { name: "EmployeeTasks", key: "tasks", component: TasksTab },
  { name: "EmployeeReport", key: "report", component: ReportTab },
  { name: "EmployeeTracks", key: "tracks", component: TracksTab },
];

export default function Employee({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { userId } = route.params;
  const name = useUserStore(
    "dispatch",
    ({ members }) => members.find(({ id }) => id === userId)?.name,
  );
  const { day, todayKey, isToday, selectDay } = useSelectedDay();
  const [isPickingDay, setIsPickingDay] = useState(false);
  const page = useMemo(
    () => ({ userId, day, isToday }),
    [userId, day, isToday],
  );

  useHeaderOptions({
    title: name ?? t("board.employee.title"),
    subtitle: isToday ? t("common.today") : formatDate(day),
    actions: [
      name && {
        icon: "calendar-month-outline",
        label: t("common.chooseDate"),
        onPress: () => setIsPickingDay(true),
        testID: "choose-day",
      },
    ],
  });

  if (!name) {
    return (
      <Screen>
        <EmptyState
          icon="account-question-outline"
          tone="neutral"
          title={t("board.employee.notFound")}
        />
      </Screen>
    );
  }

  return (
    <Screen testID="employee-screen">
      <Profile userId={userId} />
      {isToday ? null : (
        <DayStepper day={day} todayKey={todayKey} onChange={selectDay} />
      )}
      <EmployeeContext value={page}>
        <TopTabs
          tabs={TABS.map(({ key, ...tab }) => ({
            ...tab,
            title: t(`board.employee.tabs.${key}`),
            testID: `employee-tab-${key}`,
          }))}
        />
      </EmployeeContext>
      <DatePickerDialog
        isOpen={isPickingDay}
        value={day}
        onConfirm={selectDay}
        onClose={() => setIsPickingDay(false)}
      />
    </Screen>
  );
}
