import message from "./types/message";
import task from "./types/task";
import taskList from "./types/taskList";

const TYPES = { message, task, taskList };

/** A shared phone can still receive, or list, a notification of its previous user. */
function getType(data, userId) {
  return data.userId === userId ? TYPES[data.type] : undefined;
}

/** The route that a tap opens, or null. */
export function getNotificationRoute(data, userId) {
  return getType(data, userId)?.getRoute(data) ?? null;
}

/** Whether a notification is shown while the app is in the foreground on `currentRoute`. */
export function shouldShowNotification(data, userId, currentRoute) {
  // Without `userId` it is one of the app's own, such as the end of a recording.
  if (!data.userId) {
    return true;
  }
  const type = getType(data, userId);
  return Boolean(type) && !type.isRedundant?.(data, currentRoute);
}
