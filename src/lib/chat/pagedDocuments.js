/**
 * A paged list is a listener's `newest` documents followed by `older` ones,
 * which were fetched once or have left the listener's limit. Both are in
 * descending order of the query's first `orderBy` field.
 */
export const EMPTY_PAGES = { newest: [], older: [], isComplete: false };

/** Takes the listener's next result, and keeps the documents that it pushed out. */
export function replaceNewest(pages, newest, { orderBy: [[field]], limit }) {
  if (newest.length < limit) {
    return { ...EMPTY_PAGES, newest };
  }
  // After a long offline period, documents may lie between the two results.
  const mayHaveGap = !(newest.at(-1)[field] <= pages.newest[0]?.[field]);
  if (mayHaveGap) {
    return { ...EMPTY_PAGES, newest };
  }
  return {
    ...pages,
    newest,
    older: omitDocuments([...pages.newest, ...pages.older], newest),
  };
}

/** The document after which the next page starts, or null when there is none to fetch. */
export function getCursor({ newest, older, isComplete }, { limit }) {
  return isComplete || newest.length < limit
    ? null
    : (older.at(-1) ?? newest.at(-1));
}

/** Appends the `page` that follows `cursor`, unless the list no longer ends there. */
export function appendPage(pages, { cursor, page }, query) {
  if (getCursor(pages, query)?.id !== cursor.id) {
    return pages;
  }
  return {
    ...pages,
    older: [...pages.older, ...omitDocuments(page, pages.older)],
    isComplete: page.length < query.limit,
  };
}

export function omitDocuments(documents, excludedDocuments) {
  const excludedIds = new Set(excludedDocuments.map(({ id }) => id));
  return documents.filter(({ id }) => !excludedIds.has(id));
}
