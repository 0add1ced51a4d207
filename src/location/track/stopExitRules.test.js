import { buildFix } from "../../../test/support/builders/trackFixes";
import { hasLeftStop, hasTraveled, isSameStop } from "./stopExitRules";

const ORIGIN_FIX = buildFix(0, 0, { speedMps: 0 });
const STOP = { ...ORIGIN_FIX, center: ORIGIN_FIX, lastFix: ORIGIN_FIX };

function buildFixes(eastOffsetsM, speedMps) {
  return eastOffsetsM.map((eastM, index) =>
    buildFix(10 + index * 10, eastM, { speedMps }),
  );
}

test.each([
  ["a walk away", [100, 114, 128, 142], 1.4, true],
  ["a walk away without speeds", [100, 114, 128, 142], null, true],
  ["a position beyond any drift", [300, 300, 300], 0, true],
  ["a stationary offset", [130, 131, 130, 129], 0, false],
  ["one distant outlier", [60, 60, 400], 0, false],
  ["a walk near the stop", [56, 70, 84], 1.4, false],
])("hasLeftStop for %s", (_, eastOffsetsM, speedMps, expected) => {
  expect(hasLeftStop(STOP, buildFixes(eastOffsetsM, speedMps))).toBe(expected);
});

test.each([
  ["within the uncertainty", 60, [52, 56], true],
  ["reached without travel", 120, [], true],
  ["reached by walking", 90, [56, 70, 84], false],
  ["beyond any drift", 250, [], false],
])("isSameStop for a stay %s", (_, eastM, approachOffsetsM, expected) => {
  expect(
    isSameStop(STOP, buildFix(60, eastM), buildFixes(approachOffsetsM, 1.4)),
  ).toBe(expected);
});

test.each([
  [
    "20 s of walking",
    [buildFix(0, 0), buildFix(10, 14), buildFix(20, 28)],
    true,
  ],
  [
    "60 m of driving",
    [buildFix(0, 0), buildFix(10, 60, { speedMps: 6 })],
    true,
  ],
  ["a 60 m step without speeds", buildFixes([0, 60, 61], null), false],
  ["a gap", [buildFix(0, 0), buildFix(600, 60, { isAfterGap: true })], false],
])("hasTraveled for %s", (_, fixes, expected) => {
  expect(hasTraveled(fixes)).toBe(expected);
});
