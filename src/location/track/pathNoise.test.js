import { buildFix } from "../../../test/support/builders/trackFixes";
import { getToleranceM, isSpike } from "./pathNoise";

function buildWalk(eastOffsetsM, overrides) {
  return eastOffsetsM.map((eastM, index) =>
    buildFix(index * 10, eastM, overrides),
  );
}

test.each([
  ["legs that match the reported speed", [0, 14, 28, 42, 56], 8, 5],
  ["legs that are 6 m off", [0, 20, 28, 48, 56], 8, 16],
  ["the same legs at twice the accuracyM", [0, 20, 28, 48, 56], 16, 32],
  ["extreme noise", [0, 60, 0, 90, 10], 50, 40],
])("getToleranceM for %s", (_, eastOffsetsM, accuracyM, expectedM) => {
  expect(getToleranceM(buildWalk(eastOffsetsM, { accuracyM }))).toBeCloseTo(
    expectedM,
    0,
  );
});

test.each([
  ["a normal leg", buildFix(40, 56), false],
  ["a 60 m leg at walking speed", buildFix(40, 102), true],
  ["a 60 m leg at a matching speed", buildFix(40, 102, { speedMps: 6 }), false],
  ["an offset that lasts over 60 s", buildFix(100, 180), false],
  ["an offset over 150 m", buildFix(40, 250), false],
])("isSpike for %s", (_, point, expected) => {
  const points = buildWalk([0, 14, 28, 42]);
  expect(isSpike(points.at(-1), point, [...points, point])).toBe(expected);
});

test("isSpike uses the implied speeds when no speed is reported", () => {
  const points = buildWalk([0, 14, 28, 42, 102], { speedMps: null });
  expect(isSpike(points[3], points[4], points)).toBe(true);
});
