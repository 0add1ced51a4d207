import { useState } from "react";
import { useTranslation } from "react-i18next";

import DatePickerDialog from "~/components/DatePickerDialog";
import Screen from "~/components/Screen";
import WeekStrip from "~/components/WeekStrip";
import DayReportContent from "~/containers/DayReport";
import useCurrentUser from "~/hooks/useCurrentUser";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useMember from "~/hooks/useMember";
import useRefreshControl from "~/hooks/useRefreshControl";
import useSelectedDay from "~/hooks/useSelectedDay";
import { useFormatters } from "~/lib/format";

export default function DayReport({ route }) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { day, todayKey, selectDay } = useSelectedDay();
  const currentUser = useCurrentUser();
  const member = useMember(route.params?.userId);
  const refreshControl = useRefreshControl();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  useHeaderOptions({
    title: member?.name ?? t("report.title"),
    subtitle: formatFullDate(day),
    actions: [
      {
        icon: "calendar-month-outline",
        label: t("common.chooseDate"),
        onPress: () => setIsPickerOpen(true),
      },
    ],
  });

  return (
    <Screen
      isScrollable
      refreshControl={refreshControl}
      header={
        <WeekStrip value={day} onChange={selectDay} todayKey={todayKey} />
      }
    >
      <DayReportContent
        userId={route.params?.userId ?? currentUser.id}
        day={day}
      />
      <DatePickerDialog
        isOpen={isPickerOpen}
        value={day}
        onConfirm={selectDay}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  );
}
