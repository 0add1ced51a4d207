import findTaskErrors from "./findTaskErrors.js";

const HOUR_MS = 3_600_000;
const START = Date.UTC(2027, 0, 12, 10);
const TASK = { title: "Replace air filters", scheduledDate: "2027-01-12" };

test.each([
  ["only a title and a date", {}],
  ["a title of 120 characters", { title: "x".repeat(120) }],
  ["a leap day", { scheduledDate: "2028-02-29" }],
  ["a start without an end", { plannedStart: START }],
  [
    "7 days across a clock change",
    { plannedStart: START, plannedEnd: START + 169 * HOUR_MS },
  ],
  [
    "a start at midnight in UTC+14",
    { plannedStart: Date.UTC(2027, 0, 11, 10) },
  ],
  ["a pin at 0, 0", { subtype: "address", address: "Buoy", lat: 0, lng: 0 }],
  [
    "a phone number with an extension",
    { contactPhone: "(617) 555-0142 ext. 12" },
  ],
  ["a blank phone number", { contactPhone: " " }],
])("accepts %s", (_title, fields) => {
  expect(findTaskErrors({ ...TASK, ...fields })).toEqual({});
});

test.each([
  ["a blank title", { title: " \n" }, { title: "titleRequired" }],
  [
    "a title of 121 characters",
    { title: "x".repeat(121) },
    { title: "titleTooLong" },
  ],
  [
    "an end before the start",
    { plannedStart: START, plannedEnd: START - 1 },
    { plannedEnd: "endBeforeStart" },
  ],
  [
    "an end at the start",
    { plannedStart: START, plannedEnd: START },
    { plannedEnd: "endBeforeStart" },
  ],
  [
    "a window over 7 days",
    { plannedStart: START, plannedEnd: START + 170 * HOUR_MS },
    { plannedEnd: "windowTooLong" },
  ],
  [
    "an Address task without address or pin",
    { subtype: "address" },
    { address: "addressRequired", lat: "pinRequired" },
  ],
  ["a latitude without a longitude", { lat: 42 }, { lat: "invalidPin" }],
  ["a latitude over 90", { lat: 91, lng: 0 }, { lat: "invalidPin" }],
  [
    "30 February",
    { scheduledDate: "2027-02-30" },
    { scheduledDate: "invalidDate" },
  ],
  [
    "month 13",
    { scheduledDate: "2027-13-01" },
    { scheduledDate: "invalidDate" },
  ],
  ["no date", { scheduledDate: null }, { scheduledDate: "invalidDate" }],
  [
    "a start two days after the date",
    { plannedStart: START + 48 * HOUR_MS },
    { scheduledDate: "startNotOnDate" },
  ],
  [
    "a phone number without digits",
    { contactPhone: "ask Carl" },
    { contactPhone: "invalidContactPhone" },
  ],
])("rejects %s", (_title, fields, expectedErrors) => {
  expect(findTaskErrors({ ...TASK, ...fields })).toEqual(expectedErrors);
});
