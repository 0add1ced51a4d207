import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import usePickerLocale from "~/components/usePickerLocale";
import { getDayRange, toDateKey } from "~/lib/time";
import { createStyles, useTheme } from "~/theme";

const SUNDAY = 1;
// Calendar's day cells have a fixed size, so a narrow window scales it down, to 44-point cells at 320.
const CALENDAR_WIDTH = 336;
const CALENDAR_HEIGHT = 440;

function toDate(dateKey) {
  return dateKey ? new Date(getDayRange(dateKey).startMs) : undefined;
}

/** `value`, `minDate` and the argument of `onConfirm` are "YYYY-MM-DD". One tap on a day confirms it. */
export default function DatePickerDialog({
  isOpen,
  onClose,
  value,
  onConfirm,
  title,
  minDate,
  testID = "date-picker",
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const { languageTag, firstWeekday } = usePickerLocale();
  const { width } = useWindowDimensions();
  const scale = Math.min(1, (width - 2 * spacing.xs) / CALENDAR_WIDTH);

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
      hasNarrowMargins={width < CALENDAR_WIDTH + 2 * spacing.lg}
      testID={testID}
    >
      <View
        style={[
          styles.calendar,
          {
            transform: [{ scale }],
            marginVertical: (CALENDAR_HEIGHT * (scale - 1)) / 2 - spacing.md,
          },
        ]}
      >
        <Calendar
          mode="single"
          locale={languageTag}
          startWeekOnMonday={firstWeekday !== SUNDAY}
          date={toDate(value)}
          validRange={{ startDate: toDate(minDate) }}
          onChange={handleChange}
        />
      </View>
    </Dialog>
  );
}

const useStyles = createStyles(() => ({
  // Calendar fills its parent. This height fits its header and a six-week month.
  calendar: {
    width: CALENDAR_WIDTH,
    height: CALENDAR_HEIGHT,
    alignSelf: "center",
  },
}));
