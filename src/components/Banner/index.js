import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import Touchable from "~/components/Touchable";
import { createThemedStyles, useTheme } from "~/theme";

// A banner that is fixed above the content must leave room for it.
const MAX_FONT_SCALE = 1.5;
const DEFAULT_ICONS = {
  warning: "alert-outline",
  danger: "alert-circle-outline",
  success: "check-circle-outline",
};

export default function Banner({
  message,
  tone = "neutral",
  icon,
  action,
  isRounded = false,
  style,
  testID,
}) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        isRounded && styles.rounded,
        {
          backgroundColor: tones[tone].container,
          borderColor: tones[tone].border,
        },
        style,
      ]}
      testID={testID}
    >
      <Icon
        name={icon ?? DEFAULT_ICONS[tone] ?? "information-outline"}
        size={18}
        color={tone}
      />
      <Text
        variant="caption"
        color="text"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action ? (
        <Touchable
          onPress={action.onPress}
          style={styles.action}
          testID={action.testID}
        >
          <Text
            variant="label"
            color={tone === "neutral" ? "primary" : tone}
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  rounded: {
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
  },
  // An action that is too wide for the remaining space takes a line of its own.
  message: { flex: 1, minWidth: "60%", paddingVertical: 10 },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
  },
}));
