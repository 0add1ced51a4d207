import normalizeEmail from "../../domain/accounts/normalizeEmail.js";
import {
  assertEmailAvailable,
  assertSeatAvailable,
} from "./membershipChecks.js";

/**
 * Creates a user of `context.company` in `context.transaction` and returns it.
 * Its Auth account is created at the first sign-in (ensureAuthAccount).
 */
export default async function createMember(context, member) {
  const { firestore, transaction, company } = context;
  const email = normalizeEmail(member.email);
  await assertEmailAvailable(context, email);
  await assertSeatAvailable(context);

  const userRef = firestore.collection("users").doc();
  const user = {
    companyId: company.id,
    name: member.name.trim(),
    previousNames: [],
    email,
    phone: member.phone,
    role: member.role,
    active: true,
    invitationState: "sent",
    currentStatus: null,
    statusAt: null,
    lastLat: null,
    lastLng: null,
    lastAccuracyM: null,
    lastPositionAt: null,
    lastSeenAt: null,
    isRecording: false,
  };
  transaction.create(userRef, user);
  return { ...user, id: userRef.id };
}
