import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
} from "react-native-paper";

import { DARK_PALETTE, LIGHT_PALETTE } from "./palettes";
import { FONT_FAMILIES, TYPOGRAPHY } from "./typography";

const BORDER_ALPHA_HEX = "24";

function createPaperColors({ colors, tones }) {
  const { primary, danger, neutral } = tones;
  const { surface } = colors;

  return {
    primary: primary.text,
    onPrimary: primary.onSolid,
    primaryContainer: primary.container,
    onPrimaryContainer: primary.text,
    secondary: primary.text,
    onSecondary: primary.onSolid,
    secondaryContainer: primary.container,
    onSecondaryContainer: primary.text,
    tertiary: primary.text,
    onTertiary: primary.onSolid,
    tertiaryContainer: primary.container,
    onTertiaryContainer: primary.text,
    error: danger.text,
    onError: danger.onSolid,
    errorContainer: danger.container,
    onErrorContainer: danger.text,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: neutral.container,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: neutral.container,
    onSurfaceDisabled: colors.outline,
    outlineVariant: colors.divider,
    inverseSurface: colors.text,
    inverseOnSurface: surface,
    scrim: colors.shadow,
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface,
    },
  };
}

// A container is almost as light as the screen's background, so `border` outlines it there.
function createTones(tones) {
  const entries = Object.entries(tones).map(([name, tone]) => [
    name,
    { ...tone, border: `${tone.text}${BORDER_ALPHA_HEX}` },
  ]);
  return Object.fromEntries(entries);
}

function createPaperFonts() {
  const entries = Object.entries(configureFonts()).map(([variant, font]) => [
    variant,
    {
      ...font,
      fontFamily:
        font.fontWeight === "500"
          ? FONT_FAMILIES.semiBold
          : FONT_FAMILIES.regular,
      fontWeight: "normal",
      letterSpacing: 0,
    },
  ]);
  return Object.fromEntries(entries);
}

function createTheme(paperTheme, palette) {
  return {
    ...paperTheme,
    colors: { ...createPaperColors(palette), ...palette.colors },
    fonts: createPaperFonts(),
    tones: createTones(palette.tones),
    map: palette.map,
    fontFamilies: FONT_FAMILIES,
    typography: TYPOGRAPHY,
    spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
    radii: { sm: 8, field: 12, card: 14, sheet: 24, pill: 999 },
    sizes: { touchTarget: 48, mainAction: 52, fabClearance: 96 },
    shadows: { floating: "0 2px 8px rgba(11, 22, 36, 0.28)" },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, LIGHT_PALETTE);
export const DARK_THEME = createTheme(MD3DarkTheme, DARK_PALETTE);
