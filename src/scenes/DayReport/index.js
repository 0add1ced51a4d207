import DatePickerDialog from "~/components/DatePickerDialog";
import Screen from "~/components/Screen";
import WeekStrip from "~/components/WeekStrip";
import DayReportContent from "~/containers/DayReport";
import useCurrentUser from "~/hooks/useCurrentUser";
import useHeaderOptions from "~/hooks/useHeaderOptions";
import useRefreshControl from "~/hooks/useRefreshControl";
import useSelectedDay from "~/hooks/useSelectedDay";
import { useFormatters } from "~/lib/format";

/** An employee's own report. A dispatcher sees it on the Employee screen. */
export default function DayReport() {
  const { formatFullDate } = useFormatters();
  const { day, todayKey, selectDay, headerAction, isPicking, closePicker } =
    useSelectedDay();
  const { id: userId } = useCurrentUser();
  const refreshControl = useRefreshControl();

  useHeaderOptions({ subtitle: formatFullDate(day), actions: [headerAction] });

  return (
    <Screen
      isScrollable
      refreshControl={refreshControl}
      header={
        <WeekStrip value={day} onChange={selectDay} todayKey={todayKey} />
      }
    >
      <DayReportContent userId={userId} day={day} />
      <DatePickerDialog
        isOpen={isPicking}
        value={day}
        onConfirm={selectDay}
        onClose={closePicker}
      />
    </Screen>
  );
}
