import { randomUUID } from "node:crypto";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../../dev/ports.mjs";

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test`;
const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;

const idTokensByEmail = new Map();

/**
 * Calls the callable `name` as `user` (null for signed out) and resolves to its
 * result. A refusal rejects with `code`, `reason` and `details` on the error.
 */
export async function callFunction(user, name, input = {}) {
  const headers = user
    ? { Authorization: `Bearer ${await getIdToken(user)}` }
    : {};
  const { result, error } = await postJson(
    `${FUNCTIONS_URL}/${name}`,
    { data: input },
    headers,
  );
  if (error) {
    throw Object.assign(new Error(`${name}: ${error.message}`), {
      code: error.status.toLowerCase().replaceAll("_", "-"),
      reason: error.details?.reason,
      details: error.details,
    });
  }
  return result;
}

/** Like callFunction, with a new `operationId` unless `input` has one. */
export function callQueuedFunction(user, name, input) {
  return callFunction(user, name, { operationId: randomUUID(), ...input });
}

async function getIdToken({ email, password }) {
  if (!idTokensByEmail.has(email)) {
    const { idToken, error } = await postJson(SIGN_IN_URL, {
      email,
      password,
      returnSecureToken: true,
    });
    if (error) {
      throw new Error(`sign-in of ${email} failed: ${error.message}`);
    }
    idTokensByEmail.set(email, idToken);
  }
  return idTokensByEmail.get(email);
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...headers },
    body: JSON.stringify(body),
  });
  if (!response.headers.get("Content-Type")?.includes("json")) {
    throw new Error(
      `${url} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}
