import applyWrite from "../documents/applyWrite";
import createLaneRunner from "./createLaneRunner";
import deliverItems from "./deliverItems";

/**
 * Empties the queue whenever the server is reachable. Uploads have a lane of
 * their own, so a large file never delays a document.
 */
export default function createQueueSender({
  queue,
  offlineCopy,
  connection,
  context,
}) {
  const { operations } = context;
  let isStarted = false;

  /**
   * Copies acknowledged writes into the offline copy, so that they survive a lost
   * connection or a restart before their snapshot. A document that a listener
   * changed during the request is left to that listener.
   */
  function storeAppliedWrites(writes, documentsBeforeRequest) {
    const documentsByPath = new Map();
    for (const write of writes) {
      const document = offlineCopy.getDocument(write.path);
      if (document === documentsBeforeRequest.get(write.path)) {
        documentsByPath.set(
          write.path,
          applyWrite(documentsByPath.get(write.path) ?? document, write),
        );
      }
    }
    return offlineCopy.setDocuments([...documentsByPath]);
  }

  async function sendItems(items, signal) {
    const writes = items.flatMap(
      ({ type, payload }) => operations[type].getWrites?.(payload) ?? [],
    );
    const documentsBeforeRequest = new Map(
      writes.map(({ path }) => [path, offlineCopy.getDocument(path)]),
    );

    const outcome = await deliverItems(items, { ...context, signal });
    if (!isStarted) {
      return;
    }
    if (outcome.isApplied) {
      await storeAppliedWrites(writes, documentsBeforeRequest);
    }
    await queue.completeItems(items, outcome);
  }

  const laneOptions = {
    queue,
    operations,
    sendItems,
    canSend: () => isStarted && connection.isOnline(),
  };
  const documentRunner = createLaneRunner({
    ...laneOptions,
    lane: "documents",
    onUnreachable: connection.reportUnreachable,
  });
  // The bucket is another server: its outage says nothing about Firestore.
  const uploadRunner = createLaneRunner({
    ...laneOptions,
    lane: "uploads",
    onUnreachable: connection.verifyConnection,
  });
  const runners = [documentRunner, uploadRunner];

  function flushLanes() {
    runners.forEach((runner) => runner.flushLane());
  }

  /** Takes an item out of the queue and ends its request. */
  async function cancelItem(itemId) {
    const item = queue.getItem(itemId);
    if (item) {
      await queue.removeItem(item);
      runners.forEach((runner) => runner.abortItem(itemId));
    }
    return item;
  }

  return {
    cancelItem,

    /** Call it once the signed-in Firebase user is known to own the queue. */
    startSending() {
      isStarted = true;
      queue.state.subscribe(
        (state, previous) =>
          state.revision !== previous.revision && flushLanes(),
      );
      connection.state.subscribe((state, previous) => {
        if (state.isConnected && !previous.isConnected) {
          runners.forEach((runner) => runner.clearRetries());
        }
        flushLanes();
      });
      flushLanes();
    },

    /** Tries the documents lane now, and resolves when nothing more can be sent. */
    async flushQueue() {
      if (!connection.isOnline()) {
        await connection.verifyConnection();
      }
      await documentRunner.flushLane();
    },

    async retryItem(itemId) {
      runners.forEach((runner) => runner.clearRetry(itemId));
      if (!connection.isOnline()) {
        connection.verifyConnection();
      }
      await queue.resetTries(itemId);
    },

    /** Cancels an item and cleans up what depends on it. */
    async discardItem(itemId) {
      const item = await cancelItem(itemId);
      if (item) {
        await operations[item.type].handleDiscarded?.(item, {
          ...context,
          queue,
          sender: { cancelItem },
        });
      }
    },

    dispose() {
      isStarted = false;
      runners.forEach((runner) => runner.dispose());
    },
  };
}
