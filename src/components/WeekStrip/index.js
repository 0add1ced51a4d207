import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useFormatters } from "~/lib/format";
import { addDays, getWeekDateKeys } from "~/lib/time";
import { createThemedStyles } from "~/theme";

import DayButton from "./DayButton";

const SWIPE_DISTANCE = 24;
const DAY_OFFSETS = { previousWeek: -7, nextWeek: 7 };

/** Shows the week of `value`. A horizontal swipe, or a screen reader action on a day, changes the week. */
export default function WeekStrip({
  value,
  onChange,
  todayKey,
  markedDateKeys = [],
  style,
  testID = "week-strip",
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale } = useFormatters();
  const changeWeek = (actionName) =>
    onChange(addDays(value, DAY_OFFSETS[actionName]));
  const accessibilityActions = Object.keys(DAY_OFFSETS).map((name) => ({
    name,
    label: t(`common.${name}`),
  }));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) =>
      changeWeek(translationX < 0 ? "nextWeek" : "previousWeek"),
    );

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} style={[styles.strip, style]} testID={testID}>
        {getWeekDateKeys(value, locale.firstWeekday).map((dateKey) => (
          <DayButton
            key={dateKey}
            dateKey={dateKey}
            isSelected={dateKey === value}
            isToday={dateKey === todayKey}
            isMarked={markedDateKeys.includes(dateKey)}
            onPress={() => onChange(dateKey)}
            accessibilityActions={accessibilityActions}
            onAccessibilityAction={({ nativeEvent }) =>
              changeWeek(nativeEvent.actionName)
            }
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  strip: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
