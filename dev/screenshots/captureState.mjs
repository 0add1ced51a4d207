import fs from "node:fs/promises";
import path from "node:path";

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 640 };
const MEDIUM_VIEWPORT = { width: 360, height: 780 };
const IDLE_FRAME_COUNT = 8;
const IDLE_TIMEOUT_MS = 3000;

// In this order, one pass changes the theme only twice.
export const VARIANTS = {
  "light-390": { colorScheme: "light", viewport: REGULAR_VIEWPORT },
  "dark-390": { colorScheme: "dark", viewport: REGULAR_VIEWPORT },
  "dark-320": { colorScheme: "dark", viewport: SMALL_VIEWPORT },
  "light-320": { colorScheme: "light", viewport: SMALL_VIEWPORT },
  "large-text": {
    colorScheme: "light",
    viewport: MEDIUM_VIEWPORT,
    fontScale: 2,
  },
};

let contactSheetPage;

/** Runs in the page. Resolves after `frameCount` consecutive frames without a DOM change, or after `timeoutMs`. */
async function waitUntilIdle({ frameCount, timeoutMs }) {
  let idleFrameCount = 0;
  const observer = new globalThis.MutationObserver(() => {
    idleFrameCount = 0;
  });
  observer.observe(document.body, {
    attributes: true,
    childList: true,
    subtree: true,
  });
  await document.fonts.ready;

  const deadline = performance.now() + timeoutMs;
  while (idleFrameCount < frameCount && performance.now() < deadline) {
    idleFrameCount += 1;
    await new Promise(globalThis.requestAnimationFrame);
  }
  observer.disconnect();
}

async function applyVariant(page, { colorScheme, viewport, fontScale = 1 }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate(
    (scale) => globalThis.crewline.setFontScale(scale),
    fontScale,
  );
  await page.evaluate(waitUntilIdle, {
    frameCount: IDLE_FRAME_COUNT,
    timeoutMs: IDLE_TIMEOUT_MS,
  });
}

/** Writes the images side by side into one file. */
async function writeContactSheet(browser, images, filePath) {
  contactSheetPage ??= await browser.newPage({
    viewport: { width: 1920, height: 900 },
  });
  const imageTags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await contactSheetPage.setContent(
    `<main style="display: inline-flex; align-items: start; gap: 8px; padding: 8px; background: gray">${imageTags.join("")}</main>`,
  );
  await contactSheetPage.locator("main").screenshot({ path: filePath });
}

/**
 * Captures what `page` shows in each of `variantNames`, without a reload.
 * The locator `topElement` is scrolled to the top in each.
 * Returns the path of the contact sheet, or of the only variant.
 */
export default async function captureState(
  page,
  { stateName, variantNames, outputDirectory, topElement },
) {
  await fs.mkdir(outputDirectory, { recursive: true });
  const getPath = (suffix) =>
    path.join(outputDirectory, `${stateName}${suffix}.png`);

  // A phone has no hover state.
  await page.mouse.move(0, 0);

  const images = [];
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    await topElement?.evaluate((element) => element.scrollIntoView());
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
