const FIRST_DELAY_MS = 1000;

/** Doubles per failure up to `maxDelayMs`, with jitter so that phones do not retry in step. */
export default function getBackoffDelayMs(failureCount, maxDelayMs) {
  const delayMs = Math.min(
    FIRST_DELAY_MS * 2 ** (failureCount - 1),
    maxDelayMs,
  );
  return delayMs * (0.5 + Math.random() / 2);
}
