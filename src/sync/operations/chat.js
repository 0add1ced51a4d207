import { getExcerpt } from "@crewline/functions/domain/chat/messages";

import withdrawAttachments from "../uploads/withdrawAttachments";

const getMessagePath = (threadId, messageId) =>
  `threads/${threadId}/messages/${messageId}`;

export default {
  /** The item's id is the message's, so a replay names the same document. */
  sendMessage: {
    isBatchable: true,
    getGroupKeys: ({ message }) => [`thread:${message.threadId}`],
    getWrites: ({ messageId, message }) => [
      {
        type: "create",
        path: getMessagePath(message.threadId, messageId),
        data: message,
        serverTimeField: "receivedAt",
      },
    ],
    handleDiscarded: ({ payload }, context) =>
      withdrawAttachments(payload.message.attachments, context),
    describeItem: ({ message }, t) => ({
      icon: "message-text-outline",
      title:
        getExcerpt(message.text) ||
        t(`chat.attachmentKind.${message.attachments[0].kind}`),
      detail: t("chat.queue.message"),
    }),
  },

  markThreadRead: {
    isAutomatic: true,
    isBatchable: true,
    // A group of its own, so that a failed message does not keep a thread unread.
    getGroupKeys: ({ threadId }) => [`readReceipt:${threadId}`],
    getWrites: ({ threadId, receipt }) => [
      {
        type: "merge",
        path: `threads/${threadId}/readReceipts/${receipt.userId}`,
        data: receipt,
        serverTimeField: "receivedAt",
      },
    ],
    isAlreadyApplied: (serverReceipt, { receipt }) =>
      serverReceipt.readUpTo >= receipt.readUpTo,
    describeItem: (payload, t) => ({
      icon: "check-all",
      title: t("chat.title"),
      detail: t("chat.queue.readReceipt"),
    }),
  },

  flagMessageUrgent: {
    callable: "flagMessageUrgent",
    getInput: ({ threadId, messageId }) => ({ threadId, messageId }),
    getGroupKeys: ({ messageId }) => [`urgentFlag:${messageId}`],
    getWrites: ({ threadId, messageId }) => [
      {
        type: "update",
        path: `threads/${threadId}`,
        applyTo: (thread) =>
          thread && {
            ...thread,
            flaggedMessageIds: [...thread.flaggedMessageIds, messageId],
          },
      },
    ],
    describeItem: ({ excerpt }, t) => ({
      icon: "alert-outline",
      title: excerpt || t("chat.title"),
      detail: t("chat.queue.urgentFlag"),
    }),
  },
};
