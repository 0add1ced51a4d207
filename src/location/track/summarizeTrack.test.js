import fc from "fast-check";
import { computeDestinationPoint } from "geolib";

import {
  buildFix,
  buildRoute,
} from "../../../test/support/builders/trackFixes";
import { summarizeTrack } from "./summarizeTrack";

const WALK_1_KM = { durationS: 800, speedMps: 1.25 };
const WALK_WITH_PAUSE = buildRoute([WALK_1_KM, { durationS: 240 }, WALK_1_KM]);

// Adds a first-order autoregressive error with about 5 m of deviation per axis.
function addPositionNoise(fixes, seed) {
  const stepArbitrary = fc.noBias(fc.integer({ min: -5, max: 5 }));
  const stepsM = fc.sample(fc.tuple(stepArbitrary, stepArbitrary), {
    seed,
    numRuns: fixes.length,
  });
  let errorsM = [0, 0];
  return fixes.map((fix, index) => {
    errorsM = errorsM.map((errorM, axis) => 0.8 * errorM + stepsM[index][axis]);
    const { latitude, longitude } = computeDestinationPoint(
      computeDestinationPoint(fix, errorsM[0], 90),
      errorsM[1],
      0,
    );
    return { ...fix, lat: latitude, lng: longitude };
  });
}

function overrideFixes(fixes, overrides) {
  return fixes.map((fix) => ({ ...fix, ...overrides }));
}

describe.each([1, 2, 3])("with position noise from seed %i", (seed) => {
  const fixes = addPositionNoise(WALK_WITH_PAUSE, seed);

  test.each([
    ["no other defect", fixes],
    ["a first fix 5 km off", [buildFix(-10, 5000), ...fixes]],
    ["repeated and reversed fixes", [...fixes, ...fixes].reverse()],
    [
      "null accuracy and speed",
      overrideFixes(fixes, { accuracyM: null, speedMps: null }),
    ],
    [
      "negative accuracy and speed",
      overrideFixes(fixes, { accuracyM: -1, speedMps: -1 }),
    ],
    ["a speed that is always 0", overrideFixes(fixes, { speedMps: 0 })],
  ])("measures a 2 km walk with one pause, given %s", (_, inputFixes) => {
    const { distanceM, stops } = summarizeTrack(inputFixes);
    expect(Math.abs(distanceM - 2000)).toBeLessThan(100);
    expect(stops).toHaveLength(1);
  });

  test("reports one stop and under 50 m for a phone parked for 6 hours", () => {
    const { distanceM, stops } = summarizeTrack(
      addPositionNoise(buildRoute([{ durationS: 6 * 3600 }]), seed),
    );
    expect(distanceM).toBeLessThan(50);
    expect(stops).toHaveLength(1);
  });
});

test("counts a silent stay as a stop", () => {
  const fixes = buildRoute([
    WALK_1_KM,
    { durationS: 600, hasSignal: false },
    WALK_1_KM,
  ]);
  expect(summarizeTrack(fixes).stops).toHaveLength(1);
});

describe("a drive through a tunnel", () => {
  const drive = { durationS: 300, speedMps: 15 };
  const fixes = buildRoute([drive, { ...drive, hasSignal: false }, drive]);

  test("has no stop", () => {
    expect(summarizeTrack(fixes).stops).toEqual([]);
  });

  test("has one gap", () => {
    expect(
      summarizeTrack(fixes).points.filter((point) => point.isAfterGap),
    ).toHaveLength(1);
  });

  test("includes the gap in distanceM", () => {
    expect(Math.abs(summarizeTrack(fixes).distanceM - 13_350)).toBeLessThan(50);
  });
});

test("returns an empty summary without fixes", () => {
  expect(summarizeTrack([])).toEqual({ distanceM: 0, stops: [], points: [] });
});
