import { useEffect, useMemo, useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";

import useUserScope from "~/hooks/useUserScope";

function createSelector(view, queries) {
  let documents = [];
  let seenRevisions;
  return function selectDocuments() {
    const revisions = queries.map(view.getRevision);
    if (!shallow(revisions, seenRevisions)) {
      seenRevisions = revisions;
      const currentDocuments = queries.flatMap(view.selectDocuments);
      documents = shallow(documents, currentDocuments)
        ? documents
        : currentDocuments;
    }
    return documents;
  };
}

/** As useDocuments, for a varying number of queries whose documents come in one list. */
export default function useDocumentsOfQueries(queries) {
  const { view, liveQueries } = useUserScope();
  const key = JSON.stringify(queries);
  const stableQueries = useMemo(() => JSON.parse(key), [key]);

  useEffect(() => {
    const unwatchers = stableQueries.map((query) =>
      liveQueries.watchQuery(query),
    );
    return () => unwatchers.forEach((unwatchQuery) => unwatchQuery());
  }, [liveQueries, stableQueries]);

  const selectDocuments = useMemo(
    () => createSelector(view, stableQueries),
    [view, stableQueries],
  );
  const listStatuses = () => stableQueries.map(liveQueries.getStatus);
  return {
    documents: useSyncExternalStore(view.subscribe, selectDocuments),
    isConfirmed: useStore(
      liveQueries.statuses,
      () => !listStatuses().includes("loading"),
    ),
    hasError: useStore(liveQueries.statuses, () =>
      listStatuses().includes("failed"),
    ),
    isDenied: useStore(liveQueries.statuses, () =>
      listStatuses().includes("denied"),
    ),
  };
}
