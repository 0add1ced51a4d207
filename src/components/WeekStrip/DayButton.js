import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { useFormatters } from "~/lib/format";
import { createThemedStyles } from "~/theme";

// Seven days in a 320-point window are 44 points wide. This extends each to a 48-point target.
const HIT_SLOP = { left: 2, right: 2 };

export default function DayButton({
  dateKey,
  isSelected,
  isToday,
  isMarked,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatFullDate, formatWeekday } = useFormatters();
  const unselectedColor = isToday ? "primary" : undefined;
  const color = isSelected ? "onPrimary" : unselectedColor;
  const fullDate = formatFullDate(dateKey);

  return (
    <Touchable
      accessibilityLabel={
        isToday ? `${t("common.today")}, ${fullDate}` : fullDate
      }
      accessibilityHint={isMarked ? t("common.hasTasks") : undefined}
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={styles.day}
      testID={`week-day-${dateKey}`}
      {...touchableProps}
    >
      <View
        style={[
          styles.highlight,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      />
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {formatWeekday(dateKey)}
      </Text>
      <Text weight="bold" color={color} maxFontSizeMultiplier={1.5}>
        {Number(dateKey.slice(-2))}
      </Text>
      {isMarked && !isSelected ? <View style={styles.mark} /> : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  day: {
    flex: 1,
    maxWidth: 60,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
    borderRadius: radii.field,
  },
  highlight: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 3,
    right: 3,
    borderRadius: radii.field,
  },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  mark: {
    position: "absolute",
    bottom: 3,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
