import { useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";

import useHardwareBack from "~/components/useHardwareBack";

import { useOverlayLayer } from "./OverlayStack";

/** The layer that hosts a Sheet or Dialog: it covers the navigator, ends at the keyboard, holds the screen reader's focus and handles Android back. */
export default function Overlay({ onClose, children }) {
  const importance = useOverlayLayer();
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          accessibilityViewIsModal
          importantForAccessibility={importance}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
