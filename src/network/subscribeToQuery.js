import { doc, onSnapshot } from "firebase/firestore";

import buildQuery from "./buildQuery";
import { toDocument } from "./convertDocuments";
import { toNetworkError } from "./sendRequest";

// Without metadata changes, the server's confirmation of a cached result raises no event.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function readSingleDocument(snapshot) {
  return new Map(
    snapshot.exists() ? [[snapshot.ref.path, toDocument(snapshot)]] : [],
  );
}

/** Converts only the changed documents, so the others keep their identity. */
function createChangeReader() {
  const documentsByPath = new Map();
  return function readChanges(snapshot) {
    for (const change of snapshot.docChanges()) {
      if (change.type === "removed") {
        documentsByPath.delete(change.doc.ref.path);
      } else {
        documentsByPath.set(change.doc.ref.path, toDocument(change.doc));
      }
    }
    return new Map(documentsByPath);
  };
}

/**
 * Calls `onResult` with a Map of documents by path for each snapshot from the
 * server, and `onStale` for one from the SDK's cache, which proves nothing.
 * The listener ends with `onError`.
 */
export default function subscribeToQuery(
  firestore,
  description,
  { onResult, onStale, onError },
) {
  const source = description.id
    ? doc(firestore, description.collection, description.id)
    : buildQuery(firestore, description);
  const readSnapshot = description.id
    ? readSingleDocument
    : createChangeReader();

  return onSnapshot(
    source,
    LISTEN_OPTIONS,
    (snapshot) => {
      const documentsByPath = readSnapshot(snapshot);
      if (snapshot.metadata.fromCache) {
        onStale();
      } else {
        onResult(documentsByPath);
      }
    },
    (error) => onError(toNetworkError(error)),
  );
}
