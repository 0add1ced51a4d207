/**
 * Watches `query` and calls `listener` with its documents, now and after each
 * change to their collection. Returns the function that ends both.
 */
export default function subscribeToDocuments(
  { view, liveQueries },
  query,
  listener,
) {
  let seenRevision;
  function emitIfChanged() {
    if (view.getRevision(query) !== seenRevision) {
      seenRevision = view.getRevision(query);
      listener(view.selectDocuments(query));
    }
  }
  const unsubscribers = [
    liveQueries.watchQuery(query),
    view.subscribe(emitIfChanged),
  ];
  emitIfChanged();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
