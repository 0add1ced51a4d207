import { View } from "react-native";

import { convertTimeToX } from "~/lib/gantt";
import { createThemedStyles } from "~/theme";

export default function NowLine({ scale, nowMs, hasDot = true }) {
  const styles = useStyles();
  const isWithinDay = nowMs >= scale.startMs && nowMs < scale.endMs;
  if (!isWithinDay) return null;

  return (
    <View
      style={[styles.line, { left: convertTimeToX(scale, nowMs) - 1 }]}
      testID="gantt-now-line"
    >
      {hasDot ? <View style={styles.dot} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    alignItems: "center",
    backgroundColor: colors.text,
    pointerEvents: "none",
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
}));
