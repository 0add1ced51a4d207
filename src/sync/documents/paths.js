/** "tasks/a/history/b" is in the collection "tasks/a/history", whose name is "history". */
export function getCollectionPath(documentPath) {
  return documentPath.slice(0, documentPath.lastIndexOf("/"));
}

export function getLastSegment(path) {
  return path.slice(path.lastIndexOf("/") + 1);
}
