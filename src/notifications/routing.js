import message from "./types/message";
import recording from "./types/recording";
import task from "./types/task";
import taskList from "./types/taskList";

const TYPES = { message, recording, task, taskList };

/** A shared phone can still receive a notification of its previous user. The phone's own have no `userId`. */
function isForUser(data, userId) {
  return !data.userId || data.userId === userId;
}

/** The route that a tap opens, or null. */
export function getNotificationRoute(data, userId) {
  const type = TYPES[data.type];
  return type && isForUser(data, userId) ? type.getRoute(data) : null;
}

/** Whether a notification is shown while the app is in the foreground on `currentRoute`. */
export function shouldShowNotification(data, userId, currentRoute) {
  return (
    isForUser(data, userId) &&
    !TYPES[data.type]?.isRedundant?.(data, currentRoute)
  );
}
