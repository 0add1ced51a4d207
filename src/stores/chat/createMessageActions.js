import {
  getExcerpt,
  MAX_MESSAGE_LENGTH,
  normalizeMessageText,
} from "@crewline/functions/domain/chat/messages";
import { getThreadId } from "@crewline/functions/domain/chat/threads";
import DomainError from "@crewline/functions/domain/DomainError";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import { getRecentMessagesQuery } from "~/network/queries/chat";

export default function createMessageActions(scope, drafts) {
  const { adapters, queue, sender, stores, view, getUser } = scope;
  // A message with files must not be overtaken by the text that follows it.
  const runSerially = createSerialRunner();
  const lastMessageIdsByThreadId = new Map();

  function listUnsentMessages(address) {
    const query = getRecentMessagesQuery(getUser().companyId, address);
    return view
      .selectDocuments({ ...query, limit: undefined })
      .filter(({ syncState }) => syncState);
  }

  /** Later than every unsent message of the thread, also after the clock was set back. */
  function getNextSentAt(address) {
    // While the last message is queued, a long backlog need not be sorted again.
    const lastId = lastMessageIdsByThreadId.get(getThreadId(address));
    const newest =
      queue.getItem(lastId)?.payload.message ?? listUnsentMessages(address)[0];
    return Math.max(adapters.clock.getNow(), (newest?.sentAt ?? 0) + 1);
  }

  async function enqueueMessage(address, { messageId, text, isUrgent, files }) {
    if (text.length > MAX_MESSAGE_LENGTH) {
      throw new DomainError(
        "tooLarge",
        `text length ${text.length} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`,
      );
    }
    const { employeeId, taskId = null } = address;
    const threadId = getThreadId(address);
    const owner = { type: "message", employeeId, threadId, messageId };
    const attachments = await Promise.all(
      files.map((file) =>
        stores.attachments.getState().queueUpload(owner, file),
      ),
    );
    const { companyId, id: senderId, name: senderName } = getUser();
    const message = {
      companyId,
      threadId,
      employeeId,
      taskId,
      senderId,
      senderName,
      text,
      urgent: isUrgent,
      attachments,
      sentAt: getNextSentAt(address),
    };
    await queue.enqueueWrite("sendMessage", { messageId, message }, messageId);
    lastMessageIdsByThreadId.set(threadId, messageId);
  }

  /** Queues a message, unless it is blank. `files` are staged files. */
  async function sendMessage(
    address,
    { messageId = createId(), text, isUrgent = false, files = [] },
  ) {
    const content = {
      messageId,
      text: normalizeMessageText(text),
      isUrgent,
      files,
    };
    if (content.text || files.length > 0) {
      await runSerially(() => enqueueMessage(address, content));
    }
  }

  return {
    sendMessage,

    async sendDraft(address) {
      const draft = drafts.takeDraft(address);
      try {
        await sendMessage(address, draft);
      } catch (error) {
        drafts.restoreDraft(address, draft);
        throw error;
      }
      await drafts.saveDraft(address);
    },

    /** Retries the whole thread, because a failed message blocks the later ones. */
    async retryMessages(address) {
      await Promise.all(
        listUnsentMessages(address).map(({ id }) => sender.retryItem(id)),
      );
    },

    discardMessage: ({ id }) => sender.discardItem(id),

    async flagMessageUrgent({ id, threadId, text }) {
      await queue.enqueueWrite("flagMessageUrgent", {
        threadId,
        messageId: id,
        excerpt: getExcerpt(text),
      });
    },
  };
}
