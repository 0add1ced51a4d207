import { useEffect, useEffectEvent } from "react";
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal } from "react-native-paper";

/** The layer that hosts a Sheet or Dialog: it covers the navigator, ends at the keyboard and handles Android back. */
export default function Overlay({ onClose, children }) {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () =>
      handleBackPress(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View
          accessibilityViewIsModal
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
