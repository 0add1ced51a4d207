import { MINUTE_MS } from "~/lib/time";

import {
  buildWorkday,
  getInstant,
  REPORT_DAY,
  SITE,
} from "../../../test/support/builders/reportBuilders";
import { buildTask } from "../../../test/support/builders/taskBuilders";
import buildDayReport from "./buildDayReport";

const NEXT_DAY = "2027-01-07";
const WORKDAY = buildWorkday("maya");
const [START_ENTRY] = WORKDAY.history;

function buildReport({
  day = REPORT_DAY,
  nowMs = getInstant("12:00", NEXT_DAY),
  task,
  ...records
} = {}) {
  return buildDayReport(
    {
      tasks: [{ ...buildTask(), ...WORKDAY.task, ...task }],
      history: WORKDAY.history,
      statusEntries: WORKDAY.statusEntries,
      tracks: [{ ...WORKDAY.track, stops: WORKDAY.stops }],
      ...records,
    },
    day,
    nowMs,
  );
}

const getTaskReport = (options) => buildReport(options).taskReports[0];
const addEntry = (fields) => [
  ...WORKDAY.history,
  { ...START_ENTRY, toStatus: null, ...fields },
];

test("totals the time on duty, distance, stops and tasks", () => {
  expect(buildReport()).toMatchObject({
    statuses: { durationMs: 150 * MINUTE_MS },
    distanceM: 12_340,
    stopCount: 2,
    doneCount: 1,
    totalCount: 1,
  });
});

test("names the task of each stop", () => {
  expect(buildReport().stops).toMatchObject([
    { task: { title: "Service boiler" } },
    { task: null },
  ]);
});

describe("a task's times", () => {
  test("compare the visit with the plan", () => {
    expect(getTaskReport()).toMatchObject({
      visit: { from: getInstant("09:30"), to: getInstant("10:15") },
      startDelayMs: 30 * MINUTE_MS,
      stopMs: 50 * MINUTE_MS,
    });
  });

  test("run until now while it is in progress", () => {
    const nowMs = getInstant("09:45");

    expect(
      getTaskReport({
        task: { status: "in_progress" },
        history: [START_ENTRY],
        nowMs,
      }).visit,
    ).toMatchObject({ to: nowMs, isOngoing: true });
  });

  test("leave out a previous assignee's work", () => {
    expect(
      getTaskReport({ task: { assigneeId: "tom", status: "cancelled" } }).visit,
    ).toBeNull();
  });

  test("put an overdue task on the day that it was worked, outside the counter", () => {
    const task = {
      scheduledDate: "2027-01-04",
      plannedStart: null,
      plannedEnd: null,
    };

    expect(buildReport({ task })).toMatchObject({
      taskReports: [{ task }],
      totalCount: 0,
    });
  });
});

describe("evidence", () => {
  test.each([
    ["matched", {}, addEntry({ event: "nfc", nfcMatch: true })],
    ["wrong", {}, addEntry({ event: "nfc", nfcMatch: false })],
    ["waived", { nfcWaivedBy: "dana" }, WORKDAY.history],
    ["missing", {}, WORKDAY.history],
  ])("gives the tag as %s", (expectedTag, task, history) => {
    expect(
      getTaskReport({ task: { nfcTagId: "tag", ...task }, history }).tag,
    ).toBe(expectedTag);
  });

  test("gives a start 1 km from the pin as offSite", () => {
    expect(
      getTaskReport({ task: { lat: SITE.lat + 0.009 } }).arrival.verdict,
    ).toBe("offSite");
  });

  test("gives the form as submitted after a form entry", () => {
    expect(
      getTaskReport({
        task: { formTemplateId: "form" },
        history: addEntry({ event: "form" }),
      }).form,
    ).toBe("submitted");
  });
});

describe("across midnight", () => {
  const points = [
    { at: getInstant("23:00"), lat: 42.0, lng: -71 },
    { at: getInstant("23:50"), lat: 42.3, lng: -71 },
    { at: getInstant("00:20", NEXT_DAY), lat: 42.3, lng: -71 },
    { at: getInstant("03:00", NEXT_DAY), lat: 42.4, lng: -71 },
  ];
  const stops = [{ ...points[1], from: points[1].at, to: points[2].at }];
  const track = {
    startedAt: points[0].at,
    endedAt: points[3].at,
    distanceM: 40_000,
    stopCount: 1,
    stops,
    chunks: [{ points }],
  };
  const buildBothDays = (records) =>
    [REPORT_DAY, NEXT_DAY].map((day) => buildReport({ day, ...records }));

  test("divides a track's distance where it was at midnight", () => {
    expect(buildBothDays({ tracks: [track] })).toMatchObject([
      { distanceM: expect.closeTo(30_000) },
      { distanceM: expect.closeTo(10_000) },
    ]);
  });

  test("divides it by time while its points are missing", () => {
    expect(buildBothDays({ tracks: [{ ...track, chunks: [] }] })).toMatchObject(
      [{ distanceM: 10_000 }, { distanceM: 30_000 }],
    );
  });

  test("counts a stop on the day that it began", () => {
    expect(buildBothDays({ tracks: [track] })).toMatchObject([
      { stopCount: 1 },
      { stopCount: 0, stops: [] },
    ]);
  });

  test("divides a status", () => {
    const statusEntries = [
      { status: "Working", kind: "work", at: getInstant("23:00") },
      {
        status: "Off duty",
        kind: "offDuty",
        at: getInstant("02:00", NEXT_DAY),
      },
    ];

    expect(
      buildBothDays({ statusEntries }).map(
        ({ statuses }) => statuses.durationMs / MINUTE_MS,
      ),
    ).toEqual([60, 120]);
  });
});
