import isEqual from "fast-deep-equal";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createEmitter from "~/lib/createEmitter";
import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

import createDocumentIndex from "./createDocumentIndex";

const logger = createScopedLogger("offlineCopy");

function isStoredDocument(entry) {
  return (
    typeof entry?.document?.id === "string" && Number.isFinite(entry.storedAt)
  );
}

/** The server's documents as last seen, one AsyncStorage key each. */
export default function createOfflineCopy({ storage, clock }) {
  const index = createDocumentIndex();
  const storedAtByPath = new Map();
  const unsavedPaths = new Set();
  const changeEvents = createEmitter();
  const runSerially = createSerialRunner();

  async function saveChanges() {
    const paths = [...unsavedPaths];
    unsavedPaths.clear();
    const entries = paths
      .filter((path) => storedAtByPath.has(path))
      .map((path) => [
        path,
        {
          document: index.getDocument(path),
          storedAt: storedAtByPath.get(path),
        },
      ]);
    try {
      await storage.removeValues(
        SECTIONS.documents,
        paths.filter((path) => !storedAtByPath.has(path)),
      );
      await storage.writeValues(SECTIONS.documents, entries);
    } catch (error) {
      // The server still has these documents, so they wait for the next save.
      paths.forEach((path) => unsavedPaths.add(path));
      logger.logWarning(error.message);
    }
  }

  /** Takes `[path, document]` pairs; an undefined document removes its path. Resolves once saved. */
  function setDocuments(entries) {
    const changedEntries = entries.filter(
      ([path, document]) => !isEqual(index.getDocument(path), document),
    );
    if (changedEntries.length === 0) {
      return Promise.resolve();
    }
    for (const [path, document] of changedEntries) {
      index.setDocument(path, document);
      unsavedPaths.add(path);
      if (document) {
        storedAtByPath.set(path, clock.getNow());
      } else {
        storedAtByPath.delete(path);
      }
    }
    changeEvents.emit(changedEntries.map(([path]) => path));
    return runSerially(saveChanges);
  }

  return {
    setDocuments,
    getDocument: index.getDocument,
    listCandidates: index.listCandidates,
    listEntries: index.listEntries,
    getStoredAt: (path) => storedAtByPath.get(path),
    subscribe: changeEvents.subscribe,
    removeDocuments: (paths) =>
      setDocuments(paths.map((path) => [path, undefined])),

    async loadDocuments() {
      const entries = await storage.readSection(
        SECTIONS.documents,
        isStoredDocument,
      );
      for (const [path, { document, storedAt }] of entries) {
        index.setDocument(path, document);
        storedAtByPath.set(path, storedAt);
      }
      changeEvents.emit([...entries.keys()]);
    },

    deleteStoredDocuments: () =>
      runSerially(() => storage.clearSection(SECTIONS.documents)),
  };
}
