import { MINUTE_MS, toDateKey, toTimeKey } from "~/lib/time";

/** Spreadsheets read this form as a date and time in every locale. */
export function formatInstant(instantMs) {
  return Number.isFinite(instantMs)
    ? `${toDateKey(instantMs)} ${toTimeKey(instantMs)}`
    : null;
}

/** Rounds down, as the screens do. */
export function toMinutes(durationMs) {
  return Math.floor(durationMs / MINUTE_MS);
}
