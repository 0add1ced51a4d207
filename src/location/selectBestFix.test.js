import { buildFix, getTimestamp } from "../../test/support/builders/trackFixes";
import selectBestFix from "./selectBestFix";

const NOW_MS = getTimestamp(0);

function buildAgedFix(ageS, accuracyM, speedMps = 0) {
  return buildFix(-ageS, 0, { accuracyM, speedMps });
}

test.each([
  [
    "an accurate fix over a newer inaccurate one",
    buildAgedFix(10, 5),
    buildAgedFix(0, 40),
  ],
  [
    "the newest fix when driving",
    buildAgedFix(0, 40, 15),
    buildAgedFix(10, 5, 15),
  ],
  [
    "the newer of two equally accurate fixes",
    buildAgedFix(2, 10),
    buildAgedFix(20, 10),
  ],
  [
    "a known accuracy over a negative one",
    buildAgedFix(5, 20),
    buildAgedFix(0, -1),
  ],
  [
    "a known accuracy over null",
    buildAgedFix(5, 20),
    buildAgedFix(0, null, null),
  ],
])("prefers %s", (_, expectedFix, otherFix) => {
  expect(selectBestFix([otherFix, expectedFix], NOW_MS)).toBe(expectedFix);
});

test("skips an accurate fix that is a jump from the others", () => {
  const outlier = buildFix(0, 2000, { accuracyM: 3 });
  const expectedFix = buildAgedFix(2, 10);

  expect(
    selectBestFix([outlier, expectedFix, buildAgedFix(4, 10)], NOW_MS),
  ).toBe(expectedFix);
});

test("keeps the newest fix of a drive at 40 m/s", () => {
  const fixes = [0, -5, -10].map((elapsedS) =>
    buildFix(elapsedS, elapsedS * 40, { speedMps: 40 }),
  );

  expect(selectBestFix(fixes, NOW_MS)).toBe(fixes[0]);
});

test.each([
  ["30 s old", buildAgedFix(30, 50)],
  ["dated 1 s ahead", buildAgedFix(-1, 5)],
])("accepts a fix %s", (_, fix) => {
  expect(selectBestFix([fix], NOW_MS)).toBe(fix);
});

test.each([
  ["no fix", []],
  ["a fix older than 30 s", [buildAgedFix(31, 5)]],
  ["a fix dated 5 minutes ahead", [buildAgedFix(-300, 5)]],
  ["a fix with accuracyM over 50", [buildAgedFix(0, 51)]],
  ["a fix without coordinates", [buildFix(0, 0, { lat: null })]],
])("returns null for %s", (_, fixes) => {
  expect(selectBestFix(fixes, NOW_MS)).toBeNull();
});
