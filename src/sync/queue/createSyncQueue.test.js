import createStorage from "~/storage/createStorage";
import { getStorageKey, SECTIONS } from "~/storage/storageKeys";

import createFakeAdapters from "../../../dev/fakes/createFakeAdapters";
import createDocumentView from "../documents/createDocumentView";
import createOfflineCopy from "../documents/createOfflineCopy";
import createSyncQueue from "./createSyncQueue";

const PATH = "notes/a";
const operations = {
  appendPoints: { getListKey: () => "track" },
  editNote: { getWrites: (data) => [{ type: "merge", path: PATH, data }] },
};

async function openQueue({ keyValueStorage, clock } = createFakeAdapters()) {
  const storage = createStorage(keyValueStorage, "user");
  const offlineCopy = createOfflineCopy({ storage, clock });
  const view = createDocumentView(offlineCopy);
  const queue = createSyncQueue({ storage, clock, view, operations });
  await queue.loadItems();
  return { queue, view, offlineCopy, storage };
}

test("shows a queued write on top of the server's document", async () => {
  const { queue, view, offlineCopy } = await openQueue();
  await queue.enqueueWrite("editNote", { text: "local" });
  await offlineCopy.setDocuments([
    [PATH, { id: "a", text: "server", title: "Gate" }],
  ]);
  expect(view.getDocument(PATH)).toMatchObject({
    text: "local",
    title: "Gate",
    syncState: "pending",
  });
});

test("removing an item restores the server's document", async () => {
  const { queue, view, offlineCopy } = await openQueue();
  await offlineCopy.setDocuments([[PATH, { id: "a", text: "server" }]]);
  await queue.removeItem(
    await queue.enqueueWrite("editNote", { text: "local" }),
  );
  expect(view.getDocument(PATH)).toEqual({ id: "a", text: "server" });
});

test("restores items in their order after a restart", async () => {
  const adapters = createFakeAdapters();
  const { queue } = await openQueue(adapters);
  await Promise.all(
    ["z", "m", "a"].map((id) => queue.enqueueWrite("editNote", {}, id)),
  );

  const restarted = await openQueue(adapters.restartProcess());
  expect(restarted.queue.getItems().map(({ id }) => id)).toEqual([
    "z",
    "m",
    "a",
  ]);
});

test("rejects and shows nothing when storage is full", async () => {
  const adapters = createFakeAdapters();
  const { queue, view } = await openQueue(adapters);
  adapters.keyValueStorage.fillStorage();

  await expect(
    queue.enqueueWrite("editNote", { text: "local" }),
  ).rejects.toMatchObject({ reason: "storageFailed" });
  expect(view.getDocument(PATH)).toBeUndefined();
});

test("rejects an item that Android could not read back", async () => {
  const { queue } = await openQueue();
  await expect(
    queue.enqueueWrite("editNote", { text: "€".repeat(700_000) }),
  ).rejects.toMatchObject({ reason: "tooLarge" });
});

test("adds nothing for an id that is still queued", async () => {
  const { queue } = await openQueue();
  await Promise.all([
    queue.enqueueWrite("editNote", {}, "a"),
    queue.enqueueWrite("editNote", {}, "a"),
  ]);
  expect(queue.getItems()).toHaveLength(1);
});

test("counts the items of one list key as one action", async () => {
  const { queue } = await openQueue();
  await Promise.all(
    ["appendPoints", "appendPoints", "editNote"].map((type) =>
      queue.enqueueWrite(type, {}),
    ),
  );
  expect(queue.state.getState().actionCount).toBe(2);
});

test.each([
  ["truncated JSON", '{"id":"bad","sequ'],
  ["an unknown type", '{"id":"bad","sequence":9,"tries":0,"type":"unknown"}'],
])(
  "sets aside an item with %s and loads the rest",
  async (_description, text) => {
    const adapters = createFakeAdapters();
    await (
      await openQueue(adapters)
    ).queue.enqueueWrite("editNote", {}, "good");
    await adapters.keyValueStorage.setItem(
      getStorageKey("user", SECTIONS.queue, "bad"),
      text,
    );

    const { queue, storage } = await openQueue(adapters.restartProcess());
    expect(queue.getItems().map(({ id }) => id)).toEqual(["good"]);
    expect(await storage.listIds(SECTIONS.unreadable)).toEqual(["queue/bad"]);
  },
);
