import { createStore } from "zustand/vanilla";

import { MINUTE_MS } from "~/lib/time";
import { SECTIONS } from "~/storage/storageKeys";

function getSyncPhase({ isOnline, itemCount, failedCount, queryStatuses }) {
  if (!isOnline) {
    return "offline";
  }
  if (failedCount > 0 || queryStatuses.includes("failed")) {
    return "error";
  }
  return itemCount > 0 || queryStatuses.includes("loading")
    ? "syncing"
    : "synced";
}

/** What the sync indicator shows: `{ phase, itemCount, failedCount, lastSyncedAt }`. */
export default function createSyncStatus({
  storage,
  clock,
  queue,
  connection,
  liveQueries,
}) {
  const state = createStore(() => ({
    phase: "syncing",
    itemCount: 0,
    failedCount: 0,
    lastSyncedAt: null,
  }));
  let savedSyncedAt = 0;

  function recordSyncTime() {
    const lastSyncedAt = clock.getNow();
    state.setState({ lastSyncedAt });
    if (Math.abs(lastSyncedAt - savedSyncedAt) >= MINUTE_MS) {
      savedSyncedAt = lastSyncedAt;
      // Only the time shown after a restart depends on this write.
      storage
        .writeValue(SECTIONS.syncState, "lastSyncedAt", lastSyncedAt)
        .catch(() => {});
    }
  }

  function updateStatus() {
    const { actionCount: itemCount, failedCount } = queue.state.getState();
    const queryStatuses = Object.values(liveQueries.statuses.getState());
    const phase = getSyncPhase({
      isOnline: connection.isOnline(),
      itemCount,
      failedCount,
      queryStatuses,
    });
    state.setState({ phase, itemCount, failedCount });
    if (phase === "synced" && queryStatuses.length > 0) {
      recordSyncTime();
    }
  }

  [queue.state, connection.state, liveQueries.statuses].forEach((store) =>
    store.subscribe(updateStatus),
  );

  return {
    state,
    updateStatus,

    async loadStatus() {
      state.setState({
        lastSyncedAt: await storage.readValue(
          SECTIONS.syncState,
          "lastSyncedAt",
          Number.isFinite,
        ),
      });
      updateStatus();
    },
  };
}
