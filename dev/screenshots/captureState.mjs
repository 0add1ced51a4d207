import fs from "node:fs/promises";
import path from "node:path";

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const ANIMATION_DURATION_MS = 600;

export const VARIANTS = {
  "light-390": { colorScheme: "light", viewport: REGULAR_VIEWPORT },
  "dark-390": { colorScheme: "dark", viewport: REGULAR_VIEWPORT },
  "dark-320": { colorScheme: "dark", viewport: SMALL_VIEWPORT },
  "light-320": { colorScheme: "light", viewport: SMALL_VIEWPORT },
};

async function applyVariant(page, { colorScheme, viewport }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  // On a busy machine the render of the new theme can outlast that delay.
  await page.evaluate(() => new Promise(globalThis.requestAnimationFrame));
}

/** Writes the images side by side into one file. */
async function writeContactSheet(browser, images, filePath) {
  const page = await browser.newPage({
    viewport: { width: 1600, height: 900 },
  });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 16px; padding: 16px; background: gray">${imageTags.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: filePath });
  await page.close();
}

/**
 * Captures what `page` shows in each of `variantNames`, without a reload.
 * Returns the path of the contact sheet, or of the only variant.
 */
export default async function captureState(
  page,
  { stateName, variantNames, outputDirectory },
) {
  await fs.mkdir(outputDirectory, { recursive: true });
  const getPath = (suffix) =>
    path.join(outputDirectory, `${stateName}${suffix}.png`);

  // A phone has no hover state.
  await page.mouse.move(0, 0);

  const images = [];
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    images.push(
      await page.screenshot({
        path: getPath(`.${variantName}`),
        // Completes the CSS transitions that a theme change starts.
        animations: "disabled",
      }),
    );
  }
  if (images.length === 1) return getPath(`.${variantNames[0]}`);

  await applyVariant(page, VARIANTS[variantNames[0]]);
  await writeContactSheet(page.context().browser(), images, getPath(""));
  return getPath("");
}
