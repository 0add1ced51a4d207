import { createInstance } from "i18next";

import common from "~/i18n/locales/en/common.json";
import { combineDateAndTime, DAY_MS, HOUR_MS, MINUTE_MS } from "~/lib/time";

import { createFormatters, matchesSearch } from ".";

const i18n = createInstance();
i18n.init({ lng: "en", resources: { en: { translation: { common } } } });

const NOW_MS = combineDateAndTime("2027-01-12", "14:05");
const buildFormatters = (languageTag, uses24hourClock) =>
  createFormatters({ languageTag, uses24hourClock, t: i18n.t });
const formatters = buildFormatters("en-GB");

test.each([
  ["en-US", null, /^2:05\sPM$/],
  ["en-US", true, /^14:05$/],
  ["de-DE", null, /^14:05$/],
])(
  "formatTime in %s with uses24hourClock %s matches %s",
  (languageTag, uses24hourClock, expectedPattern) => {
    expect(
      buildFormatters(languageTag, uses24hourClock).formatTime(NOW_MS),
    ).toMatch(expectedPattern);
  },
);

test.each([
  ["formatTimeRange", [NOW_MS, NOW_MS + HOUR_MS], "14:05–15:05"],
  ["formatTimeRange", [NOW_MS, NOW_MS + DAY_MS], "14:05 – 13 Jan, 14:05"],
  ["formatDay", ["2027-01-11", NOW_MS], "Yesterday"],
  ["formatDay", ["2027-01-13", NOW_MS], "Tomorrow"],
  ["formatDay", ["2026-12-30", NOW_MS], "30 Dec 2026"],
  ["formatDateTime", [NOW_MS, NOW_MS], "Today, 14:05"],
  ["formatRecentTime", [NOW_MS, NOW_MS], "14:05"],
  ["formatRecentTime", [NOW_MS - DAY_MS, NOW_MS], "Yesterday, 14:05"],
  ["formatDuration", [0], "0 min"],
  ["formatDuration", [45_000], "45 s"],
  ["formatDuration", [68 * MINUTE_MS], "1 h 8 min"],
  ["formatDuration", [2 * HOUR_MS], "2 h"],
  ["formatElapsed", [14_000], "0:14"],
  ["formatElapsed", [2 * HOUR_MS + 67_000], "2:01:07"],
  ["formatAge", [NOW_MS + HOUR_MS, NOW_MS], "just now"],
  ["formatAge", [NOW_MS - 150_000, NOW_MS], "2 min ago"],
  ["formatAge", [NOW_MS - 200 * MINUTE_MS, NOW_MS], "3 h ago"],
  ["formatAge", [NOW_MS - DAY_MS, NOW_MS], "yesterday"],
  ["formatAge", [NOW_MS - 3 * DAY_MS, NOW_MS], "3 days ago"],
  ["formatDistanceKm", [2000], "2.0 km"],
  ["formatBytes", [0], "0 B"],
  ["formatBytes", [1536], "1.5 KB"],
  ["formatBytes", [209_715_200], "200 MB"],
])("%s of %j is %s", (name, parameters, expectedText) => {
  expect(formatters[name](...parameters)).toBe(expectedText);
});

describe("parseDecimal", () => {
  test.each([
    ["de-DE", "3,5", 3.5],
    ["de-DE", "3.5", 3.5],
    ["de-DE", "1,234", 1.234],
    ["de-DE", "1.234,5", 1234.5],
    ["en-US", " -3,5 ", -3.5],
    ["en-US", "0,125", 0.125],
    ["en-US", "1,234,567", 1234567],
    ["en-US", "0", 0],
    ["en-US", " ", null],
    ["fr-FR", "1\u202f234,5", 1234.5],
  ])("in %s reads %j as %s", (languageTag, text, value) => {
    expect(buildFormatters(languageTag).parseDecimal(text)).toEqual({ value });
  });

  test.each([
    ["en-US", "1,234", "ambiguous"],
    ["de-DE", "1.234", "ambiguous"],
    ["en-US", "12 kg", "invalid"],
    ["en-US", "1.2.3", "invalid"],
    ["en-US", "1e3", "invalid"],
    ["en-US", "-", "invalid"],
  ])("in %s reports %j as %s", (languageTag, text, error) => {
    expect(buildFormatters(languageTag).parseDecimal(text)).toEqual({ error });
  });

  test.each(["en-US", "de-DE", "sv-SE", "ar-EG", "fa-IR"])(
    "in %s reads back formatDecimalInput",
    (languageTag) => {
      const { formatDecimalInput, parseDecimal } = buildFormatters(languageTag);
      expect(parseDecimal(formatDecimalInput(-1.234))).toEqual({
        value: -1.234,
      });
    },
  );
});

test.each([
  ["nunez jose", true],
  ["", true],
  ["jose berg", false],
])("matchesSearch of José Núñez with %j is %s", (query, isExpected) => {
  expect(matchesSearch("José Núñez", query)).toBe(isExpected);
});
