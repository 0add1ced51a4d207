import { getThreadId } from "@crewline/functions/domain/chat/threads";
import { canDispatch } from "@crewline/functions/domain/roles";

export const MESSAGE_PAGE_SIZE = 30;
const THREAD_PAGE_SIZE = 50;
const MAX_UNREAD_THREAD_COUNT = 200;
const RECENT_NOTIFICATION_COUNT = 10;

function getThreadFilters(user) {
  return [
    ["companyId", "==", user.companyId],
    ...(canDispatch(user) ? [] : [["employeeId", "==", user.id]]),
  ];
}

export function getRecentThreadsQuery(user) {
  return {
    collection: "threads",
    where: getThreadFilters(user),
    orderBy: [["lastMessageAt", "desc"]],
    limit: THREAD_PAGE_SIZE,
  };
}

/** The threads that `user` has yet to read, however old. */
export function getUnreadThreadsQuery(user) {
  const field = canDispatch(user)
    ? "dispatchUnreadCount"
    : "employeeUnreadCount";
  return {
    collection: "threads",
    where: [...getThreadFilters(user), [field, ">", 0]],
    orderBy: [[field, "desc"]],
    limit: MAX_UNREAD_THREAD_COUNT,
  };
}

/** `address` is `{ employeeId, taskId }`, here and below. */
export function getThreadQuery(address) {
  return { collection: "threads", id: getThreadId(address) };
}

/** Newest first. Messages of one transaction share `receivedAt`, and `sentAt` keeps their order. */
export function getRecentMessagesQuery(companyId, address) {
  return {
    collection: `threads/${getThreadId(address)}/messages`,
    where: [
      ["companyId", "==", companyId],
      ["employeeId", "==", address.employeeId],
    ],
    orderBy: [
      ["receivedAt", "desc"],
      ["sentAt", "desc"],
    ],
    limit: MESSAGE_PAGE_SIZE,
  };
}

/** For the local view only: the rules allow no collection group query of messages. */
export function getStoredMessagesQuery() {
  return {
    collection: "messages",
    isGroup: true,
    where: [],
    orderBy: [
      ["receivedAt", "desc"],
      ["sentAt", "desc"],
    ],
  };
}

export function getRecentNotificationsQuery({ companyId, id }) {
  return {
    collection: "notifications",
    where: [
      ["companyId", "==", companyId],
      ["userId", "==", id],
    ],
    orderBy: [["receivedAt", "desc"]],
    limit: RECENT_NOTIFICATION_COUNT,
  };
}
