import { onCall } from "firebase-functions/https";

import validateInput from "../../domain/validateInput.js";
import authorizeCaller from "./authorizeCaller.js";
import toHttpsError from "./toHttpsError.js";

/**
 * Defines a callable that authorizes the caller against `roles`, validates the
 * input against `schema`, and calls `handleRequest` with the dependencies plus
 * `input`, `caller` and `company`. `isPublic` skips the authorization.
 */
export default function defineCallable(
  dependencies,
  { roles, isPublic = false, schema, options = {}, handleRequest },
) {
  return onCall(options, async ({ auth, data: input }) => {
    try {
      const membership = isPublic
        ? {}
        : await authorizeCaller(dependencies.firestore, auth, roles);
      validateInput(schema, input);
      return await handleRequest({ ...dependencies, ...membership, input });
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
