// "9:00", "09:00:00", "9.30", "9h30", "0900" and "9", each with an optional AM or PM.
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?::\d\d(?:\.\d+)?)?)?\s*(?:([ap])\.?\s?m?\.?|h|hrs|uhr)?$/;
const TIMES_BY_NAME = new Map([
  ["noon", "12:00"],
  ["midnight", "00:00"],
  ["24:00", "00:00"],
  ["24:00:00", "00:00"],
]);

/** Returns `text` as HH:mm, or null when it is not a time of day. */
export default function parseTime(text) {
  const lowerCaseText = text.toLowerCase();
  if (TIMES_BY_NAME.has(lowerCaseText)) {
    return TIMES_BY_NAME.get(lowerCaseText);
  }
  const match = TIME_PATTERN.exec(lowerCaseText);
  // A spreadsheet writes an unformatted time as a fraction of a day: 0.25 is 06:00.
  if (!match || lowerCaseText.startsWith("0.")) {
    return null;
  }
  const [, hourText, minuteText = "00", meridiem] = match;
  const hour = toHourOfDay(Number(hourText), meridiem);
  return hour <= 23 && Number(minuteText) <= 59
    ? `${String(hour).padStart(2, "0")}:${minuteText}`
    : null;
}

function toHourOfDay(hour, meridiem) {
  if (!meridiem) {
    return hour;
  }
  if (hour > 12) {
    return meridiem === "p" ? hour : NaN;
  }
  return (hour % 12) + (meridiem === "p" ? 12 : 0);
}
