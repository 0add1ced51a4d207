import {
  getReadState,
  getSide,
  getThreadId,
} from "@crewline/functions/domain/chat/threads";
import { shallow } from "zustand/shallow";
import { createStore } from "zustand/vanilla";

import { getUnreadThreadsQuery } from "~/network/queries/chat";

import createDraftActions from "./createDraftActions";
import createMessageActions from "./createMessageActions";
import watchRecentMessages from "./watchRecentMessages";

/** An `address` is `{ employeeId, taskId }` and names a thread, which need not exist yet. */
export default function createChatStore(scope) {
  const { queue, view, getUser, addCleanup } = scope;

  /** How far the user's side has read. This phone's receipt counts before the server has it. */
  function getReadUpTo(address) {
    const path = `threads/${getThreadId(address)}`;
    const userId = getUser().id;
    return Math.max(
      getReadState(view.getDocument(path), getSide(address, userId)).readUpTo,
      view.getDocument(`${path}/readReceipts/${userId}`)?.readUpTo ?? 0,
    );
  }

  return createStore((set, get) => {
    const { takeDraft, restoreDraft, saveDraft, ...draftActions } =
      createDraftActions(scope, { set, get });

    function updateUnreadThreads() {
      const user = getUser();
      const unreadThreads = view
        .selectDocuments(getUnreadThreadsQuery(user))
        .filter((thread) => getReadUpTo(thread) < thread.lastMessageAt);
      if (!shallow(unreadThreads, get().unreadThreads)) {
        const unreadCount = unreadThreads
          .map((thread) => getReadState(thread, getSide(thread, user.id)))
          .reduce((sum, state) => sum + state.unreadCount, 0);
        set({ unreadThreads, unreadCount });
      }
    }

    return {
      unreadThreads: [],
      unreadCount: 0,
      draftsByThreadId: {},
      getReadUpTo,
      ...draftActions,
      ...createMessageActions(scope, { takeDraft, restoreDraft, saveDraft }),

      startSubscriptions() {
        addCleanup(
          scope.subscribeToDocuments(
            getUnreadThreadsQuery(getUser()),
            updateUnreadThreads,
          ),
        );
        addCleanup(watchRecentMessages(scope));
      },

      /** `messages` are the thread's newest, newest first. Queues a receipt if one of them is unread. */
      async markThreadRead(address, messages) {
        const { id: userId, companyId } = getUser();
        const { employeeId } = address;
        const threadId = getThreadId(address);
        const knownReadUpTo = getReadUpTo(address);
        const laterMessages = messages.filter(
          ({ receivedAt }) => receivedAt > knownReadUpTo,
        );
        const hasUnread =
          get().unreadThreads.some(({ id }) => id === threadId) ||
          laterMessages.some(
            ({ senderId }) =>
              getSide(address, senderId) !== getSide(address, userId),
          );
        if (!hasUnread || laterMessages.length === 0) {
          return;
        }
        const readUpTo = laterMessages[0].receivedAt;
        await queue.enqueueWrite(
          "markThreadRead",
          { threadId, receipt: { companyId, employeeId, userId, readUpTo } },
          `read-${threadId}-${readUpTo}`,
        );
        updateUnreadThreads();
      },
    };
  });
}
