import { createStore } from "zustand/vanilla";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

const logger = createScopedLogger("queue");

export const MAX_TRY_COUNT = 5;

// The listener's snapshot can arrive after the acknowledgement. Keeping a sent
// item's layer this long stops the screen from showing the previous value between them.
const SENT_LAYER_DURATION_MS = 1500;

export function hasItemFailed(item) {
  return item.tries >= MAX_TRY_COUNT;
}

/**
 * The user's unsent actions, in order, one AsyncStorage key each. An item is
 * `{ id, sequence, type, payload, createdAt, tries, lastError }`, where `type`
 * names an entry of `operations`.
 */
export default function createSyncQueue({ storage, clock, view, operations }) {
  const itemsById = new Map();
  const failedIds = new Set();
  const idsByListKey = new Map();
  const runSerially = createSerialRunner();
  const state = createStore(() => ({
    itemCount: 0,
    actionCount: 0,
    failedCount: 0,
    revision: 0,
    progressById: {},
  }));
  let lastSequence = 0;

  function getLayer(item) {
    return {
      itemId: item.id,
      writes: operations[item.type].getWrites?.(item.payload) ?? [],
    };
  }

  /** Items with one list key are one action to the user, such as the updates of a track. */
  function getListKey({ id, type, payload }) {
    return operations[type].getListKey?.(payload) ?? id;
  }

  /** False for what the app queues by itself, such as a read receipt. */
  function isUserAction({ type }) {
    return !operations[type].isAutomatic;
  }

  function isReadableItem(item) {
    return (
      Number.isInteger(item.sequence) &&
      Number.isInteger(item.tries) &&
      item.type in operations &&
      Boolean(getLayer(item))
    );
  }

  function publishState() {
    state.setState(({ revision }) => ({
      itemCount: itemsById.size,
      actionCount: idsByListKey.size,
      failedCount: failedIds.size,
      revision: revision + 1,
    }));
  }

  /** Updates the item in memory and returns its `syncState`. */
  function setItem(item) {
    const listKey = getListKey(item);
    itemsById.set(item.id, item);
    if (isUserAction(item)) {
      idsByListKey.set(
        listKey,
        (idsByListKey.get(listKey) ?? new Set()).add(item.id),
      );
    }
    if (hasItemFailed(item)) {
      failedIds.add(item.id);
      return "failed";
    }
    failedIds.delete(item.id);
    return "pending";
  }

  function forgetItems(items) {
    for (const item of items) {
      const listKey = getListKey(item);
      itemsById.delete(item.id);
      failedIds.delete(item.id);
      idsByListKey.get(listKey)?.delete(item.id);
      if (idsByListKey.get(listKey)?.size === 0) {
        idsByListKey.delete(listKey);
      }
    }
    publishState();
  }

  /** Bookkeeping that a replay makes up for, so a storage failure must not stop the queue. */
  function saveProgress(writeStorage) {
    return runSerially(writeStorage).catch((error) =>
      logger.logWarning(error.message),
    );
  }

  function updateItem(itemId, changes) {
    if (!itemsById.has(itemId)) {
      return Promise.resolve();
    }
    const item = { ...itemsById.get(itemId), ...changes };
    view.setLayerStates([getLayer(item)], setItem(item));
    publishState();
    return saveProgress(
      () =>
        itemsById.has(itemId) &&
        storage.writeValue(SECTIONS.queue, itemId, item),
    );
  }

  return {
    state,
    getListKey,
    isUserAction,
    getItem: (itemId) => itemsById.get(itemId),
    getItems: () => [...itemsById.values()],
    iterateItems: () => itemsById.values(),

    async loadItems() {
      const storedItems = await storage.readSection(
        SECTIONS.queue,
        isReadableItem,
      );
      for (const item of [...storedItems.values()].sort(
        (left, right) => left.sequence - right.sequence,
      )) {
        view.addLayer(getLayer(item), setItem(item));
        lastSequence = item.sequence;
      }
      publishState();
    },

    /**
     * Resolves to the item once it is stored, which is the action's commit point.
     * Enqueueing an `id` that is still queued adds nothing.
     */
    enqueueWrite(type, payload, id = createId()) {
      return runSerially(async () => {
        if (itemsById.has(id)) {
          return itemsById.get(id);
        }
        lastSequence += 1;
        const item = {
          id,
          sequence: lastSequence,
          type,
          payload,
          createdAt: clock.getNow(),
          tries: 0,
          lastError: null,
        };
        const layer = getLayer(item);
        await storage.writeValue(SECTIONS.queue, id, item);
        view.addLayer(layer, setItem(item));
        publishState();
        return item;
      });
    },

    recordRefusal: (item, error) =>
      updateItem(item.id, {
        tries: item.tries + 1,
        lastError: {
          reason: error.reason ?? "unexpected",
          values: error.values ?? {},
        },
      }),

    resetTries: (itemId) => updateItem(itemId, { tries: 0, lastError: null }),

    /** Sets an upload's progress from 0 to 1; null clears it. */
    setProgress(itemId, fraction) {
      const progressById = {
        ...state.getState().progressById,
        [itemId]: fraction,
      };
      if (fraction === null) {
        delete progressById[itemId];
      }
      state.setState({ progressById });
    },

    async completeItems(items, { isApplied }) {
      await saveProgress(() =>
        storage.removeValues(
          SECTIONS.queue,
          items.map(({ id }) => id),
        ),
      );
      const layers = items.map(getLayer);
      if (isApplied) {
        view.setLayerStates(layers, "sent");
        setTimeout(() => view.removeLayers(layers), SENT_LAYER_DURATION_MS);
      } else {
        view.removeLayers(layers);
      }
      forgetItems(items);
    },

    removeItem(item) {
      return runSerially(async () => {
        await storage.removeValue(SECTIONS.queue, item.id);
        view.removeLayers([getLayer(item)]);
        forgetItems([item]);
      });
    },
  };
}
