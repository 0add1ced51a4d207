import { getCollectionPath, getLastSegment } from "./paths";

/** Documents by path, grouped by collection so that a query scans only its own. */
export default function createDocumentIndex() {
  const collections = new Map();

  function getDocument(path) {
    return collections.get(getCollectionPath(path))?.get(path);
  }

  return {
    getDocument,

    /** An undefined `document` removes the path. */
    setDocument(path, document) {
      const collectionPath = getCollectionPath(path);
      const documents = collections.get(collectionPath) ?? new Map();
      if (document) {
        collections.set(collectionPath, documents.set(path, document));
      } else if (documents.delete(path) && documents.size === 0) {
        collections.delete(collectionPath);
      }
    },

    /** The `[path, document]` pairs that `query` ranges over, before its filters. */
    listCandidates(query) {
      if (query.id) {
        const path = `${query.collection}/${query.id}`;
        return getDocument(path) ? [[path, getDocument(path)]] : [];
      }
      if (query.isGroup) {
        return [...collections]
          .filter(
            ([collectionPath]) =>
              getLastSegment(collectionPath) === query.collection,
          )
          .flatMap(([, documents]) => [...documents]);
      }
      return [...(collections.get(query.collection) ?? [])];
    },

    listEntries: () =>
      [...collections.values()].flatMap((documents) => [...documents]),
  };
}
