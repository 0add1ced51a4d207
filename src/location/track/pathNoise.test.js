import { buildFix } from "../../../test/support/builders/trackFixes";
import { getBandwidthS } from "./pathNoise";

function buildWalk(eastOffsetsM, overrides) {
  return eastOffsetsM.map((eastM, index) =>
    buildFix(index * 10, eastM, overrides),
  );
}

const EXACT_OFFSETS_M = [0, 14, 28, 42, 56];
// Each leg is 6 m longer or shorter than 10 s at 1.4 m/s.
const NOISY_OFFSETS_M = [0, 20, 28, 48, 56];
const NOISY_BANDWIDTH_S = getBandwidthS(buildWalk(NOISY_OFFSETS_M));

test("is under a second when the legs match the reported speed", () => {
  expect(getBandwidthS(buildWalk(EXACT_OFFSETS_M))).toBeLessThan(1);
});

test("is 5 s for legs that are 6 m off at an accuracyM of 8", () => {
  expect(NOISY_BANDWIDTH_S).toBeCloseTo(5.3, 1);
});

test("doubles with accuracyM", () => {
  expect(
    getBandwidthS(buildWalk(NOISY_OFFSETS_M, { accuracyM: 16 })),
  ).toBeCloseTo(2 * NOISY_BANDWIDTH_S);
});

test("halves at twice the speed", () => {
  expect(
    getBandwidthS(buildWalk([0, 34, 56, 90, 112], { speedMps: 2.8 })),
  ).toBeCloseTo(NOISY_BANDWIDTH_S / 2, 1);
});

test("uses the implied speeds when no speed is reported", () => {
  expect(
    getBandwidthS(buildWalk(NOISY_OFFSETS_M, { speedMps: null })),
  ).toBeCloseTo(NOISY_BANDWIDTH_S, 1);
});

test("is positive for points at one position", () => {
  expect(getBandwidthS(buildWalk([0, 0, 0], { speedMps: 0 }))).toBeGreaterThan(
    0,
  );
});
