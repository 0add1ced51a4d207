import { MAX_TRY_COUNT } from "./createSyncQueue";
import selectBatch from "./selectBatch";

const getGroupKeys = ({ group }) => [group];
const operations = {
  append: { getGroupKeys, isBatchable: true },
  advance: {
    getGroupKeys,
    isBatchable: true,
    isOnePerGroup: true,
    ruleLookupCount: 3,
  },
  update: { getGroupKeys },
  upload: { getGroupKeys, lane: "uploads" },
};

function buildItem(id, type, group, fields) {
  return { id, type, payload: { group }, tries: 0, ...fields };
}

function selectIds(items, options) {
  return selectBatch({
    items,
    operations,
    lane: "documents",
    isWaiting: () => false,
    mustSendAlone: () => false,
    ...options,
  }).map(({ id }) => id);
}

test("batches consecutive batchable items and stops before another kind", () => {
  const items = [
    buildItem(1, "append", "a"),
    buildItem(2, "append", "b"),
    buildItem(3, "update", "c"),
    buildItem(4, "append", "a"),
  ];
  expect(selectIds(items)).toEqual([1, 2]);
});

test("sends an item that is not batchable alone", () => {
  expect(
    selectIds([buildItem(1, "update", "a"), buildItem(2, "append", "b")]),
  ).toEqual([1]);
});

test("limits a batch to 50 items", () => {
  const items = Array.from({ length: 60 }, (_, index) =>
    buildItem(index, "append", "a"),
  );
  expect(selectIds(items)).toHaveLength(50);
});

test("ends a batch before a group's second item with isOnePerGroup", () => {
  const items = [
    buildItem(1, "advance", "a"),
    buildItem(2, "append", "b"),
    buildItem(3, "advance", "c"),
    buildItem(4, "advance", "a"),
    buildItem(5, "append", "b"),
  ];
  expect(selectIds(items)).toEqual([1, 2, 3]);
});

test.each([
  ["append", 12],
  ["advance", 4],
])(
  "keeps a batch of %s items within the rules' lookup limit",
  (type, expectedLength) => {
    const items = Array.from({ length: 20 }, (_, index) =>
      buildItem(index, type, `group${index}`),
    );
    expect(selectIds(items)).toHaveLength(expectedLength);
  },
);

test("a failed item blocks only the later items of its group", () => {
  const items = [
    buildItem(1, "append", "a", { tries: MAX_TRY_COUNT }),
    buildItem(2, "append", "a"),
    buildItem(3, "append", "b"),
  ];
  expect(selectIds(items)).toEqual([3]);
});

test("an item in backoff blocks the later items of its group", () => {
  const items = [buildItem(1, "append", "a"), buildItem(2, "append", "a")];
  expect(selectIds(items, { isWaiting: ({ id }) => id === 1 })).toEqual([]);
});

test("sends the items of a refused batch one by one", () => {
  const items = [buildItem(1, "append", "a"), buildItem(2, "append", "a")];
  expect(selectIds(items, { mustSendAlone: () => true })).toEqual([1]);
});

test("an upload does not delay the documents lane", () => {
  expect(
    selectIds([buildItem(1, "upload", "a"), buildItem(2, "update", "a")]),
  ).toEqual([2]);
});
