import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

/** Returns a hook that gives the style sheet of `buildStyles(theme)`, built once per theme. */
export default function createThemedStyles(buildStyles) {
  const stylesByTheme = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
