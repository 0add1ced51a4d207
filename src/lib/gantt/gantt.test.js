import { combineDateAndTime, getDayRange } from "~/lib/time";

import {
  convertTimeToX,
  convertXToTime,
  createScale,
  getHourTicks,
  getInitialScrollX,
  layoutBars,
} from ".";

const DATE_KEY = "2027-01-12";
const HOUR_WIDTH = 60;
const scale = createScale(getDayRange(DATE_KEY), HOUR_WIDTH);

const getTime = (timeKey, dateKey = DATE_KEY) =>
  combineDateAndTime(dateKey, timeKey);
const buildTask = (start, end) => ({
  plannedStart: getTime(start),
  plannedEnd: getTime(end),
});
const getLaneIndexes = (tasks) =>
  layoutBars(tasks, scale).bars.map((bar) => bar.laneIndex);

describe("layoutBars", () => {
  test("keeps consecutive tasks in one lane", () => {
    expect(
      getLaneIndexes([
        buildTask("09:00", "10:00"),
        buildTask("10:00", "11:00"),
      ]),
    ).toEqual([0, 0]);
  });

  test("puts an overlapping task in the first free lane", () => {
    expect(
      getLaneIndexes([
        buildTask("09:00", "11:00"),
        buildTask("10:00", "12:00"),
        buildTask("11:00", "12:00"),
      ]),
    ).toEqual([0, 1, 0]);
  });

  test("separates short tasks whose minimum widths overlap", () => {
    expect(
      getLaneIndexes([
        buildTask("09:00", "09:05"),
        buildTask("09:05", "09:10"),
      ]),
    ).toEqual([0, 1]);
  });

  test("skips a task without both times", () => {
    expect(
      getLaneIndexes([{ plannedStart: null, plannedEnd: getTime("10:00") }]),
    ).toEqual([]);
  });

  test("skips a task that ends as the day starts", () => {
    expect(
      getLaneIndexes([
        {
          plannedStart: getTime("22:00", "2027-01-11"),
          plannedEnd: scale.startMs,
        },
      ]),
    ).toEqual([]);
  });

  test.each([
    [DATE_KEY, { isClippedStart: false, isClippedEnd: true }],
    ["2027-01-13", { isClippedStart: true, isClippedEnd: false }],
  ])("clips a 22:00 to 02:00 task on %s", (dateKey, expectedClipping) => {
    const task = {
      plannedStart: getTime("22:00"),
      plannedEnd: getTime("02:00", "2027-01-13"),
    };
    const { bars } = layoutBars(
      [task],
      createScale(getDayRange(dateKey), HOUR_WIDTH),
    );
    expect(bars[0]).toMatchObject({
      width: 2 * HOUR_WIDTH,
      ...expectedClipping,
    });
  });
});

test.each([
  ["2027-03-14", [0, 1, 3, 4]],
  ["2027-11-07", [0, 1, 1, 2]],
])("getHourTicks on %s starts with the hours %j", (dateKey, expectedHours) => {
  const ticks = getHourTicks(createScale(getDayRange(dateKey))).slice(0, 4);
  expect(ticks.map(({ timeMs }) => new Date(timeMs).getHours())).toEqual(
    expectedHours,
  );
});

test.each([
  [convertTimeToX(scale, getTime("10:20")), "10:15"],
  [0, "00:00"],
  [scale.width, "23:45"],
])("convertXToTime maps x %d to the slot at %s", (x, expectedTime) => {
  expect(convertXToTime(scale, x)).toBe(getTime(expectedTime));
});

test.each([
  [
    "two hours before now",
    [buildTask("06:00", "07:00"), buildTask("13:00", "15:00")],
    getTime("14:10"),
    12,
  ],
  [
    "near the first task when it is hours away",
    [buildTask("15:00", "16:00")],
    getTime("05:00"),
    13,
  ],
  [
    "near the last task when all are past",
    [buildTask("09:00", "10:00")],
    getTime("22:00"),
    7,
  ],
  [
    "at the first task on another day",
    [buildTask("13:30", "15:00")],
    getTime("09:00", "2027-01-11"),
    13,
  ],
  [
    "at 08:00 on another day with no task",
    [],
    getTime("15:00", "2027-01-11"),
    8,
  ],
])("getInitialScrollX opens %s", (_, tasks, nowMs, expectedHour) => {
  expect(getInitialScrollX(scale, layoutBars(tasks, scale).bars, nowMs)).toBe(
    expectedHour * HOUR_WIDTH,
  );
});
