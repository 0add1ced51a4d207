import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Overlay from "~/components/Overlay";
import Text from "~/components/Text";
import { createThemedStyles, useIsLargeText } from "~/theme";

export default function Dialog({
  isOpen,
  onClose,
  title,
  message,
  actions,
  minWidth,
  testID,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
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
          { marginTop: insets.top, marginBottom: insets.bottom },
        ]}
      >
        <View
          role="dialog"
          style={[styles.dialog, { minWidth }]}
          testID={testID}
        >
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
          {actions ? (
            <View
              style={[
                styles.actions,
                isLargeText ? styles.actionColumn : styles.actionRow,
              ]}
            >
              {actions}
            </View>
          ) : null}
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.lg,
    pointerEvents: "box-none",
  },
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
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
  },
  actionRow: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
  },
  // Large text usually scrolls, and the border marks where it ends.
  actionColumn: {
    flexDirection: "column-reverse",
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
