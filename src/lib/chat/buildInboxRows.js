import { summarizeMessage } from "@crewline/functions/domain/chat/messages";
import { getReadState, getSide } from "@crewline/functions/domain/chat/threads";

import { getMessageTime } from "./buildMessageRows";

/** Shows each thread's newest message on this phone, where the server's summary does not have it yet. */
function applyNewestMessages(threadsById, messages) {
  const seenThreadIds = new Set();
  for (const message of messages) {
    const { threadId, employeeId, taskId, receivedAt, syncState } = message;
    const thread = threadsById.get(threadId);
    const isSummarized = receivedAt <= (thread?.lastMessageAt ?? 0);
    if (!seenThreadIds.has(threadId) && !isSummarized) {
      threadsById.set(threadId, {
        ...thread,
        id: threadId,
        employeeId,
        taskId,
        lastMessage: { ...summarizeMessage(message), syncState },
        lastMessageAt: getMessageTime(message),
      });
    }
    seenThreadIds.add(threadId);
  }
}

function compareRows(left, right) {
  return (
    right.hasUnreadUrgent - left.hasUnreadUrgent ||
    right.isPinned - left.isPinned ||
    right.lastMessageAt - left.lastMessageAt
  );
}

/**
 * Returns the Inbox's threads: those with an unread urgent message, then an
 * employee's dispatcher thread, then by last message. Each of `addresses` has a
 * row even without messages. `messages` are newest first.
 */
export default function buildInboxRows({
  threads,
  unreadThreads,
  messages,
  addresses,
  userId,
}) {
  const threadsById = new Map(
    [
      ...addresses.map(({ employeeId }) => ({
        id: employeeId,
        employeeId,
        taskId: null,
        lastMessage: null,
        lastMessageAt: 0,
      })),
      ...threads,
      ...unreadThreads,
    ].map((thread) => [thread.id, thread]),
  );
  applyNewestMessages(threadsById, messages);
  const unreadIds = new Set(unreadThreads.map(({ id }) => id));

  return [...threadsById.values()]
    .map((thread) => {
      const { unreadCount, unreadUrgentCount } = getReadState(
        unreadIds.has(thread.id) ? thread : null,
        getSide(thread, userId),
      );
      return {
        ...thread,
        unreadCount,
        hasUnreadUrgent: unreadUrgentCount > 0,
        isPinned: thread.id === userId,
      };
    })
    .sort(compareRows);
}
