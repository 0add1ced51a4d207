// Jest runs in America/New_York, which changes its offset on 2027-03-14 and 2027-11-07.
import {
  addDays,
  combineDateAndTime,
  getDayDifference,
  getDayRange,
  getWeekDateKeys,
  HOUR_MS,
  listDateKeys,
  toDateKey,
} from ".";

test("toDateKey uses the local day, not the UTC day", () => {
  expect(toDateKey(Date.parse("2027-01-13T03:00:00Z"))).toBe("2027-01-12");
});

test.each([
  ["2027-01-12", 24],
  ["2027-03-14", 23],
  ["2027-11-07", 25],
])("getDayRange(%s) spans %i hours", (dateKey, expectedHours) => {
  const { startMs, endMs } = getDayRange(dateKey);
  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test("addDays crosses a 25-hour day", () => {
  expect(addDays("2027-11-07", 1)).toBe("2027-11-08");
});

test("getDayDifference counts a 23-hour day as one day", () => {
  expect(getDayDifference("2027-03-14", "2027-03-15")).toBe(1);
});

test("combineDateAndTime keeps the wall-clock time after an offset change", () => {
  expect(combineDateAndTime("2027-03-14", "10:00")).toBe(
    Date.parse("2027-03-14T10:00:00-04:00"),
  );
});

test("listDateKeys includes both ends", () => {
  expect(listDateKeys("2026-12-31", "2027-01-02")).toEqual([
    "2026-12-31",
    "2027-01-01",
    "2027-01-02",
  ]);
});

test.each([
  [1, "2027-01-10"],
  [2, "2027-01-04"],
  [7, "2027-01-09"],
])(
  "with firstWeekday %i, the week of Sunday 2027-01-10 starts on %s",
  (firstWeekday, expectedKey) => {
    expect(getWeekDateKeys("2027-01-10", firstWeekday)[0]).toBe(expectedKey);
  },
);
