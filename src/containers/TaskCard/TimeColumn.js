import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { toDateKey } from "~/lib/time";
import { createThemedStyles } from "~/theme";

const WIDTH_24_HOUR = 42;
const WIDTH_12_HOUR = 64;

/** A time that is not on `day` gets its weekday. `isRow` sets the times side by side. */
export default function TimeColumn({ task, day, isRow = false }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatTime, formatWeekday, locale } = useFormatters();
  const minWidth = locale.uses24hourClock ? WIDTH_24_HOUR : WIDTH_12_HOUR;
  const separator = isRow ? " " : "\n";

  function formatBound(timeMs) {
    const isOnOtherDay = day && toDateKey(timeMs) !== day;
    return isOnOtherDay
      ? [formatTime(timeMs), formatWeekday(timeMs)].join(separator)
      : formatTime(timeMs);
  }

  return (
    <View style={isRow ? styles.row : [styles.column, { minWidth }]}>
      {task.plannedStart ? (
        <Text variant="secondary" color="text" weight="bold">
          {formatBound(task.plannedStart)}
        </Text>
      ) : (
        <Text variant="caption">
          {t(task.plannedEnd ? "tasks.card.until" : "tasks.card.anyTime", {
            separator,
          })}
        </Text>
      )}
      {isRow && task.plannedStart && task.plannedEnd ? (
        <Text variant="caption">–</Text>
      ) : null}
      {task.plannedEnd ? (
        <Text variant="caption">{formatBound(task.plannedEnd)}</Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  column: { paddingTop: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
  },
}));
