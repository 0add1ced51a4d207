// Renders the app's icons into src/assets from the shapes of the Logo component. Needs `chromium` on PATH.
import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

import openColor from "open-color/open-color.json" with { type: "json" };
import { chromium } from "playwright-core";

import logo from "../src/components/Logo/shapes.json" with { type: "json" };

const { white } = openColor;
const blue = openColor.blue[9];
const orange = openColor.orange[7];
const ON_WHITE = { blue, orange };
const ON_BLUE = { blue: white, orange: openColor.orange[5] };
const MONOCHROME = { blue: white, orange: white };

// `logoScale` is the logo's share of the image. Android masks an adaptive icon to a circle of 61% of its width.
const ICONS = [
  {
    name: "icon",
    size: 1024,
    logoScale: 0.95,
    fills: ON_BLUE,
    background: blue,
  },
  {
    name: "adaptive-icon",
    size: 1024,
    logoScale: 0.62,
    fills: ON_BLUE,
    background: blue,
  },
  { name: "monochrome-icon", size: 1024, logoScale: 0.62, fills: MONOCHROME },
  { name: "notification-icon", size: 96, logoScale: 1.35, fills: MONOCHROME },
  {
    name: "splash-icon",
    size: 1024,
    logoScale: 1,
    fills: ON_WHITE,
    tile: white,
  },
];

function buildSvg({
  size,
  logoScale,
  fills,
  background = "transparent",
  tile = "none",
}) {
  const { gridSize, cornerRadius, shapes } = logo;
  const viewSize = gridSize / logoScale;
  const origin = (gridSize - viewSize) / 2;
  const rectangles = shapes.map(
    ({ x, y, width, height, color }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${height / 2}" fill="${fills[color]}"/>`,
  );

  return `<svg width="${size}" height="${size}" viewBox="${origin} ${origin} ${viewSize} ${viewSize}" style="background: ${background}">
    <rect width="${gridSize}" height="${gridSize}" rx="${cornerRadius}" fill="${tile}"/>
    ${rectangles.join("")}
  </svg>`;
}

const browser = await chromium.launch({
  executablePath: execFileSync("which", ["chromium"], {
    encoding: "utf8",
  }).trim(),
});
try {
  const page = await browser.newPage({
    viewport: { width: 1100, height: 1100 },
  });
  for (const icon of ICONS) {
    const path = fileURLToPath(
      new URL(`../src/assets/${icon.name}.png`, import.meta.url),
    );
    await page.setContent(buildSvg(icon));
    await page
      .locator("svg")
      .screenshot({ path, omitBackground: !icon.background });
    console.log(`Wrote ${path}`);
  }
} finally {
  await browser.close();
}
