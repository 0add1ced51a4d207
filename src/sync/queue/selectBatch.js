import { hasItemFailed } from "./createSyncQueue";

export const MAX_BATCH_SIZE = 50;
// A transaction allows the rules 20 lookups. The rest covers the caller and the last item.
const MAX_BATCH_LOOKUP_COUNT = 12;

/**
 * Returns the next items of `lane` to send in one request. An item that has
 * failed or is waiting blocks only the later items that share one of its groups.
 * No other item is passed over, because items of different groups write the
 * user's position, and the newest must be written last.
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
  let lookupCount = 0;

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
    const newGroups = groups.filter((group) => !batchGroups.has(group));
    if (operation.isOnePerGroup && newGroups.length === 0) {
      break;
    }
    batch.push(item);
    newGroups.forEach((group) => batchGroups.add(group));
    lookupCount += newGroups.length * (operation.ruleLookupCount ?? 1);
    if (
      batch.length === maxBatchSize ||
      lookupCount >= MAX_BATCH_LOOKUP_COUNT
    ) {
      break;
    }
  }
  return batch;
}
