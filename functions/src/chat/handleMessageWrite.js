import { getSide } from "../../domain/chat/threads.js";
import buildMessageNotification from "../push/notifications/buildMessageNotification.js";
import notifyUsers from "../push/notifyUsers.js";
import { listActiveDispatcherIds } from "../push/recipients.js";
import updateThreadSummary from "./updateThreadSummary.js";

/** Runs, at least once, for a new message and for a dispatcher's urgent flag. */
export default async function handleMessageWrite(dependencies, { after }) {
  if (!after.exists) {
    return;
  }
  const message = { ...after.data(), id: after.id };
  const { companyId, employeeId, senderId, flaggedBy } = message;
  const thread = await updateThreadSummary(dependencies, message.threadId);
  const recipientIds =
    getSide(message, senderId) === "employee"
      ? await listActiveDispatcherIds(dependencies, companyId)
      : [employeeId];

  await notifyUsers(dependencies, {
    companyId,
    userIds: recipientIds.filter((id) => id !== senderId && id !== flaggedBy),
    notification: buildMessageNotification(message, thread),
  });
}
