import { MD3LightTheme } from "react-native-paper";

import { DARK_THEME, LIGHT_THEME } from "./themes";

// Relative luminance and contrast ratio as defined by WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/[0-9a-f]{2}/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, tones }) {
  const colorPairs = [
    ...[
      "surface",
      "background",
      "ownMessage",
      "primaryContainer",
      "errorContainer",
    ].flatMap((fill) => [
      ["text", fill],
      ["textSecondary", fill],
    ]),
    ["primary", "ownMessage"],
    ["onHeader", "header"],
    ["onBadge", "badge"],
    ["onMedia", "media"],
    ["inverseOnSurface", "inverseSurface"],
    ["inversePrimary", "inverseSurface"],
  ].map(([content, fill]) => [
    `${content} on ${fill}`,
    colors[content],
    colors[fill],
  ]);

  const tonePairs = Object.entries(tones).flatMap(([name, tone]) => [
    [`${name} on its container`, tone.text, tone.container],
    [`${name} on surface`, tone.text, colors.surface],
    [`${name} on background`, tone.text, colors.background],
    [`onSolid on ${name}`, tone.onSolid, tone.text],
    [`text on the ${name} container`, colors.text, tone.container],
  ]);

  return [...colorPairs, ...tonePairs];
}

describe.each([
  ["light", LIGHT_THEME],
  ["dark", DARK_THEME],
])("%s theme", (_, theme) => {
  test.each(listTextPairs(theme))(
    "%s has a contrast of at least 4.5",
    (_, content, fill) => {
      expect(getContrastRatio(content, fill)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["surface", "background"])(
    "a field outline on %s has a contrast of at least 3",
    (fill) => {
      expect(
        getContrastRatio(theme.colors.outline, theme.colors[fill]),
      ).toBeGreaterThanOrEqual(3);
    },
  );

  test("defines every MD3 colour role", () => {
    expect(Object.keys(theme.colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });
});
