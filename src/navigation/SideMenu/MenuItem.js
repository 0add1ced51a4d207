import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createThemedStyles } from "~/theme";

export default function MenuItem({
  icon,
  label,
  isSelected = false,
  onPress,
  testID,
  children,
}) {
  const styles = useStyles();
  const color = isSelected ? "primary" : "text";

  return (
    <Touchable
      onPress={onPress}
      aria-selected={isSelected}
      style={[styles.item, isSelected && styles.selected]}
      testID={testID}
    >
      <Icon name={icon} color={color} />
      <View style={styles.body}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.mainAction,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
  body: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
