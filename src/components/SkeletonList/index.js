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
import { createThemedStyles } from "~/theme";

/** `shape` is that of each card: a "row" with an icon, a "task" with its time, or a form's "field". */
export default function SkeletonList({
  rowCount = 4,
  shape = "row",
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
            {shape === "row" ? <View style={styles.circle} /> : null}
            {shape === "task" ? (
              <View style={[styles.line, styles.time]} />
            ) : null}
            <View style={styles.lines}>
              <View
                style={[
                  styles.line,
                  { width: index % 2 === 0 ? "75%" : "60%" },
                ]}
              />
              <View
                style={[
                  styles.line,
                  shape === "field" ? styles.input : styles.shortLine,
                ]}
              />
              {shape === "task" ? (
                <View style={[styles.line, styles.pill]} />
              ) : null}
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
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
  time: { alignSelf: "flex-start", width: 56, marginRight: spacing.md },
  pill: { width: 80, height: 22 },
  input: { height: 48, borderRadius: radii.field },
}));
