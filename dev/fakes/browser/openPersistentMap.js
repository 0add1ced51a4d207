const STORE_NAME = "entries";

function waitForRequest(request) {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Resolves to a Map that is loaded from, and writes through to, an IndexedDB database. */
export default async function openPersistentMap(databaseName) {
  const openRequest = indexedDB.open(databaseName);
  openRequest.onupgradeneeded = () =>
    openRequest.result.createObjectStore(STORE_NAME, { keyPath: "key" });
  const database = await waitForRequest(openRequest);
  const records = await waitForRequest(
    database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
  );

  function commitChange(applyChange) {
    const transaction = database.transaction(STORE_NAME, "readwrite");
    applyChange(transaction.objectStore(STORE_NAME));
    transaction.commit();
  }

  const map = new Map(records.map(({ key, value }) => [key, value]));
  return Object.assign(map, {
    set(key, value) {
      commitChange((store) => store.put({ key, value }));
      return Map.prototype.set.call(map, key, value);
    },
    delete(key) {
      commitChange((store) => store.delete(key));
      return Map.prototype.delete.call(map, key);
    },
  });
}
