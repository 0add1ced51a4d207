import { Text as NativeText } from "react-native";

import { resolveColor, useTheme } from "~/theme";

const SECONDARY_VARIANTS = ["secondary", "label", "caption", "small"];

export default function Text({
  variant = "body",
  color,
  weight,
  align,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant)
    ? "secondary"
    : "text";

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        theme.typography[variant],
        { color: resolveColor(theme, color ?? defaultColor) },
        weight && { fontFamily: theme.fontFamilies[weight] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
