const COLLECTION_NAMES = [
  "attachments",
  "formResponses",
  "history",
  "markedPoints",
  "messages",
  "operations",
  "points",
  "statusEntries",
  "tasks",
  "tracks",
];

/** Resolves to the project's documents by collection name. */
export default async function readServerState(firestore) {
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const { docs } = await firestore.collectionGroup(name).get();
      return [name, docs.map((doc) => ({ ...doc.data(), id: doc.id }))];
    }),
  );
  return Object.fromEntries(entries);
}
