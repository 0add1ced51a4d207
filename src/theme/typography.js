export const FONT_FAMILIES = {
  regular: "OpenSans_400Regular",
  semiBold: "OpenSans_600SemiBold",
  bold: "OpenSans_700Bold",
};

const { regular, semiBold, bold } = FONT_FAMILIES;

// Each weight is its own family, so no style sets fontWeight: Android would fall back to the system font.
export const TYPOGRAPHY = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 42 },
  headline: { fontFamily: bold, fontSize: 22, lineHeight: 30 },
  heading: { fontFamily: semiBold, fontSize: 18, lineHeight: 25 },
  title: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 12, lineHeight: 17 },
};
