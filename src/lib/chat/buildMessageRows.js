import {
  getOtherSide,
  getReadState,
  getSide,
} from "@crewline/functions/domain/chat/threads";

import { MINUTE_MS, toDateKey } from "~/lib/time";

const MAX_RUN_GAP_MS = 5 * MINUTE_MS;

/** The server's time, so that a sender's wrong clock moves nothing. An unsent message has only its own. */
export const getMessageTime = ({ receivedAt, sentAt }) => receivedAt ?? sentAt;

const getDateKey = (message) => toDateKey(getMessageTime(message));

function continuesRun(message, previous) {
  return (
    previous?.senderId === message.senderId &&
    getMessageTime(message) - getMessageTime(previous) < MAX_RUN_GAP_MS
  );
}

/**
 * Returns one row per message of `messages`, newest first. `unreadRange` is the
 * `{ after, upTo }` of server times that were unread when the thread opened.
 */
export default function buildMessageRows({
  messages,
  thread,
  address,
  userId,
  unreadRange,
}) {
  const side = getSide(address, userId);
  const isIncoming = ({ senderId }) => getSide(address, senderId) !== side;
  const otherReadUpTo = getReadState(thread, getOtherSide(side)).readUpTo;
  const firstUnreadMessage = messages.findLast(
    (message) =>
      isIncoming(message) &&
      message.receivedAt > unreadRange.after &&
      message.receivedAt <= unreadRange.upTo,
  );

  function getDeliveryState({ syncState, receivedAt }) {
    return syncState ?? (receivedAt <= otherReadUpTo ? "read" : "sent");
  }

  return messages.map((message, index) => {
    const previous = messages[index + 1];
    const startsDay = !previous || getDateKey(previous) !== getDateKey(message);
    const startsUnread = message === firstUnreadMessage;
    return {
      message,
      isIncoming: isIncoming(message),
      isOwn: message.senderId === userId,
      isUrgent:
        message.urgent ||
        Boolean(thread?.flaggedMessageIds.includes(message.id)),
      deliveryState: isIncoming(message) ? null : getDeliveryState(message),
      dayKey: startsDay ? getDateKey(message) : null,
      startsUnread,
      startsRun: startsDay || startsUnread || !continuesRun(message, previous),
    };
  });
}
