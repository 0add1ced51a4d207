import { View } from "react-native";

import Button from "~/components/Button";
import IconCircle from "~/components/IconCircle";
import Text from "~/components/Text";
import { createThemedStyles, useTheme } from "~/theme";

export default function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  action,
  isCompact = false,
  style,
  testID,
  children,
}) {
  const styles = useStyles();
  const { tones } = useTheme();

  return (
    <View
      style={[styles.container, !isCompact && styles.full, style]}
      testID={testID}
    >
      {icon ? (
        <IconCircle
          icon={icon}
          tone={tone}
          size={isCompact ? 56 : 96}
          style={[styles.icon, { borderColor: tones[tone].border }]}
        />
      ) : null}
      <Text
        variant={isCompact ? "title" : "heading"}
        role="heading"
        align="center"
      >
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action ? (
        <Button variant="tonal" style={styles.action} {...action} />
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  container: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
  full: {
    flexGrow: 1,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  icon: { marginBottom: spacing.sm, borderWidth: 1 },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm, paddingHorizontal: spacing.xl },
}));
