import { buildFix } from "../../../test/support/builders/trackFixes";
import {
  getDistanceFromSegmentM,
  getDistanceM,
  getImpliedSpeedMps,
  getWeightedCenter,
} from "./geometry";

test("getDistanceM does not round", () => {
  expect(getDistanceM(buildFix(0, 0), buildFix(10, 0.4))).toBeCloseTo(0.4);
});

test.each([
  ["beside the segment", buildFix(5, 50, { northM: 20 }), 20],
  ["beyond its end", buildFix(5, 130), 30],
])("getDistanceFromSegmentM measures a point %s", (_, point, expectedM) => {
  expect(
    getDistanceFromSegmentM(point, buildFix(0, 0), buildFix(10, 100)),
  ).toBeCloseTo(expectedM, 0);
});

test("getImpliedSpeedMps divides distance by duration", () => {
  expect(getImpliedSpeedMps(buildFix(0, 0), buildFix(10, 25))).toBeCloseTo(
    2.5,
    1,
  );
});

test("getWeightedCenter lies nearer to the point with more weight", () => {
  const points = [
    { lat: 0, lng: 0 },
    { lat: 4, lng: 8 },
  ];
  expect(getWeightedCenter(points, [1, 3])).toEqual({ lat: 3, lng: 6 });
});

test("getWeightedCenter averages across the antimeridian", () => {
  const points = [
    { lat: 0, lng: 179 },
    { lat: 0, lng: -177 },
  ];
  expect(getWeightedCenter(points, [1, 1]).lng).toBe(-179);
});
