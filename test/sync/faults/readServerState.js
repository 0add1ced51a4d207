async function listChildren(company, parentPaths, collectionName) {
  const lists = await Promise.all(
    parentPaths.map((path) =>
      company.listDocuments(`${path}/${collectionName}`),
    ),
  );
  return lists.flat();
}

export default async function readServerState(company) {
  const [tasks, tracks, statusEntries, markedPoints, operations] =
    await Promise.all(
      ["tasks", "tracks", "statusEntries", "markedPoints", "operations"].map(
        (name) => company.listDocuments(name),
      ),
    );
  const [history, messages, chunks] = await Promise.all([
    listChildren(
      company,
      tasks.map(({ id }) => `tasks/${id}`),
      "history",
    ),
    listChildren(
      company,
      [company.employee, company.colleague].map(({ id }) => `threads/${id}`),
      "messages",
    ),
    listChildren(
      company,
      tracks.map(({ id }) => `tracks/${id}`),
      "points",
    ),
  ]);
  return {
    tasks,
    tracks,
    statusEntries,
    markedPoints,
    operations,
    history,
    messages,
    chunks,
  };
}
