import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createStyles } from "~/theme";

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
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  item: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    minHeight: sizes.mainAction,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  selected: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
