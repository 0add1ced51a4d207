import * as logger from "firebase-functions/logger";

import DomainError from "../../domain/DomainError.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";
import composeInvitationMail from "../mail/composeInvitationMail.js";
import createMember from "./createMember.js";
import parsePhone from "./parsePhone.js";

/** A failed e-mail keeps the user, with invitationState "failed". */
export async function inviteUser(context) {
  const { firestore, input } = context;
  const phone = await parsePhone(context, input.phone);
  const user = await firestore.runTransaction((transaction) =>
    createMember({ ...context, transaction }, { ...input, phone }),
  );
  return deliverInvitation(context, user);
}

export async function resendInvitation(context) {
  const { firestore, input } = context;
  const user = await firestore.runTransaction((transaction) =>
    getCompanyDocument({ ...context, transaction }, `users/${input.userId}`),
  );
  if (!user.active || user.invitationState === "accepted") {
    throw new DomainError(
      "invitationClosed",
      `user ${user.id} has active ${user.active} and invitationState ${user.invitationState}`,
    );
  }
  return deliverInvitation(context, user);
}

async function deliverInvitation(context, user) {
  const invitationState = await sendInvitation(context, user);
  const userRef = context.firestore.doc(`users/${user.id}`);

  await context.firestore.runTransaction(async (transaction) => {
    // The user can sign in while the e-mail is being sent.
    const snapshot = await transaction.get(userRef);
    if (snapshot.get("invitationState") !== "accepted") {
      transaction.update(userRef, { invitationState });
    }
  });
  return { userId: user.id, invitationState };
}

async function sendInvitation({ mailer, caller, company }, user) {
  try {
    await mailer.sendMail(
      composeInvitationMail({ user, inviter: caller, company }),
    );
    return "sent";
  } catch (error) {
    logger.error(`invitation for user ${user.id} was not sent`, error);
    return "failed";
  }
}
