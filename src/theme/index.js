export { useTheme } from "react-native-paper";

export { default as createNavigationTheme } from "./createNavigationTheme";
export { default as createThemedStyles } from "./createThemedStyles";
export { default as FONT_ASSETS } from "./fontAssets";
export { BRAND_COLORS } from "./palettes";
export { default as resolveColor } from "./resolveColor";
export { default as ThemeProvider } from "./ThemeProvider";
export { default as useIsLargeText } from "./useIsLargeText";
export { default as useIsNarrow } from "./useIsNarrow";
