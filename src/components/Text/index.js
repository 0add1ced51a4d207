import { Text as NativeText } from "react-native";

import { resolveColor, useTheme } from "~/theme";

const SECONDARY_VARIANTS = ["secondary", "label", "caption", "small"];
const MAX_FONT_SCALE = 2;
// As in the platforms' own text styles, large type grows less than body text.
const MAX_FONT_SCALES_BY_VARIANT = {
  display: 1.3,
  headline: 1.6,
  heading: 1.8,
};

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
      maxFontSizeMultiplier={
        MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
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
