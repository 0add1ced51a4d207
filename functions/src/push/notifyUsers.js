import { FieldValue, GrpcStatus } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { isActiveMember } from "./recipients.js";

// As long as Cloud Functions retries an event.
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

export function getNotificationRef(firestore, eventId, userId) {
  return firestore.doc(`notifications/${eventId}_${userId}`);
}

/**
 * Notifies each active user of `userIds` once per `notification.eventId`. The
 * stored document makes a repeated event a no-op, and a phone without push
 * raises its local notification from it.
 */
export default async function notifyUsers(
  dependencies,
  { companyId, userIds, notification: { eventId, ...content } },
) {
  const { firestore, pushGateway } = dependencies;

  async function notifyUser(userId) {
    if (!(await isActiveMember(dependencies, companyId, userId))) {
      return;
    }
    const push = { ...content, data: { ...content.data, userId } };
    const tokens = await firestore
      .collection("pushTokens")
      .where("userId", "==", userId)
      .get();
    try {
      await getNotificationRef(firestore, eventId, userId).create({
        ...push,
        companyId,
        userId,
        pushedTokens: tokens.docs.map((token) => token.get("token")),
        receivedAt: FieldValue.serverTimestamp(),
        deleteAt: new Date(Date.now() + RETENTION_MS),
      });
    } catch (error) {
      if (error.code === GrpcStatus.ALREADY_EXISTS) {
        return;
      }
      throw error;
    }
    await Promise.all(
      tokens.docs.map((token) => sendPush(pushGateway, token, push)),
    );
  }

  await Promise.all(userIds.map(notifyUser));
}

/** Retries once. A second failure is only logged: the event itself is stored. */
async function sendPush(pushGateway, tokenSnapshot, push) {
  const sendOnce = () =>
    pushGateway.send({ ...push, to: tokenSnapshot.get("token") });
  try {
    const { isTokenExpired } = await sendOnce().catch(sendOnce);
    if (isTokenExpired) {
      await tokenSnapshot.ref.delete();
    }
  } catch (error) {
    logger.warn(`push to user ${push.data.userId} failed: ${error.message}`);
  }
}
