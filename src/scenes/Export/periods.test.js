import { getPresets, setPeriodEnd } from "./periods";

const MONDAY = 2;

test("lastWeek starts on the locale's first weekday", () => {
  expect(getPresets("2027-01-10", MONDAY).lastWeek).toEqual({
    fromDay: "2026-12-28",
    toDay: "2027-01-03",
  });
});

test("lastMonth covers the whole of a shorter month", () => {
  expect(getPresets("2027-03-31", MONDAY).lastMonth).toEqual({
    fromDay: "2027-02-01",
    toDay: "2027-02-28",
  });
});

test("a start after the end moves the end along", () => {
  expect(
    setPeriodEnd(
      { fromDay: "2027-01-01", toDay: "2027-01-05" },
      "fromDay",
      "2027-01-09",
    ),
  ).toEqual({ fromDay: "2027-01-09", toDay: "2027-01-09" });
});
