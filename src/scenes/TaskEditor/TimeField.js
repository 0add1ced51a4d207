import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import SelectField from "~/components/SelectField";
import TimePickerDialog from "~/components/TimePickerDialog";
import { useFormatters } from "~/lib/format";
import { toTimeKey } from "~/lib/time";
import { useIsLargeText } from "~/theme";

import TimeSlotSheet from "./TimeSlotSheet";

/** `value` is an instant or null, and `onChange` receives "HH:mm". */
export default function TimeField({
  value,
  minTimeKey,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { formatTime } = useFormatters();
  // null, "slots" or "clock".
  const [pickerName, setPickerName] = useState(null);
  const pickerProps = {
    title: fieldProps.label,
    value: value && toTimeKey(value),
    onConfirm: onChange,
    onClose: () => setPickerName(null),
  };

  return (
    <>
      <SelectField
        value={value && formatTime(value)}
        placeholder={t("editor.schedule.noTime")}
        onPress={() => setPickerName("slots")}
        style={isLargeText ? styles.wideField : styles.field}
        {...fieldProps}
      />
      {pickerName === "slots" ? (
        <TimeSlotSheet
          minTimeKey={minTimeKey}
          onChooseOther={() => setPickerName("clock")}
          {...pickerProps}
        />
      ) : null}
      <TimePickerDialog isOpen={pickerName === "clock"} {...pickerProps} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 110 },
  wideField: { width: "100%" },
});
