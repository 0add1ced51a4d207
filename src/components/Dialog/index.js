import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Overlay from "~/components/Overlay";
import Text from "~/components/Text";
import { createStyles } from "~/theme";

export default function Dialog({
  isOpen,
  onClose,
  title,
  message,
  actions,
  hasNarrowMargins = false,
  testID,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Overlay onClose={onClose}>
      <Pressable
        aria-hidden
        focusable={false}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View
        style={[
          styles.frame,
          hasNarrowMargins && styles.narrowMargins,
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View role="dialog" style={styles.dialog} testID={testID}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Text
              variant="heading"
              weight="bold"
              role="heading"
              aria-live="polite"
            >
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
            {children}
          </ScrollView>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
  narrowMargins: { paddingHorizontal: spacing.xs },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "100%",
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  content: { gap: spacing.md, padding: spacing.xl },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
}));
