import { HOUR_MS, MINUTE_MS } from "../time.js";

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const RESEND_INTERVAL_MS = 30_000;
export const REQUEST_RETENTION_MS = 24 * HOUR_MS;

const REQUEST_LIMITS = [
  { maxCount: 1, windowMs: RESEND_INTERVAL_MS },
  { maxCount: 5, windowMs: HOUR_MS },
  { maxCount: 10, windowMs: REQUEST_RETENTION_MS },
];

/** Returns the time until the next request is allowed. `requestTimes` is ascending. */
export function getRequestDelayMs(requestTimes, now) {
  const delaysMs = REQUEST_LIMITS.filter(
    ({ maxCount }) => requestTimes.length >= maxCount,
  ).map(
    ({ maxCount, windowMs }) => requestTimes.at(-maxCount) + windowMs - now,
  );
  return Math.max(0, ...delaysMs);
}

/** Returns the code in typed or pasted `text`, such as "123 456" or the whole subject line. */
export function extractCode(text) {
  const [groupedCode] = text.match(/(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/) ?? [text];
  return groupedCode.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
