import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 50;

/**
 * Polls `getValue`, which may be asynchronous, and resolves to its first truthy
 * result. To retry a block of assertions, use Testing Library's `waitFor`.
 */
export default async function waitUntil(getValue, { timeoutMs = 30_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  const timeoutError = new Error(
    `waitUntil exceeded timeoutMs ${timeoutMs}: ${getValue}`,
  );
  while (performance.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await delay(POLL_INTERVAL_MS);
  }
  throw timeoutError;
}
