import DatePickerDialog from "~/components/DatePickerDialog";
import DayStepper from "~/components/DayStepper";

/** The date picker of a `useSelectedDay` result, and the stepper on a day other than today. */
export default function DayControls({ selection }) {
  const { day, todayKey, isToday, isPicking, selectDay, closePicker } =
    selection;

  return (
    <>
      {isToday ? null : (
        <DayStepper day={day} todayKey={todayKey} onChange={selectDay} />
      )}
      <DatePickerDialog
        isOpen={isPicking}
        value={day}
        onConfirm={selectDay}
        onClose={closePicker}
      />
    </>
  );
}
