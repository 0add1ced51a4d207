import { ActivityIndicator } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import usePendingPress from "~/components/usePendingPress";
import { createThemedStyles, useTheme } from "~/theme";

// `fill` and `content` are keys of the tone.
const VARIANTS = {
  primary: { tone: "primary", fill: "text", content: "onSolid" },
  tonal: { tone: "primary", fill: "container", content: "text" },
  text: { tone: "primary", content: "text" },
  danger: { tone: "danger", fill: "text", content: "onSolid" },
  dangerTonal: { tone: "danger", fill: "container", content: "text" },
  dangerText: { tone: "danger", content: "text" },
};

export default function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isCompact = false,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const { tones } = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { tone, fill, content } = VARIANTS[variant];
  const color = tones[tone][content];
  const isSolid = fill === "text";
  const isBusy = isLoading || isPending;

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : handlePress}
      style={[
        styles.button,
        isSolid && styles.solid,
        isCompact && styles.compact,
        { backgroundColor: tones[tone][fill] },
        fill === "container" && { borderColor: tones[tone].border },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? <ActivityIndicator aria-hidden color={color} /> : null}
      {icon && !isBusy ? <Icon name={icon} size={20} color={color} /> : null}
      <Text
        variant={isSolid && !isCompact ? "title" : "secondary"}
        weight="semiBold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: radii.card,
  },
  solid: { minHeight: sizes.mainAction, minWidth: 88 },
  compact: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  label: { flexShrink: 1 },
}));
