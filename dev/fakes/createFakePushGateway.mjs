import { setTimeout as sleep } from "node:timers/promises";

/** A PushGateway that records in memory. `onSend(push)` is awaited for each successful send. */
export default function createFakePushGateway({ onSend } = {}) {
  const registeredTokens = new Set();
  const expiredTokens = new Set();
  const sentPushes = [];
  let attemptCount = 0;
  let remainingFailureCount = 0;
  let delayMs = 0;

  return {
    async register(token) {
      registeredTokens.add(token);
      return { isDeliverable: true };
    },

    async send(push) {
      attemptCount += 1;
      await sleep(delayMs);
      if (remainingFailureCount > 0) {
        remainingFailureCount -= 1;
        throw new Error(`send attempt ${attemptCount} was set to fail`);
      }
      if (expiredTokens.has(push.to)) {
        return { isTokenExpired: true };
      }
      sentPushes.push(push);
      await onSend?.(push);
      return { isTokenExpired: false };
    },

    getRegisteredTokens: () => [...registeredTokens],
    getSentPushes: () => [...sentPushes],
    getAttemptCount: () => attemptCount,
    expireToken: (token) => expiredTokens.add(token),
    failNextSends(count) {
      remainingFailureCount = count;
    },
    setDelayMs(value) {
      delayMs = value;
    },
  };
}
