import { DAY_MS } from "../time.js";

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const MIDNIGHT_PATTERN =
  /(?:t|,?\s+)(?:0?0:00(?::00(?:\.0+)?)?z?|12:00(?::00)?\s?am)$/;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?$/;
const DAY_AND_NAME_PATTERN =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,})\.?[-/, ]*(\d{4}|\d\d)$/;
const NAME_AND_DAY_PATTERN =
  /^([a-z]{3,})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/;

/**
 * Returns `{ dayFirst, monthFirst, separator }`: the day (YYYY-MM-DD or null)
 * that `text` means in each order. `separator` is set only for numeric dates
 * that end in the year, the one form whose order is open.
 */
export default function parseDate(text) {
  const dateText = text
    .toLowerCase()
    .replace(WEEKDAY_PATTERN, "")
    .replace(MIDNIGHT_PATTERN, "");
  const match = YEAR_LAST_PATTERN.exec(dateText);
  if (!match) {
    const day = parseUnambiguousDate(dateText);
    return { dayFirst: day, monthFirst: day, separator: null };
  }
  const [, first, separator, second, year] = match;
  // "27-01-13" may also start with its year.
  const isYearKnown = year.length === 4 || separator !== "-";
  return {
    dayFirst: isYearKnown ? formatDay(year, second, first) : null,
    monthFirst: isYearKnown ? formatDay(year, first, second) : null,
    separator,
  };
}

function parseUnambiguousDate(text) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) {
    return formatDay(...yearFirst.slice(1).filter(Boolean));
  }
  const dayAndName = DAY_AND_NAME_PATTERN.exec(text);
  if (dayAndName) {
    const [, day, monthName, year] = dayAndName;
    return formatDay(year, getMonthNumber(monthName), day);
  }
  const nameAndDay = NAME_AND_DAY_PATTERN.exec(text);
  if (nameAndDay) {
    const [, monthName, day, year] = nameAndDay;
    return formatDay(year, getMonthNumber(monthName), day);
  }
  // A spreadsheet writes an unformatted date as its serial number.
  return /^[45]\d{4}$/.test(text)
    ? new Date(SPREADSHEET_EPOCH_MS + Number(text) * DAY_MS)
        .toISOString()
        .slice(0, 10)
    : null;
}

function getMonthNumber(name) {
  return MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1;
}

function formatDay(year, month, dayOfMonth) {
  const day = [
    year.padStart(4, "20"),
    ...[month, dayOfMonth].map((part) => String(part).padStart(2, "0")),
  ].join("-");
  return new Date(day).toJSON()?.startsWith(day) ? day : null;
}
