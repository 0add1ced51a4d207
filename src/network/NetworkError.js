/**
 * A failed request. `reason` and `values` select the sentence that the app
 * shows, as for a DomainError.
 */
export default class NetworkError extends Error {
  constructor(reason, message, values = {}) {
    super(message);
    this.name = "NetworkError";
    this.reason = reason;
    this.values = values;
  }
}

/** True when the server gave no verdict, so the same request may still succeed. */
export function isTransientError(error) {
  return error.reason === "unreachable" || error.reason === "contention";
}
