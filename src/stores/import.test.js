import createImportStore from "./import";

const TASKS = Array.from({ length: 120 }, (_, index) => ({ id: `t${index}` }));

/** The call of `createTasks` with the index `failingCallIndex` rejects. */
function createStoreWithServer({ failingCallIndex } = {}) {
  const savedTasks = [];
  let callCount = 0;
  const store = createImportStore({
    adapters: { clock: { getNow: () => 0 } },
    network: {
      async callFunction(name, { tasks }) {
        if (callCount++ === failingCallIndex) {
          throw new Error(`${name} is unreachable`);
        }
        savedTasks.push(...tasks);
      },
    },
  });
  return { store, savedTasks };
}

test("reports progress after each batch", async () => {
  const { store } = createStoreWithServer();
  const doneCounts = new Set();
  store.subscribe(({ doneCount }) => doneCounts.add(doneCount));

  await store.getState().saveTasks(TASKS, 0);

  expect([...doneCounts]).toEqual([0, 50, 100, 120]);
});

test("resumes at the batch that failed", async () => {
  const { store, savedTasks } = createStoreWithServer({ failingCallIndex: 1 });
  await store.getState().saveTasks(TASKS, 0);
  expect(store.getState()).toMatchObject({
    phase: "saveFailed",
    doneCount: 50,
  });

  await store.getState().saveRemainingTasks();

  expect(savedTasks).toEqual(TASKS);
});
