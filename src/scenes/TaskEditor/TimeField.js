import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import SelectField from "~/components/SelectField";
import TimePickerDialog from "~/components/TimePickerDialog";
import { useFormatters } from "~/lib/format";
import { toTimeKey } from "~/lib/time";

/** `value` is an instant or null, and `onChange` receives "HH:mm". */
export default function TimeField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        value={value && formatTime(value)}
        placeholder={t("editor.schedule.noTime")}
        onPress={() => setIsOpen(true)}
        style={styles.field}
        {...fieldProps}
      />
      <TimePickerDialog
        isOpen={isOpen}
        title={fieldProps.label}
        value={value && toTimeKey(value)}
        onConfirm={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 110 } });
