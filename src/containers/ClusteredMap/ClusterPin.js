import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

/** Outlined and oblong, so that its count is not read as the number of a round pin. */
export default function ClusterPin({ count }) {
  const styles = useStyles();

  return (
    <View style={styles.frame}>
      <View style={styles.pin}>
        <Icon name="map-marker-multiple" size={18} color="primary" />
        <Text variant="label" color="text" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: "center",
  },
  pin: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    height: 34,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
