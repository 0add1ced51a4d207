import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

export default function Pill({ label, tone = "neutral", icon, style, testID }) {
  const styles = useStyles();
  const { tones } = useTheme();

  // The outer row keeps the pill at its content's width in a column, and lets a row parent align it.
  return (
    <View style={[styles.row, style]} testID={testID}>
      <View style={[styles.pill, { backgroundColor: tones[tone].container }]}>
        {icon ? <Icon name={icon} size={13} color={tone} /> : null}
        <Text
          variant="small"
          weight="semiBold"
          color={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  row: { flexDirection: "row", flexShrink: 1, maxWidth: "100%" },
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));
