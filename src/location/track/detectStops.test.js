import {
  buildRoute,
  getElapsedS,
} from "../../../test/support/builders/trackFixes";
import {
  createStopDetectorState,
  detectStops,
  flushStopDetector,
} from "./detectStops";

const WALK = { durationS: 200, speedMps: 1.4 };

function detectRoute(segments) {
  const state = createStopDetectorState();
  const outputs = buildRoute(segments).map((fix) => detectStops(state, fix));
  outputs.push(flushStopDetector(state));
  return {
    points: outputs.flatMap((output) => output.points),
    spansS: outputs
      .flatMap((output) => output.closedStops)
      .map(({ from, to }) => [getElapsedS(from), getElapsedS(to)]),
  };
}

test.each([
  ["a 4-minute pause", [WALK, { durationS: 240 }, WALK], [[200, 430]]],
  ["a 150 s pause", [WALK, { durationS: 150 }, WALK], []],
  ["a walk at 0.5 m/s", [{ durationS: 1200, speedMps: 0.5 }], []],
  ["a pause that ends the track", [WALK, { durationS: 240 }], [[200, 430]]],
  [
    "two pauses 84 m apart",
    [
      WALK,
      { durationS: 300 },
      { durationS: 60, speedMps: 1.4 },
      { durationS: 300 },
      WALK,
    ],
    [
      [200, 490],
      [560, 850],
    ],
  ],
  [
    "a stay whose position is 120 m off for 10 minutes",
    [
      WALK,
      { durationS: 600 },
      { durationS: 600, northM: 120 },
      { durationS: 600 },
      WALK,
    ],
    [[200, 1990]],
  ],
  [
    "a pause with an outlier",
    [
      WALK,
      { durationS: 100 },
      { durationS: 20, northM: 90 },
      { durationS: 100 },
      WALK,
    ],
    [[200, 410]],
  ],
])("finds the stop spans of %s", (_, segments, expectedSpansS) => {
  expect(detectRoute(segments).spansS).toEqual(expectedSpansS);
});

test("replaces the fixes of a stop with its first and last point", () => {
  const { points } = detectRoute([{ durationS: 600 }]);
  expect(points.map(({ at }) => getElapsedS(at))).toEqual([0, 590]);
});

test("drops an offset that is pending when the track ends in a stop", () => {
  const { points } = detectRoute([
    { durationS: 600 },
    { durationS: 60, northM: 90 },
  ]);
  expect(points).toHaveLength(2);
});
