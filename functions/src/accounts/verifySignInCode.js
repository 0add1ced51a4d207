import { Buffer } from "node:buffer";
import { timingSafeEqual } from "node:crypto";

import normalizeEmail from "../../domain/accounts/normalizeEmail.js";
import { MAX_CODE_ATTEMPT_COUNT } from "../../domain/accounts/signInCode.js";
import DomainError from "../../domain/DomainError.js";
import ensureAuthAccount from "./ensureAuthAccount.js";
import findUserByEmail from "./findUserByEmail.js";
import { getSignInCodeRef, hashCode } from "./signInCodeHashes.js";

/** Exchanges a correct code for a custom token, once. */
export default async function verifySignInCode(context) {
  const { firestore, auth, input } = context;
  const email = normalizeEmail(input.email);

  const { user, remainingCount } = await firestore.runTransaction(
    (transaction) => consumeAttempt({ ...context, transaction }, email),
  );
  // Thrown after the commit: an error inside the transaction would roll the attempt back.
  if (!user) {
    throw createAttemptError(remainingCount);
  }
  await ensureAuthAccount(context, user);
  return { token: await auth.createCustomToken(user.id) };
}

/** Returns `{ user }` for a correct code, else `{ remainingCount }`. */
async function consumeAttempt(context, email) {
  const { firestore, transaction, input } = context;
  const codeRef = getSignInCodeRef(context, email);
  const record = (await transaction.get(codeRef)).data();
  if (!record || record.expiresAt <= context.getNow()) {
    throw new DomainError("codeExpired", "address has no unexpired code");
  }
  if (record.attemptCount >= MAX_CODE_ATTEMPT_COUNT) {
    throw createAttemptError(0);
  }

  const isMatch = timingSafeEqual(
    Buffer.from(record.codeHash),
    Buffer.from(hashCode(context, email, input.code)),
  );
  const user = isMatch && (await findUserByEmail(context, email));
  if (!user) {
    const attemptCount = record.attemptCount + 1;
    transaction.update(codeRef, { attemptCount });
    return { remainingCount: MAX_CODE_ATTEMPT_COUNT - attemptCount };
  }
  transaction.delete(codeRef);
  transaction.update(firestore.doc(`users/${user.id}`), {
    invitationState: "accepted",
  });
  return { user };
}

function createAttemptError(remainingCount) {
  return new DomainError(
    remainingCount > 0 ? "wrongCode" : "tooManyCodeAttempts",
    `code is refused, remainingCount is ${remainingCount}`,
    { count: remainingCount },
  );
}
