import { useState } from "react";

import DatePickerDialog from "~/components/DatePickerDialog";
import SelectField from "~/components/SelectField";
import useTodayKey from "~/hooks/useTodayKey";
import { useFormatters } from "~/lib/format";
import { getDayRange } from "~/lib/time";

export default function DateField({ value, minDate, onChange, ...fieldProps }) {
  const { formatDay } = useFormatters();
  const todayKey = useTodayKey();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        icon="calendar-month-outline"
        value={formatDay(value, getDayRange(todayKey).startMs)}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <DatePickerDialog
        isOpen={isOpen}
        title={fieldProps.label}
        value={value}
        minDate={minDate}
        onConfirm={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
