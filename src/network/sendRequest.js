import withTimeout, { TimeoutError } from "~/lib/async/withTimeout";

import NetworkError from "./NetworkError";

export const REQUEST_TIMEOUT_MS = 10_000;

const REASONS_BY_CODE = {
  "permission-denied": "notAllowed",
  "not-found": "notFound",
  "invalid-argument": "invalidInput",
  aborted: "contention",
  "resource-exhausted": "contention",
  cancelled: "unreachable",
  "deadline-exceeded": "unreachable",
  internal: "unreachable",
  unauthenticated: "unreachable",
  unavailable: "unreachable",
  unknown: "unreachable",
  // The app's functions attach `details` to every error, so these come from the transport.
  "functions/deadline-exceeded": "unreachable",
  "functions/internal": "unreachable",
  "functions/resource-exhausted": "contention",
  "functions/unavailable": "unreachable",
  "functions/unknown": "unreachable",
  "auth/network-request-failed": "unreachable",
  "auth/invalid-credential": "wrongCredentials",
  "auth/invalid-email": "wrongCredentials",
  "auth/user-not-found": "wrongCredentials",
  "auth/wrong-password": "wrongCredentials",
  "auth/user-disabled": "accountNotEnabled",
  "auth/too-many-requests": "tooManyAttempts",
  "auth/requires-recent-login": "recentSignInRequired",
  "auth/weak-password": "weakPassword",
};

export function toNetworkError(error) {
  // The SDK calls without a token when it could not reach Auth to refresh it.
  if (
    error instanceof TimeoutError ||
    error.code === "functions/unauthenticated"
  ) {
    return new NetworkError("unreachable", error.message);
  }
  const reason =
    error.details?.reason ?? REASONS_BY_CODE[error.code] ?? "serverError";
  return new NetworkError(reason, error.message, error.details?.values);
}

/** Runs an SDK call with a timeout, and rejects with a NetworkError. */
export default async function sendRequest(
  startRequest,
  timeoutMs = REQUEST_TIMEOUT_MS,
) {
  try {
    return await withTimeout(startRequest(), timeoutMs);
  } catch (error) {
    throw toNetworkError(error);
  }
}
