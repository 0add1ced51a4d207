import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { createThemedStyles } from "~/theme";

export const NAME_COLUMN_WIDTH = 104;

/** Moves with the horizontal scroll offset `scrollX`, so it stays at the screen's left edge. */
export default function NameColumn({ scrollX, children }) {
  const styles = useStyles();
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() }],
  }));
  return (
    <Animated.View style={[styles.column, pinnedStyle]}>
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  column: {
    zIndex: 1,
    width: NAME_COLUMN_WIDTH,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
