import { MINUTE_MS } from "~/lib/time";
import { SECTIONS } from "~/storage/storageKeys";

import createConnection from "./createConnection";
import createNotices from "./createNotices";
import createSyncStatus from "./createSyncStatus";
import createDocumentView from "./documents/createDocumentView";
import createLiveQueries from "./documents/createLiveQueries";
import createOfflineCopy from "./documents/createOfflineCopy";
import pruneOfflineCopy from "./documents/pruneOfflineCopy";
import operations from "./operations";
import createQueueSender from "./queue/createQueueSender";
import createSyncQueue from "./queue/createSyncQueue";
import removeQueuedDrafts from "./removeQueuedDrafts";
import startHeartbeat from "./startHeartbeat";

const PRUNE_INTERVAL_MS = MINUTE_MS / 2;

/** Loads one user's offline copy and queue, and connects them to the server. */
export default async function openSync({ userId, adapters, network, storage }) {
  const { appState, clock } = adapters;
  const offlineCopy = createOfflineCopy({ storage, clock });
  const view = createDocumentView(offlineCopy);
  const queue = createSyncQueue({ storage, clock, view, operations });
  const notices = createNotices({ storage, clock });

  await notices.loadNotices();
  storage.subscribeToUnreadable(({ section }) => {
    // The server sends a lost document again, so only the user's own work is reported.
    if (section !== SECTIONS.documents) {
      notices.addNotice({ id: "unreadable", type: "unreadable" });
    }
  });
  await offlineCopy.loadDocuments();
  await queue.loadItems();
  await removeQueuedDrafts({ storage, queue });

  const connection = createConnection({
    adapters,
    network,
    probePath: `users/${userId}`,
  });
  const liveQueries = createLiveQueries({
    network,
    offlineCopy,
    onResult: () => status.updateStatus(),
    onStale: () => connection.isOnline() && connection.verifyConnection(),
  });
  const status = createSyncStatus({
    storage,
    clock,
    queue,
    connection,
    liveQueries,
  });
  const sender = createQueueSender({
    queue,
    offlineCopy,
    connection,
    context: {
      operations,
      adapters,
      network,
      storage,
      notices,
      setProgress: queue.setProgress,
    },
  });
  await status.loadStatus();

  const stopHeartbeat = startHeartbeat({ appState, network, connection });
  const pruneTimer = setInterval(() => {
    if (status.state.getState().phase === "synced" && appState.isActive()) {
      pruneOfflineCopy({ offlineCopy, liveQueries, nowMs: clock.getNow() });
    }
  }, PRUNE_INTERVAL_MS);

  return {
    offlineCopy,
    view,
    queue,
    sender,
    liveQueries,
    connection,
    notices,
    status: status.state,

    /** Pull-to-refresh: checks the connection, revives failed listeners and sends the queue. */
    async refreshData() {
      liveQueries.retryFailedQueries();
      await connection.verifyConnection();
      sender.flushQueue();
    },

    async deleteOfflineCopy() {
      await offlineCopy.deleteStoredDocuments();
      await storage.clearSection(SECTIONS.syncState);
    },

    dispose() {
      stopHeartbeat();
      clearInterval(pruneTimer);
      sender.dispose();
      liveQueries.dispose();
      connection.dispose();
    },
  };
}
