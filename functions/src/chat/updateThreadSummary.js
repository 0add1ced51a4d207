import { Timestamp } from "firebase-admin/firestore";

import { summarizeMessage } from "../../domain/chat/messages.js";
import { getSide } from "../../domain/chat/threads.js";

/**
 * Recomputes `threads/{threadId}` from its messages and receipts, so the result
 * does not depend on how often or in which order triggers run. Resolves to the
 * summary, or to null for a thread without messages.
 */
export default function updateThreadSummary({ firestore }, threadId) {
  const threadRef = firestore.doc(`threads/${threadId}`);

  // Only the summary is read in the transaction. That serializes concurrent
  // runs, and takes no lock that would delay a new message.
  return firestore.runTransaction(async (transaction) => {
    const thread = await transaction.get(threadRef);
    const summary = await computeSummary(threadRef);
    if (summary) {
      transaction.set(threadRef, {
        ...summary,
        flaggedMessageIds: thread.get("flaggedMessageIds") ?? [],
      });
    }
    return summary;
  });
}

async function computeSummary(threadRef) {
  const messages = threadRef.collection("messages");
  const [newestMessages, receipts] = await Promise.all([
    messages
      .orderBy("receivedAt", "desc")
      .orderBy("sentAt", "desc")
      .limit(1)
      .get(),
    threadRef.collection("readReceipts").get(),
  ]);
  if (newestMessages.empty) {
    return null;
  }
  const lastMessage = newestMessages.docs[0].data();
  const { companyId, employeeId, taskId } = lastMessage;
  const [taskTitle, employeeState, dispatchState] = await Promise.all([
    readTaskTitle(threadRef.firestore, lastMessage),
    computeReadState({ messages, receipts, employeeId }, "employee"),
    computeReadState({ messages, receipts, employeeId }, "dispatch"),
  ]);

  return {
    companyId,
    employeeId,
    taskId,
    taskTitle,
    lastMessage: summarizeMessage(lastMessage),
    lastMessageAt: lastMessage.receivedAt.toMillis(),
    ...employeeState,
    ...dispatchState,
  };
}

async function computeReadState({ messages, receipts, employeeId }, side) {
  const readUpTo = Math.max(
    0,
    ...receipts.docs
      .filter(({ id }) => getSide({ employeeId }, id) === side)
      .map((receipt) => receipt.get("readUpTo")),
  );
  // The rules set no upper limit on `readUpTo`, and a Timestamp ends in year 9999.
  const unreadFrom = Math.min(Math.floor(readUpTo), Date.UTC(9999, 0)) + 1;
  const laterMessages = messages.where(
    "receivedAt",
    ">=",
    Timestamp.fromMillis(unreadFrom),
  );
  const [unreadCount, unreadUrgentCount] = await Promise.all(
    [laterMessages, laterMessages.where("urgent", "==", true)].map((query) =>
      countIncoming(query, employeeId, side),
    ),
  );
  return {
    [`${side}ReadUpTo`]: readUpTo,
    [`${side}UnreadCount`]: unreadCount,
    [`${side}UnreadUrgentCount`]: unreadUrgentCount,
  };
}

/** Counts the messages of `query` that the other side sent. */
async function countIncoming(query, employeeId, side) {
  const countFromEmployee = await countDocuments(
    query.where("senderId", "==", employeeId),
  );
  // A message that arrives between the two counts triggers another run.
  return side === "dispatch"
    ? countFromEmployee
    : (await countDocuments(query)) - countFromEmployee;
}

async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/** The rules do not check a message's `taskId`, so only a task of this employee gives its title. */
async function readTaskTitle(firestore, { companyId, employeeId, taskId }) {
  if (!taskId) {
    return null;
  }
  const task = (await firestore.doc(`tasks/${taskId}`).get()).data();
  const isOwnTask =
    task?.companyId === companyId &&
    [task.assigneeId, ...task.previousAssigneeIds].includes(employeeId);
  return isOwnTask ? task.title : null;
}
