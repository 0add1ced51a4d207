import { useState } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useReportFooterHeight } from "~/components/FeedbackProvider/FooterHeights";
import { createThemedStyles, useTheme } from "~/theme";

// Space between the caret and the keyboard or footer, for the field's error line.
const FOCUSED_FIELD_MARGIN = 56;

export default function Screen({
  isScrollable = false,
  isKeyboardAvoiding = false,
  hasBottomInset = true,
  background = "background",
  header,
  footer,
  scrollRef,
  refreshControl,
  contentStyle,
  style,
  testID,
  children,
}) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = hasBottomInset && !footer ? insets.bottom : 0;
  const footerOverlap = footer ? footerHeight - insets.bottom : 0;
  useReportFooterHeight(footerOverlap);

  const content = isScrollable ? (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerOverlap + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={styles.fill}
      contentContainerStyle={[
        styles.scrollContent,
        { paddingBottom: spacing.lg + contentInset },
        contentStyle,
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  ) : (
    <View style={[styles.fill, { marginBottom: contentInset }, contentStyle]}>
      {children}
    </View>
  );

  return (
    <View
      style={[styles.fill, { backgroundColor: colors[background] }, style]}
      testID={testID}
    >
      {header}
      {isKeyboardAvoiding ? (
        <KeyboardAvoidingView
          behavior="padding"
          automaticOffset
          keyboardVerticalOffset={footerOverlap}
          style={styles.fill}
        >
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              { paddingBottom: spacing.md + insets.bottom },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
