import { buildFix } from "../../../test/support/builders/trackFixes";
import {
  isInaccurate,
  isJump,
  isLateOrRepeated,
  isMalformed,
  isOversampled,
} from "./discardRules";

test.each([
  [{}, false],
  [{ lat: null }, true],
  [{ lng: NaN }, true],
  [{ lat: 91 }, true],
  [{ lng: -181 }, true],
  [{ at: undefined }, true],
])("isMalformed with %p is %p", (overrides, expected) => {
  expect(isMalformed(buildFix(0, 0, overrides))).toBe(expected);
});

test.each([
  [50, false],
  [50.1, true],
  [null, false],
])("isInaccurate with accuracyM %p is %p", (accuracyM, expected) => {
  expect(isInaccurate(buildFix(0, 0, { accuracyM }))).toBe(expected);
});

test.each([
  [-1, true],
  [0, true],
  [1, false],
])("isLateOrRepeated after %p s is %p", (elapsedS, expected) => {
  expect(isLateOrRepeated(buildFix(0, 0), buildFix(elapsedS, 0))).toBe(
    expected,
  );
});

test.each([
  [9, 19, true],
  [10, 0, false],
  [1, 21, false],
])("isOversampled after %p s and %p m is %p", (elapsedS, eastM, expected) => {
  expect(isOversampled(buildFix(0, 0), buildFix(elapsedS, eastM))).toBe(
    expected,
  );
});

test.each([
  [590, false],
  [610, true],
])("isJump for %p m in 10 s is %p", (eastM, expected) => {
  expect(isJump(buildFix(0, 0), buildFix(10, eastM))).toBe(expected);
});
