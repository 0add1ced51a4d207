import { DAY_MS } from "~/lib/time";
import NetworkError from "~/network/NetworkError";
import createStorage from "~/storage/createStorage";

import createFakeAdapters from "../../../dev/fakes/createFakeAdapters";
import createLiveQueries from "./createLiveQueries";
import createOfflineCopy from "./createOfflineCopy";
import pruneOfflineCopy from "./pruneOfflineCopy";

const OPEN_QUERY = { collection: "tasks", where: [["status", "==", "new"]] };
const SINGLE_QUERY = { collection: "tasks", id: "a" };
const OPEN_ENTRY = ["tasks/a", { id: "a", status: "new" }];
const DONE_ENTRY = ["tasks/b", { id: "b", status: "done" }];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture() {
  const { keyValueStorage, clock } = createFakeAdapters();
  const offlineCopy = createOfflineCopy({
    storage: createStorage(keyValueStorage, "user"),
    clock,
  });
  offlineCopy.setDocuments([OPEN_ENTRY, DONE_ENTRY]);
  const listeners = [];
  const network = {
    subscribeToQuery(_query, handlers) {
      listeners.push(handlers);
      return () => {};
    },
  };
  const liveQueries = createLiveQueries({
    network,
    offlineCopy,
    onResult() {},
    onStale() {},
  });
  const listPaths = () => offlineCopy.listEntries().map(([path]) => path);
  return { clock, offlineCopy, liveQueries, listeners, listPaths };
}

test("an empty server result removes only the documents that match its query", () => {
  const { liveQueries, listeners, listPaths } = createFixture();
  liveQueries.watchQuery(OPEN_QUERY);
  listeners[0].onResult(new Map());
  expect(listPaths()).toEqual(["tasks/b"]);
});

test("keeps a document that another listener holds", () => {
  const { liveQueries, listeners, listPaths } = createFixture();
  liveQueries.watchQuery(OPEN_QUERY);
  liveQueries.watchQuery(SINGLE_QUERY);
  listeners[1].onResult(new Map([OPEN_ENTRY]));
  listeners[0].onResult(new Map());
  expect(listPaths()).toContain("tasks/a");
});

test("a result in which a document is unchanged keeps its acknowledged write", () => {
  const { offlineCopy, liveQueries, listeners } = createFixture();
  liveQueries.watchQuery(OPEN_QUERY);
  listeners[0].onResult(new Map([OPEN_ENTRY]));
  offlineCopy.setDocuments([["tasks/a", { id: "a", status: "accepted" }]]);

  listeners[0].onResult(new Map([OPEN_ENTRY]));

  expect(offlineCopy.getDocument("tasks/a").status).toBe("accepted");
});

test("removes a document that the user may no longer read", () => {
  const { liveQueries, listeners, listPaths } = createFixture();
  liveQueries.watchQuery(SINGLE_QUERY);
  listeners[0].onError(new NetworkError("notAllowed", "denied"));
  expect(listPaths()).toEqual(["tasks/b"]);
});

test("opens one listener for equal queries", () => {
  const { liveQueries, listeners } = createFixture();
  liveQueries.watchQuery(OPEN_QUERY);
  liveQueries.watchQuery({ ...OPEN_QUERY });
  expect(listeners).toHaveLength(1);
});

test("resubscribes after a listener's error", () => {
  const { liveQueries, listeners } = createFixture();
  liveQueries.watchQuery(OPEN_QUERY);
  listeners[0].onError(new NetworkError("serverError", "failed"));
  jest.advanceTimersByTime(1000);
  expect(listeners).toHaveLength(2);
});

test.each([
  [6, ["tasks/a", "tasks/b"]],
  [8, ["tasks/a"]],
])(
  "after %i days pruning leaves %p, of which the first is watched",
  (dayCount, expectedPaths) => {
    const { clock, offlineCopy, liveQueries, listeners, listPaths } =
      createFixture();
    liveQueries.watchQuery(OPEN_QUERY);
    listeners[0].onResult(new Map([OPEN_ENTRY]));
    pruneOfflineCopy({
      offlineCopy,
      liveQueries,
      nowMs: clock.getNow() + dayCount * DAY_MS,
    });
    expect(listPaths()).toEqual(expectedPaths);
  },
);
