import {
  buildFix,
  buildRoute,
  getElapsedS,
  getTimestamp,
} from "../../../test/support/builders/trackFixes";
import {
  findStop,
  getCenter,
  getGapDepartureAt,
  isStationary,
} from "./findStop";
import { getDistanceM } from "./geometry";

const CENTER = buildFix(0, 0);

test.each([
  [0, 20, true],
  [0, 30, false],
  [1.4, 0, false],
  [null, 10, true],
  [null, 20, false],
])(
  "isStationary at speedMps %p and %p m from the center is %p",
  (speedMps, eastM, expected) => {
    expect(isStationary(CENTER, buildFix(0, eastM, { speedMps }))).toBe(
      expected,
    );
  },
);

describe("getCenter", () => {
  test("ignores an outlier", () => {
    const fixes = [0, 2, 120, 1, 0].map((eastM, index) =>
      buildFix(index * 10, eastM),
    );
    expect(getDistanceM(getCenter(fixes), CENTER)).toBeLessThan(3);
  });

  test("weights a fix by the time until the next", () => {
    const fixes = [
      buildFix(0, 0),
      buildFix(600, 60),
      buildFix(610, 74),
      buildFix(620, 88),
    ];
    expect(getDistanceM(getCenter(fixes), CENTER)).toBeLessThan(1);
  });
});

describe("getGapDepartureAt", () => {
  test("subtracts the time needed to walk to the next fix", () => {
    const departureAt = getGapDepartureAt(
      CENTER,
      buildFix(600, 40, { isAfterGap: true }),
    );
    expect(getElapsedS(departureAt)).toBeCloseTo(560, 0);
  });

  test.each([
    ["ends far away", 600, 400],
    ["is no longer than the walk", 90, 100],
  ])("returns null for a gap that %s", (_, elapsedS, eastM) => {
    expect(
      getGapDepartureAt(
        CENTER,
        buildFix(elapsedS, eastM, { isAfterGap: true }),
      ),
    ).toBeNull();
  });
});

describe("findStop", () => {
  test("finds 180 s of stationary fixes", () => {
    expect(findStop(CENTER, buildRoute([{ durationS: 190 }]))).toEqual({
      from: getTimestamp(0),
      to: getTimestamp(180),
    });
  });

  test("does not count the walk out", () => {
    const fixes = buildRoute([
      { durationS: 180 },
      { durationS: 40, speedMps: 1.4 },
    ]);
    expect(findStop(CENTER, fixes)).toBeNull();
  });

  test("finds 300 s of movement inside the radius", () => {
    const fixes = Array.from({ length: 31 }, (_, index) =>
      buildFix(index * 10, (index % 2) * 14),
    );
    expect(findStop(CENTER, fixes)).toEqual({
      from: getTimestamp(0),
      to: getTimestamp(300),
    });
  });

  test.each([
    ["a slow walk across the diameter", (index) => -45 + 3 * index],
    [
      "a walk that leaves the radius and returns",
      (index) => 90 - 6 * Math.abs(index - 15),
    ],
  ])("finds no stop in %s", (_, getEastM) => {
    const fixes = Array.from({ length: 31 }, (__, index) =>
      buildFix(index * 10, getEastM(index)),
    );
    expect(findStop(CENTER, fixes)).toBeNull();
  });
});
