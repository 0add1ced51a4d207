import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import Card from "~/components/Card";
import { createStyles } from "~/theme";

export default function SkeletonList({
  rowCount = 4,
  style,
  testID = "skeleton-list",
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // Reanimated skips the animation when the system's reduced motion setting is on.
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.list, style]}
      testID={testID}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, pulseStyle]}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View
                style={[
                  styles.line,
                  { width: index % 2 === 0 ? "75%" : "60%" },
                ]}
              />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  list: { gap: spacing.md, padding: spacing.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
  },
  circle: {
    width: 40,
    height: 40,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: 10 },
  line: {
    height: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  shortLine: { width: "40%", height: 10 },
}));
