import assessArrival from "./assessArrival.js";

// On geolib's sphere, whose radius is 6,378,137 m.
const METERS_PER_DEGREE = 111_319;
const PIN = { lat: 0, lng: 0 };

function buildFix(distanceM, isMocked = false) {
  return { lat: distanceM / METERS_PER_DEGREE, lng: 0, isMocked };
}

test.each([
  [
    "150 m from the pin",
    buildFix(150),
    { verdict: "onSite", distanceM: 150, isFlagged: false },
  ],
  [
    "151 m from the pin",
    buildFix(151),
    { verdict: "offSite", distanceM: 151, isFlagged: true },
  ],
  [
    "a mocked fix on the pin",
    buildFix(0, true),
    { verdict: "mocked", distanceM: 0, isFlagged: true },
  ],
  ["no fix", null, { verdict: "noFix", distanceM: null, isFlagged: true }],
  [
    "an entry without coordinates",
    { lat: null, lng: null },
    { verdict: "noFix", distanceM: null, isFlagged: true },
  ],
])("assesses %s", (_title, fix, expectedArrival) => {
  expect(assessArrival(PIN, fix)).toEqual(expectedArrival);
});

test("a matching scan excuses a missing fix", () => {
  expect(assessArrival(PIN, null, { hasMatchingScan: true }).isFlagged).toBe(
    false,
  );
});

test("a matching scan does not excuse a distant fix", () => {
  expect(
    assessArrival(PIN, buildFix(900), { hasMatchingScan: true }).isFlagged,
  ).toBe(true);
});

test("a task without a pin is never flagged", () => {
  expect(assessArrival({ lat: null, lng: null }, null)).toEqual({
    verdict: "noPin",
    distanceM: null,
    isFlagged: false,
  });
});
