import { useMemo, useState } from "react";

import {
  appendPage,
  EMPTY_PAGES,
  getCursor,
  omitDocuments,
  replaceNewest,
} from "~/lib/chat/pagedDocuments";

import useDocuments from "./useDocuments";
import useUserScope from "./useUserScope";

/**
 * As useDocuments, for a `query` with a descending order and a limit that does
 * not change. `loadOlder` fetches the next page once; `olderState` is `idle`,
 * `loading` or `failed`.
 */
export default function usePagedDocuments(query) {
  const { network } = useUserScope();
  const state = useDocuments(query);
  // Without the limit, so that unsent documents displace none.
  const { documents: localDocuments } = useDocuments(
    { ...query, limit: undefined },
    { isLive: false },
  );
  const [pages, setPages] = useState(EMPTY_PAGES);
  const [pagedDocuments, setPagedDocuments] = useState(null);
  const [olderState, setOlderState] = useState("idle");

  if (localDocuments !== pagedDocuments) {
    const [[field]] = query.orderBy;
    const newest = localDocuments
      .filter((document) => document[field] !== undefined)
      .slice(0, query.limit);
    setPagedDocuments(localDocuments);
    setPages(replaceNewest(pages, newest, query));
  }

  const documents = useMemo(
    () => [...localDocuments, ...omitDocuments(pages.older, localDocuments)],
    [localDocuments, pages.older],
  );
  const cursor = getCursor(pages, query);

  async function loadOlder() {
    if (!cursor || olderState === "loading") {
      return;
    }
    setOlderState("loading");
    try {
      const page = await network.fetchDocuments({
        ...query,
        startAfter: cursor,
      });
      setPages((current) => appendPage(current, { cursor, page }, query));
      setOlderState("idle");
    } catch {
      setOlderState("failed");
    }
  }

  return {
    ...state,
    documents,
    hasOlder: cursor !== null,
    olderState,
    loadOlder,
  };
}
