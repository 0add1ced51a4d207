import { createStore } from "zustand/vanilla";

import watchNotifications from "./watchNotifications";

const buildDocument = (id, pushedTokens = []) => ({ id, pushedTokens });

/** Returns the ids that are shown after the listener delivers each of `results`. */
function listShownIds(...results) {
  const statuses = createStore(() => ({ status: "loading" }));
  const showNotification = jest.fn(async () => {});
  let documents = [];
  watchNotifications(
    {
      adapters: { notifications: { showNotification } },
      getUser: () => ({ id: "maya", companyId: "north" }),
      liveQueries: { statuses, getStatus: () => statuses.getState().status },
      view: { selectDocuments: () => documents },
      subscribeToDocuments: (query, listener) => listener(),
    },
    () => "token",
  );
  for (const result of results) {
    documents = result;
    statuses.setState({ status: "confirmed" });
  }
  return showNotification.mock.calls.map(([{ id }]) => id);
}

test("shows nothing for the first result", () => {
  expect(listShownIds([buildDocument("old")])).toEqual([]);
});

test("shows each later notification once, oldest first", () => {
  const result = [buildDocument("second"), buildDocument("first")];

  expect(listShownIds([], result, result)).toEqual(["first", "second"]);
});

test("skips a notification that was pushed to this phone", () => {
  const result = [
    buildDocument("here", ["token"]),
    buildDocument("elsewhere", ["other"]),
  ];

  expect(listShownIds([], result)).toEqual(["elsewhere"]);
});
