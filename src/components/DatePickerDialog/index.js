import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import usePickerLocale from "~/components/usePickerLocale";
import { getDayRange, toDateKey } from "~/lib/time";
import { createStyles } from "~/theme";

const SUNDAY = 1;

function toDate(dateKey) {
  return dateKey ? new Date(getDayRange(dateKey).startMs) : undefined;
}

/** `value`, `minDate`, `maxDate` and the argument of `onConfirm` are "YYYY-MM-DD". One tap on a day confirms it. */
export default function DatePickerDialog({
  isOpen,
  onClose,
  value,
  onConfirm,
  title,
  minDate,
  maxDate,
  testID = "date-picker",
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { languageTag, firstWeekday } = usePickerLocale();

  function handleChange({ date }) {
    onClose();
    onConfirm(toDateKey(date.getTime()));
  }

  return (
    <Dialog
      isOpen={isOpen}
      onClose={onClose}
      title={title ?? t("common.chooseDate")}
      actions={
        <Button variant="text" label={t("common.cancel")} onPress={onClose} />
      }
      testID={testID}
    >
      <View style={styles.calendar}>
        <Calendar
          mode="single"
          locale={languageTag}
          startWeekOnMonday={firstWeekday !== SUNDAY}
          date={toDate(value)}
          validRange={{ startDate: toDate(minDate), endDate: toDate(maxDate) }}
          onChange={handleChange}
        />
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // Calendar fills its parent. This height fits its header and a six-week month.
  calendar: {
    height: 400,
    marginHorizontal: -spacing.xl,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xl,
  },
}));
