/**
 * A violated business rule. `message` is for logs; `reason` is the key of the
 * sentence that the app shows, and `values` are that sentence's parameters.
 */
export default class DomainError extends Error {
  constructor(reason, message, values = {}) {
    super(message);
    this.name = "DomainError";
    this.reason = reason;
    this.values = values;
  }
}
