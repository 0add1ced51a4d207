import { doc, runTransaction, serverTimestamp } from "firebase/firestore";

/** Folds the writes to each document into one, which Firestore bills once. */
function combineWrites(writes) {
  const writesByPath = new Map();
  for (const write of writes) {
    const earlierWrite = writesByPath.get(write.path);
    writesByPath.set(
      write.path,
      earlierWrite
        ? { ...earlierWrite, data: { ...earlierWrite.data, ...write.data } }
        : write,
    );
  }
  return [...writesByPath.values()];
}

/**
 * Commits `writes` atomically. A transaction with one attempt fails at once
 * without a connection, where a batch would stay pending and commit later.
 */
export default function commitWrites(firestore, writes) {
  async function addWrites(transaction) {
    for (const { path, type, data, serverTimeField } of combineWrites(writes)) {
      const reference = doc(firestore, path);
      const fields = serverTimeField
        ? { ...data, [serverTimeField]: serverTimestamp() }
        : data;
      if (type === "update") {
        transaction.update(reference, fields);
      } else if (type === "merge") {
        transaction.set(reference, fields, {
          mergeFields: Object.keys(fields),
        });
      } else {
        transaction.set(reference, fields);
      }
    }
  }
  return runTransaction(firestore, addWrites, { maxAttempts: 1 });
}
