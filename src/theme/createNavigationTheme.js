export default function createNavigationTheme({ dark, colors, fontFamilies }) {
  const createFont = (fontFamily) => ({ fontFamily, fontWeight: "normal" });

  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.badge,
    },
    fonts: {
      regular: createFont(fontFamilies.regular),
      medium: createFont(fontFamilies.semiBold),
      bold: createFont(fontFamilies.semiBold),
      heavy: createFont(fontFamilies.bold),
    },
  };
}
