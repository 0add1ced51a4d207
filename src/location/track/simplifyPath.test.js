import {
  buildFix,
  buildRoute,
  getElapsedS,
} from "../../../test/support/builders/trackFixes";
import {
  createSimplifierState,
  flushSimplifier,
  simplifyPath,
} from "./simplifyPath";

function getKeptSeconds(points) {
  const state = createSimplifierState();
  const keptPoints = [
    ...points.flatMap((point) => simplifyPath(state, point)),
    ...flushSimplifier(state),
  ];
  return keptPoints.map(({ at }) => getElapsedS(at));
}

function buildWalk(offsetsM) {
  return offsetsM.map(([eastM, northM], index) =>
    buildFix(index * 10, eastM, { northM }),
  );
}

test.each([
  [
    "the ends of a line with jitter",
    [
      [0, 0],
      [14, 2],
      [28, -2],
      [42, 0],
    ],
    [0, 30],
  ],
  [
    "a corner",
    [
      [0, 0],
      [14, 0],
      [28, 0],
      [28, 14],
      [28, 28],
    ],
    [0, 20, 40],
  ],
  [
    "a U-turn",
    [
      [0, 0],
      [14, 0],
      [28, 0],
      [14, 0],
      [0, 0],
    ],
    [0, 20, 40],
  ],
])("keeps %s", (_, offsetsM, expectedSeconds) => {
  expect(getKeptSeconds(buildWalk(offsetsM))).toEqual(expectedSeconds);
});

test.each([
  ["drops", 0.5, [0, 20]],
  ["keeps", 1.4, [0, 10, 20]],
  ["drops", 12, [0, 20]],
])("%s an offset of 6 m at %p m/s", (_, speedMps, expectedSeconds) => {
  const offsetsM = [
    [0, 0],
    [10 * speedMps, 6],
    [20 * speedMps, 0],
  ];
  expect(getKeptSeconds(buildWalk(offsetsM))).toEqual(expectedSeconds);
});

test("keeps a point every 90 s on a straight line", () => {
  expect(
    getKeptSeconds(buildRoute([{ durationS: 210, speedMps: 1.4 }])),
  ).toEqual([0, 90, 180, 200]);
});

test("keeps both ends of a gap", () => {
  const points = [
    buildFix(0, 0),
    buildFix(10, 14),
    buildFix(80, 112, { isAfterGap: true }),
    buildFix(90, 126),
  ];
  expect(getKeptSeconds(points)).toEqual([0, 10, 80, 90]);
});
