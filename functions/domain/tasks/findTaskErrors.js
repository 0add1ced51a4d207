import { DAY_MS, HOUR_MS } from "../time.js";
import normalizeTaskFields from "./normalizeTaskFields.js";
import { DEFAULT_TASK_FIELDS, MAX_LENGTHS, MAX_WINDOW_DAYS } from "./schema.js";

// The extra hour admits a window of 7 calendar days across a clock change.
const MAX_WINDOW_MS = MAX_WINDOW_DAYS * DAY_MS + HOUR_MS;
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const DAY_PATTERN = /^20\d\d-\d\d-\d\d$/;
const MIN_PHONE_DIGIT_COUNT = 3;

/** Returns `{ [field]: reason }`, which is empty for a valid task. */
export default function findTaskErrors(fields) {
  const task = { ...DEFAULT_TASK_FIELDS, ...normalizeTaskFields(fields) };
  const reasons = {
    title: task.title ? null : "titleRequired",
    address:
      task.subtype === "address" && !task.address ? "addressRequired" : null,
    lat: findPinError(task),
    scheduledDate: findDateError(task),
    plannedEnd: findWindowError(task),
    contactPhone: findPhoneError(task),
    ...findLengthErrors(task),
  };
  return Object.fromEntries(
    Object.entries(reasons).filter(([, reason]) => reason),
  );
}

function findLengthErrors(task) {
  return Object.fromEntries(
    Object.entries(MAX_LENGTHS)
      .filter(([name, maxLength]) => task[name]?.length > maxLength)
      .map(([name]) => [name, `${name}TooLong`]),
  );
}

function findPinError({ subtype, lat, lng }) {
  if (lat === null && lng === null) {
    return subtype === "address" ? "pinRequired" : null;
  }
  const isValid = isWithinRange(lat, 90) && isWithinRange(lng, 180);
  return isValid ? null : "invalidPin";
}

function isWithinRange(degrees, maxDegrees) {
  return Number.isFinite(degrees) && Math.abs(degrees) <= maxDegrees;
}

function findDateError({ scheduledDate, plannedStart }) {
  if (!isCalendarDay(scheduledDate)) {
    return "invalidDate";
  }
  if (plannedStart === null) {
    return null;
  }
  // Day queries filter by scheduledDate, so plannedStart must be on that day in some time zone.
  const offsetMs = plannedStart - Date.parse(scheduledDate);
  const isOnDay =
    offsetMs >= -MAX_UTC_OFFSET_MS && offsetMs < DAY_MS + MAX_UTC_OFFSET_MS;
  return isOnDay ? null : "startNotOnDate";
}

function isCalendarDay(day) {
  // Date rolls 30 February over to March, and toJSON gives null for an invalid date.
  return DAY_PATTERN.test(day) && new Date(day).toJSON()?.startsWith(day);
}

function findWindowError({ plannedStart, plannedEnd }) {
  if (plannedStart === null || plannedEnd === null) {
    return null;
  }
  if (plannedEnd <= plannedStart) {
    return "endBeforeStart";
  }
  return plannedEnd - plannedStart > MAX_WINDOW_MS ? "windowTooLong" : null;
}

function findPhoneError({ contactPhone }) {
  if (contactPhone === null) {
    return null;
  }
  const digitCount = contactPhone.replace(/\D/g, "").length;
  return digitCount < MIN_PHONE_DIGIT_COUNT ? "invalidContactPhone" : null;
}
