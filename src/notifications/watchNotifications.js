import createScopedLogger from "~/lib/createScopedLogger";
import { getRecentNotificationsQuery } from "~/network/queries/chat";

const logger = createScopedLogger("notifications");

/**
 * Raises a local notification for each one that the server stores from now on,
 * until the returned function is called. The first result is the backlog, which
 * the badges and lists of the just opened app already show.
 */
export default function watchNotifications(scope, getToken) {
  const { adapters, liveQueries, view } = scope;
  const query = getRecentNotificationsQuery(scope.getUser());
  let seenIds = null;

  function showNewNotifications() {
    if (liveQueries.getStatus(query) !== "confirmed") {
      return;
    }
    const documents = view.selectDocuments(query);
    // A registration whose answer was lost has still reached the server.
    const newDocuments = documents.filter(
      ({ id, pushedTokens }) =>
        seenIds?.has(id) === false && !pushedTokens.includes(getToken()),
    );
    seenIds = new Set(documents.map(({ id }) => id));
    for (const { id, title, body, priority, data } of newDocuments.reverse()) {
      adapters.notifications
        .showNotification({ id, title, body, priority, data })
        .catch((error) => logger.logWarning(error.message));
    }
  }

  const unsubscribers = [
    scope.subscribeToDocuments(query, showNewNotifications),
    liveQueries.statuses.subscribe(showNewNotifications),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
