import { buildFix } from "../../../test/support/builders/trackFixes";
import {
  getDistanceFromSegmentM,
  getDistanceM,
  getImpliedSpeedMps,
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
