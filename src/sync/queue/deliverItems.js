/**
 * The rules deny a repeated create, and with it the rest of its transaction. So
 * a denial means "already applied" when the item's first document is there.
 */
async function resolveDenial(item, denial, context) {
  const operation = context.operations[item.type];
  const [firstWrite] = operation.getWrites(item.payload);
  const serverDocument = await context.network
    .readDocument(firstWrite.path)
    .catch((error) => {
      if (error.reason === "notAllowed") {
        return null;
      }
      throw error;
    });

  const isAlreadyApplied =
    operation.isAlreadyApplied ?? (() => firstWrite.type === "create");
  if (serverDocument && isAlreadyApplied(serverDocument, item.payload)) {
    return;
  }
  if (!operation.handleDenial || context.signal.aborted) {
    throw denial;
  }
  await operation.handleDenial(item, context);
}

async function commitItems(items, context) {
  const { network, operations } = context;
  try {
    await network.commitWrites(
      items.flatMap(({ type, payload }) => operations[type].getWrites(payload)),
    );
    return { isApplied: true };
  } catch (error) {
    if (
      error.reason !== "notAllowed" ||
      items.length > 1 ||
      context.signal.aborted
    ) {
      throw error;
    }
    await resolveDenial(items[0], error, context);
    return { isApplied: false };
  }
}

/**
 * Sends `items` in one request. `isApplied` is false when this request changed
 * none of the items' documents, as with a repeat or late work.
 */
export default async function deliverItems(items, context) {
  const [item] = items;
  const operation = context.operations[item.type];

  if (operation.sendItem) {
    await operation.sendItem(item, context);
    return { isApplied: true };
  }
  if (operation.callable) {
    const input = operation.getInput?.(item.payload) ?? item.payload;
    const { isRepeat } = await context.network.callFunction(
      operation.callable,
      { ...input, operationId: item.id },
    );
    return { isApplied: !isRepeat };
  }
  return commitItems(items, context);
}
