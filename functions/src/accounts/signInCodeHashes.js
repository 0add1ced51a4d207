import { createHmac } from "node:crypto";

function computeHmac({ getSignInCodeKey }, text) {
  return createHmac("sha256", getSignInCodeKey()).update(text).digest("hex");
}

/** The id is a hash, so the collection holds no address of a non-member. */
export function getSignInCodeRef(context, email) {
  return context.firestore.doc(`signInCodes/${computeHmac(context, email)}`);
}

export function hashCode(context, email, code) {
  return computeHmac(context, `${email} ${code}`);
}
