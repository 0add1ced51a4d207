import { createStore } from "zustand/vanilla";

import getBackoffDelayMs from "~/lib/async/getBackoffDelayMs";

import { matchesFilters } from "./evaluateQuery";

const MAX_RESUBSCRIBE_DELAY_MS = 60_000;
// Going back to a screen within this time reuses its listener and bills no reads.
const RELEASE_DELAY_MS = 15_000;

export function getQueryKey(query) {
  return JSON.stringify(query);
}

/**
 * Keeps one server listener per watched query and writes its results to the
 * offline copy. `statuses` maps each query's key to `loading`, `confirmed`,
 * `denied` or `failed`.
 */
export default function createLiveQueries({
  network,
  offlineCopy,
  onResult,
  onStale,
}) {
  const listenersByKey = new Map();
  const statuses = createStore(() => ({}));
  let isDisposed = false;

  function isPathWatched(path) {
    return [...listenersByKey.values()].some(({ documentsByPath }) =>
      documentsByPath.has(path),
    );
  }

  function setStatus(key, status) {
    if (statuses.getState()[key] !== status) {
      statuses.setState({ [key]: status });
    }
  }

  /** A document that left this result but is in another is left for that listener to update. */
  function storeResult(listener, documentsByPath) {
    // A lagging listener's unchanged document must not replace an acknowledged write.
    const changedEntries = [...documentsByPath].filter(
      ([path, document]) =>
        document !== listener.documentsByPath.get(path) ||
        !offlineCopy.getDocument(path),
    );
    listener.documentsByPath = documentsByPath;
    const removedEntries = offlineCopy
      .listCandidates(listener.query)
      .filter(([path]) => !documentsByPath.has(path))
      .filter(
        ([path, document]) =>
          matchesFilters(document, listener.query) && !isPathWatched(path),
      )
      .map(([path]) => [path, undefined]);
    offlineCopy.setDocuments([...changedEntries, ...removedEntries]);
  }

  function startListener(key, listener) {
    listener.unsubscribe = network.subscribeToQuery(listener.query, {
      onStale,
      onResult(documentsByPath) {
        listener.failureCount = 0;
        storeResult(listener, documentsByPath);
        setStatus(key, "confirmed");
        onResult();
      },
      onError(error) {
        listener.failureCount += 1;
        listener.documentsByPath = new Map();
        const delayMs = getBackoffDelayMs(
          listener.failureCount,
          MAX_RESUBSCRIBE_DELAY_MS,
        );
        listener.retryTimer = setTimeout(
          () => startListener(key, listener),
          delayMs,
        );
        const isDenied = error.reason === "notAllowed";
        if (isDenied) {
          storeResult(listener, new Map());
        }
        setStatus(key, isDenied ? "denied" : "failed");
      },
    });
  }

  function stopListener(key) {
    const listener = listenersByKey.get(key);
    listenersByKey.delete(key);
    listener.unsubscribe();
    clearTimeout(listener.retryTimer);
    clearTimeout(listener.releaseTimer);
  }

  function releaseListener(key) {
    stopListener(key);
    const otherStatuses = { ...statuses.getState() };
    delete otherStatuses[key];
    statuses.setState(otherStatuses, true);
  }

  return {
    statuses,
    isPathWatched,
    getStatus: (query) => statuses.getState()[getQueryKey(query)] ?? "loading",

    /** Keeps the offline copy of `query` current until the returned function is called. */
    watchQuery(query) {
      if (isDisposed) {
        return () => {};
      }
      const key = getQueryKey(query);
      if (!listenersByKey.has(key)) {
        listenersByKey.set(key, {
          query,
          documentsByPath: new Map(),
          watcherCount: 0,
          failureCount: 0,
        });
        startListener(key, listenersByKey.get(key));
        setStatus(key, "loading");
      }
      const listener = listenersByKey.get(key);
      listener.watcherCount += 1;
      clearTimeout(listener.releaseTimer);

      return function unwatchQuery() {
        listener.watcherCount -= 1;
        if (listener.watcherCount === 0 && !isDisposed) {
          listener.releaseTimer = setTimeout(
            () => releaseListener(key),
            RELEASE_DELAY_MS,
          );
        }
      };
    },

    /** Resubscribes the listeners that ended with an error, without waiting for their backoff. */
    retryFailedQueries() {
      for (const [key, listener] of listenersByKey) {
        if (listener.failureCount > 0) {
          listener.unsubscribe();
          clearTimeout(listener.retryTimer);
          startListener(key, listener);
        }
      }
    },

    dispose() {
      isDisposed = true;
      [...listenersByKey.keys()].forEach(stopListener);
    },
  };
}
