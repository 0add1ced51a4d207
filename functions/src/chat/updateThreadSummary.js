import { isDeepStrictEqual } from "node:util";

import { GrpcStatus, Timestamp } from "firebase-admin/firestore";

import { summarizeMessage } from "../../domain/chat/messages.js";
import { getSide } from "../../domain/chat/threads.js";
import readTaskTitle from "./readTaskTitle.js";

const MAX_ATTEMPT_COUNT = 5;
const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
];

/**
 * Recomputes `threads/{threadId}` from its messages and receipts, so the result
 * does not depend on how often or in which order triggers run. A precondition
 * keeps a slow run from overwriting a newer result; a transaction would do so
 * with locks, on which the runs of a batch of messages would all wait.
 */
export default async function updateThreadSummary({ firestore }, threadId) {
  const threadRef = firestore.doc(`threads/${threadId}`);
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await writeSummary(threadRef);
    } catch (error) {
      if (
        !CONFLICT_CODES.includes(error.code) ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}

async function writeSummary(threadRef) {
  const thread = await threadRef.get();
  const summary = await computeSummary(threadRef);
  if (!summary) {
    return;
  }
  if (!thread.exists) {
    await threadRef.create({ ...summary, flaggedMessageIds: [] });
  } else if (
    !isDeepStrictEqual(thread.data(), { ...thread.data(), ...summary })
  ) {
    await threadRef.update(summary, { lastUpdateTime: thread.updateTime });
  }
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
