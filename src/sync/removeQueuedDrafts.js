import { SECTIONS } from "~/storage/storageKeys";

/**
 * Removes the drafts whose message or form is in `queue`. A kill between queueing
 * and clearing the draft leaves one, so this runs before any item is sent.
 */
export default async function removeQueuedDrafts({ storage, queue }) {
  const listPayloads = (type) =>
    queue
      .getItems()
      .filter((item) => item.type === type)
      .map(({ payload }) => payload);

  await storage.removeValues(
    SECTIONS.formDrafts,
    listPayloads("submitForm").map(({ taskId }) => taskId),
  );

  const threadIds = new Set(
    listPayloads("sendMessage").map(({ message }) => message.threadId),
  );
  for (const threadId of threadIds) {
    const draft = await storage.readValue(SECTIONS.chatDrafts, threadId);
    if (queue.getItem(draft?.messageId)) {
      await storage.removeValue(SECTIONS.chatDrafts, threadId);
    }
  }
}
