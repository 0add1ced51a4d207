import createEmitter from "~/lib/createEmitter";

import applyWrite from "./applyWrite";
import createDocumentIndex from "./createDocumentIndex";
import evaluateQuery from "./evaluateQuery";
import { getCollectionPath, getLastSegment } from "./paths";

function applyLayer(document, { itemId, write, syncState }) {
  const result = applyWrite(document, write);
  const keepsMark =
    !result || syncState === "sent" || document?.syncState === "failed";
  return keepsMark ? result : { ...result, syncState, queueItemId: itemId };
}

/**
 * What screens read: the offline copy with each queue item's writes layered on
 * top. A document under an unsent layer has `syncState` and `queueItemId`.
 */
export default function createDocumentView(offlineCopy) {
  const index = createDocumentIndex();
  const layersByPath = new Map();
  const revisionsByCollectionName = new Map();
  const changeEvents = createEmitter();

  function announceChanges(paths) {
    for (const path of paths) {
      const name = getLastSegment(getCollectionPath(path));
      revisionsByCollectionName.set(
        name,
        (revisionsByCollectionName.get(name) ?? 0) + 1,
      );
    }
    changeEvents.emit();
  }

  function rebuildDocuments(paths) {
    for (const path of paths) {
      const layers = [...(layersByPath.get(path)?.values() ?? [])];
      index.setDocument(
        path,
        layers.reduce(applyLayer, offlineCopy.getDocument(path)),
      );
    }
    announceChanges(paths);
  }

  function changeLayers(entries, changeLayer) {
    const paths = new Set();
    for (const { itemId, writes } of entries) {
      for (const { path } of writes) {
        const layers = layersByPath.get(path);
        if (layers?.has(itemId)) {
          changeLayer(layers, itemId);
          paths.add(path);
        }
        if (layers?.size === 0) {
          layersByPath.delete(path);
        }
      }
    }
    rebuildDocuments([...paths]);
  }

  offlineCopy.subscribe(rebuildDocuments);

  return {
    getDocument: index.getDocument,
    subscribe: changeEvents.subscribe,

    selectDocuments: (query) =>
      evaluateQuery(
        index.listCandidates(query).map(([, document]) => document),
        query,
      ),

    /** A number that changes whenever the result of `query` may have. */
    getRevision: (query) =>
      revisionsByCollectionName.get(getLastSegment(query.collection)) ?? 0,

    /** Costs the same however many layers exist, because a new layer is always the top one. */
    addLayer({ itemId, writes }, syncState) {
      for (const write of writes) {
        const layer = { itemId, write, syncState };
        layersByPath.set(
          write.path,
          (layersByPath.get(write.path) ?? new Map()).set(itemId, layer),
        );
        index.setDocument(
          write.path,
          applyLayer(index.getDocument(write.path), layer),
        );
      }
      announceChanges(writes.map(({ path }) => path));
    },

    setLayerStates: (entries, syncState) =>
      changeLayers(entries, (layers, itemId) =>
        layers.set(itemId, { ...layers.get(itemId), syncState }),
      ),

    removeLayers: (entries) =>
      changeLayers(entries, (layers, itemId) => layers.delete(itemId)),
  };
}
