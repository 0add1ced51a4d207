import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { getHourTicks } from "~/lib/gantt";
import { createThemedStyles } from "~/theme";

function HourGrid({ scale }) {
  const styles = useStyles();

  return (
    <View style={[StyleSheet.absoluteFill, styles.grid]}>
      {getHourTicks(scale).map(({ timeMs, x }) => (
        <View key={timeMs} style={[styles.line, { left: x }]} />
      ))}
    </View>
  );
}

export default memo(HourGrid);

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { pointerEvents: "none" },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.divider,
  },
}));
