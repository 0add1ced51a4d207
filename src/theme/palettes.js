import openColor from "open-color/open-color.json";

const { black, blue, gray, orange, red, teal, violet, white } = openColor;

export const BRAND_COLORS = { blue: blue[9], orange: orange[7], white };

const SHARED_COLORS = {
  onHeader: white,
  badge: red[8],
  onBadge: white,
  media: "#0b1118",
  onMedia: white,
  shadow: black,
};

export const LIGHT_PALETTE = {
  colors: {
    ...SHARED_COLORS,
    header: blue[9],
    background: "#f0f4f8",
    surface: white,
    text: "#16304f",
    textSecondary: "#526785",
    divider: "#dde4ec",
    outline: "#788ca6",
    floatingBorder: "#dde4ec",
    ownMessage: blue[1],
    inversePrimary: blue[2],
    backdrop: "rgba(11, 22, 36, 0.55)",
  },
  tones: {
    neutral: { text: gray[7], container: gray[2], onSolid: white },
    violet: { text: violet[9], container: violet[0], onSolid: white },
    primary: { text: blue[9], container: blue[0], onSolid: white },
    warning: { text: "#b8400c", container: orange[0], onSolid: white },
    success: { text: teal[9], container: teal[0], onSolid: white },
    danger: { text: red[9], container: red[0], onSolid: white },
  },
  map: {
    route: blue[7],
    routeGap: gray[6],
    position: blue[7],
    accuracyFill: "rgba(28, 126, 214, 0.14)",
    accuracyStroke: "rgba(28, 126, 214, 0.45)",
    pinBorder: white,
  },
};

const NAVY = "#0b2239";

export const DARK_PALETTE = {
  colors: {
    ...SHARED_COLORS,
    header: "#1a232e",
    background: "#0f151c",
    surface: "#1a232e",
    text: "#e9eff6",
    textSecondary: "#9db0c7",
    divider: "#2a3745",
    outline: "#66798f",
    // A shadow does not show on a dark map, so the border is stronger.
    floatingBorder: "#526479",
    ownMessage: "#17324d",
    inversePrimary: blue[9],
    backdrop: "rgba(0, 0, 0, 0.65)",
  },
  tones: {
    neutral: { text: gray[4], container: "#2e3742", onSolid: NAVY },
    violet: { text: violet[3], container: "#2c2750", onSolid: NAVY },
    primary: { text: blue[3], container: "#17324d", onSolid: NAVY },
    warning: { text: orange[4], container: "#3f2c18", onSolid: NAVY },
    success: { text: teal[3], container: "#143a33", onSolid: NAVY },
    danger: { text: red[4], container: "#432227", onSolid: NAVY },
  },
  map: {
    route: blue[4],
    routeGap: gray[5],
    position: blue[4],
    accuracyFill: "rgba(77, 171, 247, 0.18)",
    accuracyStroke: "rgba(77, 171, 247, 0.5)",
    pinBorder: "#0f151c",
  },
};
