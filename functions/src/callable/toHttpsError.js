import { GrpcStatus } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";

import DomainError from "../../domain/DomainError.js";

const CODES_BY_REASON = {
  signedOut: "unauthenticated",
  accountNotEnabled: "permission-denied",
  notAllowed: "permission-denied",
  invalidInput: "invalid-argument",
  notFound: "not-found",
};

/** A transaction that waited too long for a lock is aborted, or found closed by its next read. */
function isContention({ code, message }) {
  return (
    code === GrpcStatus.ABORTED ||
    (code === GrpcStatus.INVALID_ARGUMENT &&
      /transaction.*(expired|closed)/i.test(message))
  );
}

/**
 * Every error carries `details.reason`. The client SDK reports an unreachable
 * server as `internal` too, and the missing details are what tells them apart.
 */
export default function toHttpsError(error) {
  if (error instanceof DomainError) {
    const { reason, values, message } = error;
    const code = CODES_BY_REASON[reason] ?? "failed-precondition";
    return new HttpsError(code, message, { reason, values });
  }
  if (isContention(error)) {
    return new HttpsError("aborted", error.message, { reason: "contention" });
  }
  logger.error(error);
  return new HttpsError("internal", "Unexpected server error", {
    reason: "serverError",
  });
}
