import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { toDateKey } from "~/lib/time";
import { createStyles } from "~/theme";

const MAX_FONT_SCALE = 1.3;
const WIDTH_24_HOUR = 42;
const WIDTH_12_HOUR = 64;

/** A time that is not on `day` gets its weekday below it. */
export default function TimeColumn({ task, day }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime, formatWeekday, locale } = useFormatters();
  const minWidth = locale.uses24hourClock ? WIDTH_24_HOUR : WIDTH_12_HOUR;

  function formatBound(timeMs) {
    const isOnOtherDay = day && toDateKey(timeMs) !== day;
    return isOnOtherDay
      ? `${formatTime(timeMs)}\n${formatWeekday(timeMs)}`
      : formatTime(timeMs);
  }

  return (
    <View style={[styles.column, { minWidth }]}>
      {task.plannedStart ? (
        <Text
          variant="secondary"
          color="text"
          weight="bold"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatBound(task.plannedStart)}
        </Text>
      ) : (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(task.plannedEnd ? "tasks.card.until" : "tasks.card.anyTime")}
        </Text>
      )}
      {task.plannedEnd ? (
        <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatBound(task.plannedEnd)}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(() => ({ column: { paddingTop: 1 } }));
