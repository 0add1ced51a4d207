import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import { getQueryKey } from "~/sync/documents/createLiveQueries";

import useIsOffline from "./useIsOffline";
import useUserScope from "./useUserScope";

const NO_DOCUMENTS = [];

/** Returns a getter whose array keeps its identity until one of its documents changes. */
function createSelector(view, query) {
  let documents = NO_DOCUMENTS;
  let seenRevision;
  return function selectDocuments() {
    if (query && view.getRevision(query) !== seenRevision) {
      seenRevision = view.getRevision(query);
      const currentDocuments = view.selectDocuments(query);
      documents = shallow(documents, currentDocuments)
        ? documents
        : currentDocuments;
    }
    return documents;
  };
}

/**
 * The documents of `query` from the offline copy, with unsent changes applied.
 * A null query gives none. With `isLive: false` it opens no listener, for data
 * that a session-wide listener already covers.
 */
export default function useDocuments(query, { isLive = true } = {}) {
  const { view, liveQueries } = useUserScope();
  const key = getQueryKey(query ?? null);
  const stableQuery = useMemo(() => JSON.parse(key), [key]);
  const shouldWatch = isLive && stableQuery !== null;

  useEffect(
    () => (shouldWatch ? liveQueries.watchQuery(stableQuery) : undefined),
    [liveQueries, shouldWatch, stableQuery],
  );

  const selectDocuments = useMemo(
    () => createSelector(view, stableQuery),
    [view, stableQuery],
  );
  const documents = useSyncExternalStore(view.subscribe, selectDocuments);
  const status = useStore(liveQueries.statuses, (statuses) =>
    shouldWatch ? (statuses[key] ?? "loading") : "confirmed",
  );
  const isOffline = useIsOffline();
  const isEmptyAndUnconfirmed = status === "loading" && documents.length === 0;

  return {
    documents,
    isConfirmed: status === "confirmed",
    isLoading: isEmptyAndUnconfirmed && !isOffline,
    isUnavailable: isEmptyAndUnconfirmed && isOffline,
    isDenied: status === "denied",
    hasError: status === "failed",
  };
}
