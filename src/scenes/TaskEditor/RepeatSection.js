import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Chip from "~/components/Chip";
import Field from "~/components/Field";
import SwitchRow from "~/components/SwitchRow";
import {
  createDefaultRepeat,
  findRepeatError,
  listRepeatDays,
} from "~/lib/dispatch/repeat";
import { useFormatters } from "~/lib/format";
import { getIsoWeekday, getWeekDateKeys } from "~/lib/time";
import { createThemedStyles, useIsLargeText } from "~/theme";

import DateField from "./DateField";
import useFieldErrorMessage from "./useFieldErrorMessage";

const MIN_WIDTH_FOR_ONE_LINE = 390;
// Extends a 44 by 36 point chip to a 48-point target.
const WEEKDAY_HIT_SLOP = { top: 6, bottom: 6, left: 2, right: 2 };

function RepeatFields({ firstDay, repeat, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate, formatWeekday, locale } = useFormatters();
  const getMessage = useFieldErrorMessage();
  const { width } = useWindowDimensions();
  const hasTwoLines = useIsLargeText() || width < MIN_WIDTH_FOR_ONE_LINE;
  const reason = findRepeatError(firstDay, repeat);
  const isWeekdayError = reason === "weekdayRequired";
  const days = listRepeatDays(firstDay, repeat);

  function toggleWeekday(weekday) {
    const weekdays = repeat.weekdays.includes(weekday)
      ? repeat.weekdays.filter((other) => other !== weekday)
      : [...repeat.weekdays, weekday];
    onChange({ ...repeat, weekdays });
  }

  return (
    <>
      <Field
        label={t("editor.repeat.weekdays")}
        error={isWeekdayError ? getMessage(reason) : undefined}
      >
        <View style={styles.weekdays}>
          {getWeekDateKeys(firstDay, locale.firstWeekday).map((day) => (
            <Chip
              key={day}
              role="checkbox"
              hitSlop={WEEKDAY_HIT_SLOP}
              label={formatWeekday(day)}
              isSelected={repeat.weekdays.includes(getIsoWeekday(day))}
              onPress={() => toggleWeekday(getIsoWeekday(day))}
              style={[styles.weekday, hasTwoLines && styles.wideWeekday]}
              testID={`repeat-weekday-${getIsoWeekday(day)}`}
            />
          ))}
        </View>
      </Field>
      <DateField
        label={t("editor.repeat.until")}
        value={repeat.untilDay}
        minDate={firstDay}
        error={isWeekdayError ? undefined : getMessage(reason)}
        helperText={
          reason
            ? undefined
            : t("editor.repeat.summary", {
                count: days.length,
                first: formatDate(days[0]),
                last: formatDate(days.at(-1)),
              })
        }
        onChange={(untilDay) => onChange({ ...repeat, untilDay })}
        testID="repeat-until"
      />
    </>
  );
}

export default function RepeatSection({ control }) {
  const { t } = useTranslation();
  const firstDay = useWatch({ control, name: "schedule.scheduledDate" });
  const { value: repeat, onChange } = useController({
    control,
    name: "repeat",
  }).field;

  return (
    <>
      <SwitchRow
        title={t("editor.repeat.label")}
        value={Boolean(repeat)}
        onValueChange={(isOn) =>
          onChange(isOn ? createDefaultRepeat(firstDay) : null)
        }
        testID="task-repeat"
      />
      {repeat ? (
        <RepeatFields firstDay={firstDay} repeat={repeat} onChange={onChange} />
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  weekdays: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 3,
    rowGap: spacing.md,
  },
  weekday: { minWidth: 44, paddingHorizontal: spacing.xs },
  wideWeekday: { minWidth: "24%" },
}));
