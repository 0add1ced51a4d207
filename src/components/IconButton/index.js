import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import Badge from "~/components/Badge";
import Icon from "~/components/Icon";
import Touchable from "~/components/Touchable";
import usePendingPress from "~/components/usePendingPress";
import { createThemedStyles, resolveColor, useTheme } from "~/theme";

// The values are keys of theme.colors.
const VARIANTS = {
  plain: { content: "textSecondary" },
  header: { content: "onHeader" },
  tonal: { content: "primary", fill: "primaryContainer" },
  primary: { content: "onPrimary", fill: "primary" },
};

export default function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color,
  badgeCount = 0,
  isSelected,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const theme = useTheme();
  const { isPending, handlePress } = usePendingPress(onPress);
  const { content, fill } = VARIANTS[variant];
  const contentColor = resolveColor(theme, color ?? content);

  return (
    <View style={[styles.frame, style]}>
      <Touchable
        accessibilityLabel={
          badgeCount > 0
            ? t("common.labelWithBadge", {
                label: accessibilityLabel,
                count: badgeCount,
              })
            : accessibilityLabel
        }
        aria-selected={isSelected}
        aria-busy={isPending}
        onPress={handlePress}
        style={[styles.button, { backgroundColor: theme.colors[fill] }]}
        {...touchableProps}
      >
        {isPending ? (
          <ActivityIndicator color={contentColor} />
        ) : (
          <Icon name={icon} color={contentColor} />
        )}
      </Touchable>
      <View aria-hidden style={styles.badge}>
        <Badge count={badgeCount} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes }) => ({
  frame: { width: sizes.touchTarget, height: sizes.touchTarget },
  button: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  badge: { position: "absolute", top: 3, right: 1, pointerEvents: "none" },
}));
