import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import usePickerLocale from "~/components/usePickerLocale";
import { getDayRange, toDateKey } from "~/lib/time";
import { createStyles } from "~/theme";

const SUNDAY = 1;
// Calendar's day cells have a fixed size, so a window narrower than MIN_WINDOW_WIDTH scales it down.
const CALENDAR_WIDTH = 336;
const MIN_WINDOW_WIDTH = 384;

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
  const scale = Math.min(1, useWindowDimensions().width / MIN_WINDOW_WIDTH);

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
      <View style={[styles.calendar, { transform: [{ scale }] }]}>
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
    width: CALENDAR_WIDTH,
    height: 420,
    alignSelf: "center",

    marginTop: -spacing.sm,
    marginBottom: -spacing.xl,
  },
}));
