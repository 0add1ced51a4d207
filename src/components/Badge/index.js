import { View } from "react-native";

import Text from "~/components/Text";
import { createThemedStyles } from "~/theme";

const MAX_COUNT = 99;

export default function Badge({ count, style, testID }) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View style={[styles.badge, style]} testID={testID}>
      <Text
        variant="small"
        weight="bold"
        color="onBadge"
        maxFontSizeMultiplier={1.2}
      >
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.badge,
  },
}));
