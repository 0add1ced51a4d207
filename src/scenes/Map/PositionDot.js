import { View } from "react-native";

import { createThemedStyles } from "~/theme";

export default function PositionDot({ isStale }) {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={[styles.dot, isStale && styles.stale]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, map, radii }) => ({
  halo: {
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: map.accuracyFill,
  },
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: map.pinBorder,
    borderRadius: radii.pill,
    backgroundColor: map.position,
  },
  stale: { backgroundColor: colors.outline },
}));
