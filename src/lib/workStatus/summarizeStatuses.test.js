import { combineDateAndTime, getDayRange, HOUR_MS } from "~/lib/time";

import summarizeStatuses from "./summarizeStatuses";

const YESTERDAY = "2027-01-10";
const TODAY = "2027-01-11";
const KINDS = { Working: "work", Lunch: "break", "Off duty": "offDuty" };

function buildEntry(status, time, day = TODAY) {
  return { status, kind: KINDS[status], at: combineDateAndTime(day, time) };
}

function summarizeDay(entries, { day = TODAY, nowMs = Infinity } = {}) {
  return summarizeStatuses(entries, { ...getDayRange(day), nowMs });
}

function listHours({ totals }) {
  return totals.map(({ status, durationMs }) => [status, durationMs / HOUR_MS]);
}

describe("summarizeStatuses", () => {
  const workday = [
    buildEntry("Working", "08:00"),
    buildEntry("Lunch", "12:00"),
    buildEntry("Working", "12:30"),
    buildEntry("Off duty", "16:00"),
  ];

  test("sums each status, longest first, and leaves out off duty", () => {
    expect(listHours(summarizeDay(workday))).toEqual([
      ["Working", 7.5],
      ["Lunch", 0.5],
    ]);
  });

  test("does not depend on the order of the entries", () => {
    expect(summarizeDay([...workday].reverse())).toEqual(summarizeDay(workday));
  });

  test("counts the current status up to nowMs and ignores later entries", () => {
    const nowMs = combineDateAndTime(TODAY, "10:00");
    expect(listHours(summarizeDay(workday, { nowMs }))).toEqual([
      ["Working", 2],
    ]);
  });

  test("splits a status that spans midnight between both days", () => {
    const entries = [
      buildEntry("Working", "22:00", YESTERDAY),
      buildEntry("Off duty", "06:00"),
    ];
    expect(summarizeDay(entries, { day: YESTERDAY }).durationMs).toBe(
      2 * HOUR_MS,
    );
    expect(summarizeDay(entries).durationMs).toBe(6 * HOUR_MS);
  });

  test("caps an unchanged status at 16 hours", () => {
    const { segments } = summarizeDay([
      buildEntry("Working", "13:00", YESTERDAY),
    ]);
    expect(segments).toMatchObject([
      { to: combineDateAndTime(TODAY, "05:00"), isCapped: true },
    ]);
  });

  test("counts elapsed time on the day that daylight saving time starts", () => {
    const day = "2027-03-14";
    const entries = [
      buildEntry("Working", "00:00", day),
      buildEntry("Off duty", "06:00", day),
    ];
    expect(summarizeDay(entries, { day }).durationMs).toBe(5 * HOUR_MS);
  });

  test("returns no totals without entries", () => {
    expect(summarizeDay([])).toEqual({
      segments: [],
      totals: [],
      durationMs: 0,
    });
  });
});
