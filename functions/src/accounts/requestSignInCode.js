import { randomInt } from "node:crypto";
import { setTimeout as waitMs } from "node:timers/promises";

import * as logger from "firebase-functions/logger";

import normalizeEmail from "../../domain/accounts/normalizeEmail.js";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  getRequestDelayMs,
  REQUEST_RETENTION_MS,
} from "../../domain/accounts/signInCode.js";
import DomainError from "../../domain/DomainError.js";
import composeCodeMail from "../mail/composeCodeMail.js";
import findUserByEmail from "./findUserByEmail.js";
import { getSignInCodeRef, hashCode } from "./signInCodeHashes.js";

/**
 * Stores a code for any address and mails it only to a user's. The response,
 * the rate limit and the verification errors are the same for both, and
 * `minCodeResponseMs` hides the time that the SMTP exchange takes.
 */
export default async function requestSignInCode(context) {
  const email = normalizeEmail(context.input.email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");

  const { user, retryAfterMs } = await context.firestore.runTransaction(
    (transaction) => storeCode({ ...context, transaction }, email, code),
  );
  await Promise.all([
    user && sendCode(context, user, code),
    waitMs(context.minCodeResponseMs),
  ]);
  return { retryAfterMs };
}

async function storeCode(context, email, code) {
  const codeRef = getSignInCodeRef(context, email);
  const snapshot = await context.transaction.get(codeRef);
  const now = context.getNow();
  const previousTimes = (snapshot.get("requestTimes") ?? []).filter(
    (time) => time > now - REQUEST_RETENTION_MS,
  );
  const delayMs = getRequestDelayMs(previousTimes, now);
  if (delayMs > 0) {
    throw new DomainError(
      "tooManyCodeRequests",
      `next request for this address is allowed in ${delayMs} ms`,
      { retryAfterMs: delayMs },
    );
  }

  const user = await findUserByEmail(context, email);
  const requestTimes = [...previousTimes, now];
  context.transaction.set(codeRef, {
    codeHash: hashCode(context, email, code),
    expiresAt: now + CODE_LIFETIME_MS,
    attemptCount: 0,
    requestTimes,
    deleteAt: new Date(now + REQUEST_RETENTION_MS),
  });
  return { user, retryAfterMs: getRequestDelayMs(requestTimes, now) };
}

async function sendCode({ mailer }, user, code) {
  try {
    await mailer.sendMail(composeCodeMail({ email: user.email, code }));
  } catch (error) {
    // An error response would reveal that the address belongs to a user.
    logger.error(`sign-in code for user ${user.id} was not sent`, error);
  }
}
