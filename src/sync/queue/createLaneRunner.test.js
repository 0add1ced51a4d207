import NetworkError from "~/network/NetworkError";
import createStorage from "~/storage/createStorage";

import createFakeAdapters from "../../../dev/fakes/createFakeAdapters";
import createDocumentView from "../documents/createDocumentView";
import createOfflineCopy from "../documents/createOfflineCopy";
import createLaneRunner from "./createLaneRunner";
import createSyncQueue, { MAX_TRY_COUNT } from "./createSyncQueue";

const TEN_MINUTES_MS = 600_000;
const operations = {
  append: { getGroupKeys: ({ name }) => [name], isBatchable: true },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `findError(names)` returns the error for a request, or nothing to accept it. */
async function runQueue(names, findError, { canSend = () => true } = {}) {
  const { keyValueStorage, clock } = createFakeAdapters();
  const storage = createStorage(keyValueStorage, "user");
  const view = createDocumentView(createOfflineCopy({ storage, clock }));
  const queue = createSyncQueue({ storage, clock, view, operations });
  const sentNames = [];
  const sendItems = jest.fn(async (items) => {
    const requestNames = items.map(({ payload }) => payload.name);
    const error = findError(requestNames);
    if (error) {
      throw error;
    }
    sentNames.push(...requestNames);
    await queue.completeItems(items, { isApplied: true });
  });

  for (const name of names) {
    await queue.enqueueWrite("append", { name });
  }
  createLaneRunner({
    lane: "documents",
    queue,
    operations,
    canSend,
    sendItems,
    onUnreachable() {},
  }).flushLane();
  await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);
  return { queue, sentNames, sendItems };
}

test("makes no request while it cannot send", async () => {
  const { sendItems } = await runQueue(["a"], () => null, {
    canSend: () => false,
  });
  expect(sendItems).not.toHaveBeenCalled();
});

test.each(["unreachable", "contention"])(
  "never counts %s as a try",
  async (reason) => {
    const { queue, sendItems } = await runQueue(
      ["a"],
      () => new NetworkError(reason, reason),
    );
    expect(sendItems.mock.calls.length).toBeGreaterThan(MAX_TRY_COUNT);
    expect(queue.getItems()[0].tries).toBe(0);
  },
);

test("stops after five refusals and keeps the item with its reason", async () => {
  const { queue, sendItems } = await runQueue(
    ["a"],
    () => new NetworkError("notAllowed", "denied"),
  );
  expect(sendItems).toHaveBeenCalledTimes(5);
  expect(queue.getItems()).toMatchObject([
    { tries: 5, lastError: { reason: "notAllowed" } },
  ]);
});

test("halves a batch until it fits a slow link", async () => {
  const names = Array(40).fill("a");
  const { sentNames } = await runQueue(
    names,
    ({ length }) => length > 10 && new NetworkError("unreachable", "timeout"),
  );
  expect(sentNames).toEqual(names);
});

test("delivers the other items of a batch that has one refused item", async () => {
  const { sentNames } = await runQueue(
    ["a", "refused", "c"],
    (names) =>
      names.includes("refused") && new NetworkError("notAllowed", "denied"),
  );
  expect(sentNames).toEqual(["a", "c"]);
});
