import { doc, runTransaction } from "firebase/firestore";

import { toDocument } from "./convertDocuments";

/**
 * Resolves to the server's document, or null. It reads in a transaction because
 * `getDocFromServer` answers from an open listener even when that has gone silent.
 */
export default function readDocument(firestore, path) {
  return new Promise((resolve, reject) => {
    async function readAndAbort(transaction) {
      const snapshot = await transaction.get(doc(firestore, path));
      resolve(snapshot.exists() ? toDocument(snapshot) : null);
      // Rejecting skips the commit, which would be a second round trip.
      throw new Error("read-only transaction ended");
    }
    runTransaction(firestore, readAndAbort, { maxAttempts: 1 }).catch(reject);
  });
}
