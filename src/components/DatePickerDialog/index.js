import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { Calendar } from "react-native-paper-dates";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import usePickerLocale from "~/components/usePickerLocale";
import { getDayRange, toDateKey } from "~/lib/time";
import { useTheme } from "~/theme";

const SUNDAY = 1;
const DAY_BUTTON_SIZE = 46;
// Calendar's day buttons have a fixed size. This makes them 48-point targets.
const CALENDAR_SCALE = 48 / DAY_BUTTON_SIZE;
const MAX_CALENDAR_WIDTH = 344;
// Calendar fills its parent. This height fits its header and a six-week month.
const CALENDAR_HEIGHT = 440;

/**
 * Calendar sets its days in `bodySmall`, and dims its month's name below the minimum
 * contrast. The line height of `titleSmall` sets the height of the month's button.
 */
function createCalendarTheme(theme) {
  return {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.text },
    fonts: {
      ...theme.fonts,
      bodySmall: theme.fonts.bodyMedium,
      titleSmall: { ...theme.fonts.titleSmall, lineHeight: DAY_BUTTON_SIZE },
    },
  };
}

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
  const theme = useTheme();
  const { languageTag, firstWeekday } = usePickerLocale();
  const { width } = useWindowDimensions();
  const dialogWidth = Math.min(width, MAX_CALENDAR_WIDTH);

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
      minWidth={dialogWidth}
      testID={testID}
    >
      <View
        style={[
          styles.calendar,
          { width: (dialogWidth - theme.spacing.sm) / CALENDAR_SCALE },
        ]}
      >
        <ThemeProvider theme={createCalendarTheme(theme)}>
          <Calendar
            mode="single"
            locale={languageTag}
            startWeekOnMonday={firstWeekday !== SUNDAY}
            date={toDate(value)}
            validRange={{ startDate: toDate(minDate) }}
            onChange={handleChange}
          />
        </ThemeProvider>
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: {
    height: CALENDAR_HEIGHT,
    alignSelf: "center",
    marginVertical: -12,
    transform: [{ scale: CALENDAR_SCALE }],
  },
});
