import { Dimensions } from "react-native";

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";

let fontScale = 1;
let animations = [];

/** react-native-web drops the scaling props, so they are read from the components that rendered `element`. */
function getMaxMultiplier(element) {
  const fiberKey = Object.keys(element).find((key) =>
    key.startsWith("__reactFiber"),
  );
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function getScaledStyle(element) {
  const multiplier = Math.min(fontScale, getMaxMultiplier(element));
  const scaleLength = (length) =>
    length === "normal" ? length : `${parseFloat(length) * multiplier}px`;
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    fontSize: scaleLength(fontSize),
    lineHeight: scaleLength(lineHeight),
  };
}

/** A filled animation overrides an inline style without changing what React wrote. */
function scaleTexts() {
  animations.forEach((animation) => animation.cancel());
  const elements =
    fontScale === 1 ? [] : [...document.querySelectorAll(TEXT_SELECTOR)];
  const styles = elements.map(getScaledStyle);
  animations = elements.map((element, index) =>
    element.animate(styles[index], { fill: "forwards" }),
  );
}

/**
 * Gives the preview a phone's text size setting, which react-native-web lacks.
 * Call it before the first render. Returns `setFontScale(scale)`.
 */
export default function emulateFontScale() {
  const observer = new MutationObserver(scaleTexts);
  Dimensions.addEventListener("change", ({ window }) => {
    window.fontScale = fontScale;
  });

  return function setFontScale(scale) {
    if (scale === fontScale) return;
    fontScale = scale;
    observer.observe(document.body, { childList: true, subtree: true });
    visualViewport.dispatchEvent(new Event("resize"));
    scaleTexts();
  };
}
