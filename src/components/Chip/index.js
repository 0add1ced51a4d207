import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createThemedStyles } from "~/theme";

// Extends the 36-point chip to a 48-point target.
const HIT_SLOP = { top: 6, bottom: 6 };

export default function Chip({
  label,
  icon,
  isSelected = false,
  role = "button",
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "text";
  const stateProps =
    role === "button"
      ? { "aria-selected": isSelected }
      : { "aria-checked": isSelected };

  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...stateProps}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : null}
      <Text
        variant="caption"
        weight="semiBold"
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
