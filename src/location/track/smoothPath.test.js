import { buildFix } from "../../../test/support/builders/trackFixes";
import { getDistanceM, getLegs } from "./geometry";
import { createSmootherState, flushSmoother, smoothPath } from "./smoothPath";

const POINT_COUNT = 21;
const MIDDLE_INDEX = 10;

function smoothPoints(points) {
  const state = createSmootherState();
  return [
    ...points.flatMap((point) => smoothPath(state, point)),
    ...flushSmoother(state),
  ];
}

function getLengthM(points) {
  return getLegs(points).reduce((sum, leg) => sum + getDistanceM(...leg), 0);
}

/** Builds a 280 m walk to the east. getOverrides(index) gives the overrides of buildFix. */
function buildWalk(getOverrides) {
  return Array.from({ length: POINT_COUNT }, (_, index) =>
    buildFix(index * 10, index * 14, getOverrides(index)),
  );
}

function buildZigzag(middleOverrides) {
  return buildWalk((index) => ({
    northM: index % 2 === 0 ? 8 : -8,
    accuracyM: 15,
    ...(index === MIDDLE_INDEX && middleOverrides),
  }));
}

test("shortens a zigzag of 425 m to the 280 m that were walked", () => {
  expect(Math.abs(getLengthM(smoothPoints(buildZigzag())) - 280)).toBeLessThan(
    14,
  );
});

test("removes most of the 115 m that a spike adds", () => {
  const points = buildWalk((index) => ({
    northM: index === MIDDLE_INDEX ? 70 : 0,
  }));
  expect(getLengthM(smoothPoints(points))).toBeLessThan(280 + 35);
});

test("keeps a corner whose legs match the reported speed", () => {
  const points = [
    buildFix(0, 0),
    buildFix(10, 14),
    buildFix(20, 28),
    buildFix(30, 28, { northM: 14 }),
    buildFix(40, 28, { northM: 28 }),
  ];
  expect(getLengthM(smoothPoints(points))).toBeCloseTo(56, 0);
});

test("returns each point once, in order", () => {
  const points = buildZigzag({ isStop: true });
  expect(smoothPoints(points).map(({ at }) => at)).toEqual(
    points.map(({ at }) => at),
  );
});

test.each([
  ["the first point", {}, 0],
  ["the last point", {}, POINT_COUNT - 1],
  ["a stop", { isStop: true }, MIDDLE_INDEX],
  ["the start of a gap", { isAfterGap: true }, MIDDLE_INDEX - 1],
  ["the end of a gap", { isAfterGap: true }, MIDDLE_INDEX],
])("does not move %s", (_, middleOverrides, index) => {
  const points = buildZigzag(middleOverrides);
  expect(smoothPoints(points)[index]).toEqual(points[index]);
});

test("holds back the last 6 points", () => {
  const state = createSmootherState();
  expect(
    buildZigzag().flatMap((point) => smoothPath(state, point)),
  ).toHaveLength(POINT_COUNT - 6);
});
