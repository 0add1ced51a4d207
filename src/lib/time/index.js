// An instant is epoch milliseconds. A dateKey is "YYYY-MM-DD" and a timeKey is "HH:mm", both in the phone's time zone.
import moment from "moment";

export const SECOND_MS = 1000;
export { DAY_MS, HOUR_MS, MINUTE_MS } from "@crewline/functions/domain/time";

const DATE_KEY_FORMAT = "YYYY-MM-DD";
const TIME_KEY_FORMAT = "HH:mm";
const DAYS_PER_WEEK = 7;

function parseDateKey(dateKey) {
  return moment(dateKey, DATE_KEY_FORMAT, true);
}

export function toDateKey(timeMs) {
  return moment(timeMs).format(DATE_KEY_FORMAT);
}

export function toTimeKey(timeMs) {
  return moment(timeMs).format(TIME_KEY_FORMAT);
}

export function addDays(dateKey, dayCount) {
  return parseDateKey(dateKey).add(dayCount, "days").format(DATE_KEY_FORMAT);
}

/** `endMs` is exclusive. The range is 23 or 25 hours long on a daylight saving change. */
export function getDayRange(dateKey) {
  return {
    startMs: parseDateKey(dateKey).valueOf(),
    endMs: parseDateKey(addDays(dateKey, 1)).valueOf(),
  };
}

/** Returns the number of calendar days, negative when `toKey` is before `fromKey`. */
export function getDayDifference(fromKey, toKey) {
  return moment.utc(toKey).diff(moment.utc(fromKey), "days");
}

export function combineDateAndTime(dateKey, timeKey) {
  return moment(
    `${dateKey} ${timeKey}`,
    `${DATE_KEY_FORMAT} ${TIME_KEY_FORMAT}`,
    true,
  ).valueOf();
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getIsoWeekday(dateKey) {
  return parseDateKey(dateKey).isoWeekday();
}

/** Both ends are included. */
export function listDateKeys(fromKey, toKey) {
  const length = getDayDifference(fromKey, toKey) + 1;
  return Array.from({ length }, (_, index) => addDays(fromKey, index));
}

/** `firstWeekday` follows expo-localization: 1 is Sunday, 2 is Monday. */
export function getWeekDateKeys(dateKey, firstWeekday) {
  const weekday = parseDateKey(dateKey).day() + 1;
  const dayIndex = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstKey = addDays(dateKey, -dayIndex);
  return listDateKeys(firstKey, addDays(firstKey, DAYS_PER_WEEK - 1));
}
