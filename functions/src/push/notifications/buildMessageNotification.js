import { summarizeMessage } from "../../../domain/chat/messages.js";

const ATTACHMENT_LABELS = new Map([
  ["photo", "Photo"],
  ["video", "Video"],
  ["audio", "Voice message"],
]);

/** A dispatcher's flag is an event of its own, so it alerts the recipient again. */
export default function buildMessageNotification(message, taskTitle) {
  const { id, threadId, employeeId, taskId, flaggedBy } = message;
  const { senderName, text, urgent, attachmentKind } =
    summarizeMessage(message);
  return {
    eventId: `${flaggedBy ? "urgentFlag" : "message"}_${threadId}_${id}`,
    title: [urgent && "Urgent", senderName, taskTitle]
      .filter(Boolean)
      .join(" · "),
    body: text || (ATTACHMENT_LABELS.get(attachmentKind) ?? "File"),
    priority: urgent ? "high" : "normal",
    data: { type: "message", employeeId, taskId },
  };
}
