import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import IconButton from "~/components/IconButton";
import Text from "~/components/Text";
import { useFormatters } from "~/lib/format";
import { addDays, getDayRange } from "~/lib/time";
import { createThemedStyles } from "~/theme";

/** Names a day other than today, with steps to its neighbours and back to today. */
export default function DayStepper({ day, todayKey, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDay } = useFormatters();

  return (
    <View style={styles.bar} testID="day-stepper">
      <IconButton
        icon="chevron-left"
        color="primary"
        accessibilityLabel={t("board.previousDay")}
        onPress={() => onChange(addDays(day, -1))}
        testID="previous-day"
      />
      <Text
        variant="bodyStrong"
        align="center"
        numberOfLines={1}
        style={styles.day}
      >
        {formatDay(day, getDayRange(todayKey).startMs)}
      </Text>
      <IconButton
        icon="chevron-right"
        color="primary"
        accessibilityLabel={t("board.nextDay")}
        onPress={() => onChange(addDays(day, 1))}
        testID="next-day"
      />
      <Button
        variant="text"
        isCompact
        label={t("common.today")}
        accessibilityLabel={t("common.backToToday")}
        onPress={() => onChange(todayKey)}
        style={styles.today}
        testID="back-to-today"
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing, tones }) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    backgroundColor: tones.primary.container,
  },
  day: { flexShrink: 1, minWidth: 104 },
  today: { marginLeft: "auto" },
}));
