import { GrpcStatus } from "firebase-admin/firestore";

import toHttpsError from "./toHttpsError.js";

jest.mock("firebase-functions/logger");

test.each([
  ["ABORTED", "Too much contention on these documents", "contention"],
  ["INVALID_ARGUMENT", "The referenced transaction has expired", "contention"],
  ["INVALID_ARGUMENT", "Transaction is invalid or closed", "contention"],
  ["INVALID_ARGUMENT", "Nested arrays are not allowed", "serverError"],
])("reports %s with message '%s' as %s", (status, message, expectedReason) => {
  const error = Object.assign(new Error(message), { code: GrpcStatus[status] });
  expect(toHttpsError(error).details.reason).toBe(expectedReason);
});
