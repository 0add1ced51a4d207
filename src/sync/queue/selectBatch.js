import { hasItemFailed } from "./createSyncQueue";

export const MAX_BATCH_SIZE = 50;
// The rules may look up one document per group, and a transaction allows 20 lookups.
const MAX_BATCH_GROUP_COUNT = 12;

/**
 * Returns the next items of `lane` to send in one request. An item that has
 * failed or is waiting blocks only the later items that share one of its groups.
 */
export default function selectBatch({
  items,
  operations,
  lane,
  isWaiting,
  mustSendAlone,
  maxBatchSize = MAX_BATCH_SIZE,
}) {
  const blockedGroups = new Set();
  const batchGroups = new Set();
  const batch = [];

  for (const item of items) {
    const operation = operations[item.type];
    if ((operation.lane ?? "documents") !== lane) {
      continue;
    }
    const groups = operation.getGroupKeys(item.payload);
    if (
      hasItemFailed(item) ||
      isWaiting(item) ||
      groups.some((group) => blockedGroups.has(group))
    ) {
      groups.forEach((group) => blockedGroups.add(group));
      continue;
    }
    if (!operation.isBatchable || mustSendAlone(item)) {
      return batch.length > 0 ? batch : [item];
    }
    batch.push(item);
    groups.forEach((group) => batchGroups.add(group));
    if (
      batch.length === maxBatchSize ||
      batchGroups.size >= MAX_BATCH_GROUP_COUNT
    ) {
      break;
    }
  }
  return batch;
}
