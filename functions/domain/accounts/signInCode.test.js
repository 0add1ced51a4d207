import { extractCode, getRequestDelayMs } from "./signInCode.js";

const MINUTE_MS = 60_000;
const createTimes = (count, intervalMs) =>
  Array.from({ length: count }, (_, index) => index * intervalMs);

it.each([
  ["123456", "123456"],
  ["123 456", "123456"],
  [" 123-456\n", "123456"],
  ["12", "12"],
  ["1234567", "123456"],
  ["For 10 minutes, your code is 042917.", "042917"],
])("extractCode reads %j as %j", (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

it.each([
  ["no request", [], 0, 0],
  ["one request 10 s ago", [0], 10_000, 20_000],
  [
    "5 requests within an hour",
    createTimes(5, MINUTE_MS),
    5 * MINUTE_MS,
    55 * MINUTE_MS,
  ],
  [
    "10 requests within a day",
    createTimes(10, 60 * MINUTE_MS),
    600 * MINUTE_MS,
    840 * MINUTE_MS,
  ],
])(
  "getRequestDelayMs after %s",
  (_title, requestTimes, now, expectedDelayMs) => {
    expect(getRequestDelayMs(requestTimes, now)).toBe(expectedDelayMs);
  },
);
