import { getThreadId } from "../../../functions/domain/chat/threads";

/** A message of `sender` in the thread of `employeeId`, by default the sender's own. */
export function buildMessage({
  sender,
  employeeId = sender.id,
  taskId = null,
  ...overrides
}) {
  return {
    threadId: getThreadId({ employeeId, taskId }),
    employeeId,
    taskId,
    senderId: sender.id,
    senderName: sender.name,
    text: "On my way.",
    urgent: false,
    attachments: [],
    sentAt: Date.now(),
    ...overrides,
  };
}
