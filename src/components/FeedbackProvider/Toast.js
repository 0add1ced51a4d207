import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOverlayOpen } from "~/components/Overlay/OverlayStack";
import { createThemedStyles, useTheme } from "~/theme";

import { useFooterHeight } from "./FooterHeights";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
// Extends the 38-point action to a 48-point target.
const ACTION_HIT_SLOP = 5;

export default function Toast({ text, action, onDismiss }) {
  const styles = useStyles();
  const { sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) =>
    isVisible ? height : 0,
  );
  const footerHeight = useFooterHeight();
  // Stays clear of the keyboard, a Screen's footer or Fab, and the buttons of a sheet or dialog.
  const positionStyle = useIsOverlayOpen()
    ? { top: insets.top, bottom: "auto" }
    : {
        paddingBottom:
          Math.max(insets.bottom, keyboardHeight) +
          Math.max(footerHeight, sizes.mainAction + spacing.xl),
      };

  useEffect(() => {
    // Snackbar is a live region, which only TalkBack announces.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <Snackbar
      visible
      action={action && { ...action, hitSlop: ACTION_HIT_SLOP }}
      duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={onDismiss}
      maxFontSizeMultiplier={1.4}
      wrapperStyle={positionStyle}
      style={styles.toast}
      testID="toast"
    >
      {text}
    </Snackbar>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.field },
}));
