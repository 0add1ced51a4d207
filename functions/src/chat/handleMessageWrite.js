import { getSide } from "../../domain/chat/threads.js";
import buildMessageNotification from "../push/notifications/buildMessageNotification.js";
import notifyUsers from "../push/notifyUsers.js";
import { listActiveDispatcherIds } from "../push/recipients.js";
import toDocument from "../toDocument.js";
import readTaskTitle from "./readTaskTitle.js";
import updateThreadSummary from "./updateThreadSummary.js";

/** Runs, at least once, for a new message and for a dispatcher's urgent flag. */
export default async function handleMessageWrite(dependencies, { after }) {
  if (!after.exists) {
    return;
  }
  const message = toDocument(after);
  const jobs = [
    notifyRecipients(dependencies, message),
    updateThreadSummary(dependencies, message.threadId),
  ];
  // A failed summary must not end the function while a push is in flight.
  await Promise.allSettled(jobs);
  await Promise.all(jobs);
}

async function notifyRecipients(dependencies, message) {
  const { companyId, employeeId, senderId, flaggedBy } = message;
  const [recipientIds, taskTitle] = await Promise.all([
    getSide(message, senderId) === "employee"
      ? listActiveDispatcherIds(dependencies, companyId)
      : [employeeId],
    readTaskTitle(dependencies.firestore, message),
  ]);
  await notifyUsers(dependencies, {
    companyId,
    userIds: recipientIds.filter((id) => id !== senderId && id !== flaggedBy),
    notification: buildMessageNotification(message, taskTitle),
  });
}
