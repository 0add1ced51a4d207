import { FieldValue } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import { DAY_MS } from "../../domain/time.js";
import createDocumentOnce from "../createDocumentOnce.js";
import { isActiveMember } from "./recipients.js";

// At least as long as Cloud Functions retries an event.
const RETENTION_MS = 7 * DAY_MS;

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
    const isNew = await createDocumentOnce(
      getNotificationRef(firestore, eventId, userId),
      {
        ...push,
        companyId,
        userId,
        pushedTokens: tokens.docs.map((token) => token.get("token")),
        receivedAt: FieldValue.serverTimestamp(),
        deleteAt: new Date(Date.now() + RETENTION_MS),
      },
    );
    if (isNew) {
      await Promise.all(
        tokens.docs.map((token) => sendPush(pushGateway, token, push)),
      );
    }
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
