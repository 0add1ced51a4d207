import { canDispatch } from "@crewline/functions/domain/roles";

import {
  getRecentMessagesQuery,
  getRecentThreadsQuery,
} from "~/network/queries/chat";

const OFFLINE_THREAD_COUNT = 10;

/**
 * Keeps the thread list, and the newest messages of the most recent threads, in
 * the offline copy until the returned function is called.
 */
export default function watchRecentMessages(scope) {
  const user = scope.getUser();
  const ownAddresses = canDispatch(user) ? [] : [{ employeeId: user.id }];
  let unwatchers = [];

  // A query that is watched again before its release keeps its listener.
  function watchMessagesOf(addresses) {
    const previousUnwatchers = unwatchers;
    unwatchers = addresses.map((address) =>
      scope.liveQueries.watchQuery(
        getRecentMessagesQuery(user.companyId, address),
      ),
    );
    previousUnwatchers.forEach((unwatchQuery) => unwatchQuery());
  }

  const unsubscribe = scope.subscribeToDocuments(
    getRecentThreadsQuery(user),
    (threads) =>
      watchMessagesOf([
        ...ownAddresses,
        ...threads.slice(0, OFFLINE_THREAD_COUNT),
      ]),
  );
  return () => {
    unsubscribe();
    watchMessagesOf([]);
  };
}
