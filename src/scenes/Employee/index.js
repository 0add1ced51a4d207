import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import Screen from "~/components/Screen";
import TopTabs from "~/components/TopTabs";
import DayControls from "~/containers/DayControls";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useSelectedDay from "~/hooks/useSelectedDay";
import useUserStore from "~/hooks/useUserStore";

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
  const { userId } = route.params;
  const name = useUserStore(
    "dispatch",
    ({ members }) => members.find(({ id }) => id === userId)?.name,
  );
  const selection = useSelectedDay();
  const { day, isToday } = selection;
  const page = useMemo(
    () => ({ userId, day, isToday }),
    [userId, day, isToday],
  );

  useHeaderOptions({
    title: name ?? t("board.employee.title"),
    subtitle: selection.label,
    actions: [name && selection.headerAction],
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
      <DayControls selection={selection} />
      <EmployeeContext value={page}>
        <TopTabs
          tabs={TABS.map(({ key, ...tab }) => ({
            ...tab,
            title: t(`board.employee.tabs.${key}`),
            testID: `employee-tab-${key}`,
          }))}
        />
      </EmployeeContext>
    </Screen>
  );
}
