import { createScale, convertTimeToX } from "~/lib/gantt";
import { getDayRange } from "~/lib/time";

import {
  buildDayTask,
  buildWindow,
  DAY,
  getTime,
} from "../../../test/support/builders/dispatchBuilders";
import getSlotStart from "./getSlotStart";
import { findRepeatError, listRepeatDays } from "./repeat";
import {
  createDefaultSchedule,
  moveToDay,
  setEndTime,
  setStartTime,
} from "./schedule";

const OVERNIGHT = {
  ...buildWindow("22:00", "23:00"),
  plannedEnd: getTime("02:00", "2027-01-13"),
};
const SPRING_CLOCK_CHANGE_DAY = "2027-03-14";

test("starts a new task at the next half hour today, and at 09:00 on another day", () => {
  const nowMs = getTime("10:42");

  expect(createDefaultSchedule(DAY, nowMs)).toEqual(
    buildWindow("11:00", "12:00"),
  );
  expect(createDefaultSchedule("2027-01-13", nowMs)).toEqual(
    buildWindow("09:00", "10:00", "2027-01-13"),
  );
});

test("keeps the duration when the start changes", () => {
  expect(setStartTime(buildWindow("10:00", "11:30"), "14:00")).toEqual(
    buildWindow("14:00", "15:30"),
  );
});

test("keeps an overnight window's end on the next day", () => {
  expect(setEndTime(OVERNIGHT, "04:00").plannedEnd).toBe(
    getTime("04:00", "2027-01-13"),
  );
});

test("returns an overnight window to one day when the end fits after the start", () => {
  expect(setEndTime(OVERNIGHT, "23:30")).toEqual(buildWindow("22:00", "23:30"));
});

test("keeps the times of day across a clock change", () => {
  expect(moveToDay(OVERNIGHT, "2027-03-13")).toMatchObject({
    plannedStart: getTime("22:00", "2027-03-13"),
  });
  expect(
    moveToDay(buildWindow("10:00", "11:00"), SPRING_CLOCK_CHANGE_DAY),
  ).toEqual(buildWindow("10:00", "11:00", SPRING_CLOCK_CHANGE_DAY));
});

test("keeps the duration of a window that starts in the skipped hour", () => {
  expect(
    moveToDay(buildWindow("02:00", "03:00"), SPRING_CLOCK_CHANGE_DAY),
  ).toEqual(buildWindow("03:00", "04:00", SPRING_CLOCK_CHANGE_DAY));
});

test("starts a tapped slot after the task that ends within it", () => {
  const scale = createScale(getDayRange(DAY));
  const tasks = [buildDayTask("earlier", buildWindow("09:00", "10:15"))];

  expect(
    getSlotStart(scale, convertTimeToX(scale, getTime("10:25")), tasks),
  ).toBe(getTime("10:15"));
});

test("repeats on the chosen weekdays, including the last day", () => {
  expect(
    listRepeatDays(DAY, { weekdays: [1, 4], untilDay: "2027-01-18" }),
  ).toEqual(["2027-01-14", "2027-01-18"]);
});

test.each([
  [[], "2027-02-01", "weekdayRequired"],
  [[1], "2027-01-15", "noOccurrences"],
  [[1, 2, 3, 4, 5, 6, 7], "2027-07-30", null],
  [[1, 2, 3, 4, 5, 6, 7], "2027-07-31", "tooManyOccurrences"],
])(
  "a repeat on %j until %s has the error %s",
  (weekdays, untilDay, expectedReason) => {
    expect(findRepeatError(DAY, { weekdays, untilDay })).toBe(expectedReason);
  },
);
