import getBackoffDelayMs from "~/lib/async/getBackoffDelayMs";
import { isTransientError } from "~/network/NetworkError";

import selectBatch, { MAX_BATCH_SIZE } from "./selectBatch";

const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends one lane of the queue, a request at a time, while `canSend()` holds.
 * `sendItems(items, signal)` delivers and completes the items, or rejects.
 */
export default function createLaneRunner({
  lane,
  queue,
  operations,
  canSend,
  sendItems,
  onUnreachable,
}) {
  const retriesByItemId = new Map();
  const isolatedIds = new Set();
  let activeRequest = null;
  let activeFlush = null;
  // Shrinks after a timeout, so that a slow link still gets requests through.
  let maxBatchSize = MAX_BATCH_SIZE;
  let isDisposed = false;

  function selectNextBatch() {
    if (isDisposed || !canSend()) {
      return [];
    }
    return selectBatch({
      items: queue.iterateItems(),
      operations,
      lane,
      maxBatchSize,
      // A deadline and not only a timer, because timers do not run in the background.
      isWaiting: ({ id }) => retriesByItemId.get(id)?.dueAt > performance.now(),
      mustSendAlone: ({ id }) => isolatedIds.has(id),
    });
  }

  function clearRetry(itemId) {
    clearTimeout(retriesByItemId.get(itemId)?.timer);
    retriesByItemId.delete(itemId);
  }

  function scheduleRetry(itemId) {
    const failureCount = (retriesByItemId.get(itemId)?.failureCount ?? 0) + 1;
    const delayMs = getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS);
    const retry = { failureCount, dueAt: performance.now() + delayMs };
    retry.timer = setTimeout(() => {
      retry.dueAt = 0;
      flushLane();
    }, delayMs);
    clearRetry(itemId);
    retriesByItemId.set(itemId, retry);
  }

  async function handleFailure(items, error) {
    if (isTransientError(error)) {
      maxBatchSize = Math.ceil(maxBatchSize / 2);
      scheduleRetry(items[0].id);
      if (error.reason === "unreachable") {
        onUnreachable();
      }
    } else if (items.length > 1) {
      items.forEach(({ id }) => isolatedIds.add(id));
    } else {
      scheduleRetry(items[0].id);
      await queue.recordRefusal(items[0], error);
    }
  }

  async function sendBatch(items) {
    const controller = new AbortController();
    activeRequest = { items, controller };
    try {
      await sendItems(items, controller.signal);
      maxBatchSize = Math.min(maxBatchSize * 2, MAX_BATCH_SIZE);
      for (const { id } of items) {
        clearRetry(id);
        isolatedIds.delete(id);
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        await handleFailure(items, error);
      }
    } finally {
      activeRequest = null;
    }
  }

  async function sendBatches() {
    // Yield first, so that `activeFlush` is assigned before this function can clear it.
    await Promise.resolve();
    for (
      let items = selectNextBatch();
      items.length > 0;
      items = selectNextBatch()
    ) {
      await sendBatch(items);
    }
    activeFlush = null;
  }

  /** Resolves when nothing more can be sent now. */
  function flushLane() {
    activeFlush ??= sendBatches();
    return activeFlush;
  }

  return {
    flushLane,
    clearRetry,
    clearRetries: () => [...retriesByItemId.keys()].forEach(clearRetry),

    abortItem(itemId) {
      clearRetry(itemId);
      if (activeRequest?.items.some(({ id }) => id === itemId)) {
        activeRequest.controller.abort();
      }
    },

    dispose() {
      isDisposed = true;
      activeRequest?.controller.abort();
      [...retriesByItemId.keys()].forEach(clearRetry);
    },
  };
}
