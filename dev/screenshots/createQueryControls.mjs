/** Runs in the page. Makes new listeners wait, from now or from the next sign-in. */
function stallListeners() {
  const { services } = globalThis.crewline;

  function replaceSubscribe({ network }) {
    const { subscribeToQuery } = network;
    const listeners = new Set();
    const stall = { network, subscribeToQuery, listeners, hasFailed: false };
    globalThis.queryStall = stall;

    network.subscribeToQuery = (query, handlers) => {
      const listener = { query, handlers };
      listeners.add(listener);
      if (stall.hasFailed)
        setTimeout(handlers.onError, 0, { reason: "unknown" });
      return () => {
        listeners.delete(listener);
        listener.unsubscribe?.();
      };
    };
  }

  if (services.getUserScope()) {
    replaceSubscribe(services.getUserScope());
    return;
  }
  const unsubscribe = services.session.subscribe(({ scope }) => {
    if (!scope) return;
    unsubscribe();
    replaceSubscribe(scope);
  });
}

function failListeners() {
  const { queryStall } = globalThis;
  queryStall.hasFailed = true;
  queryStall.listeners.forEach(({ handlers }) =>
    handlers.onError({ reason: "unknown" }),
  );
}

function resumeListeners() {
  const { network, subscribeToQuery, listeners, hasFailed } =
    globalThis.queryStall;
  network.subscribeToQuery = subscribeToQuery;
  if (hasFailed) {
    globalThis.crewline.services
      .getUserScope()
      .liveQueries.retryFailedQueries();
    return;
  }
  for (const listener of listeners) {
    listener.unsubscribe = subscribeToQuery(listener.query, listener.handlers);
  }
}

function haveQueriesSettled() {
  const { statuses } = globalThis.crewline.services.getUserScope().liveQueries;
  return Object.values(statuses.getState()).every((status) =>
    ["confirmed", "denied"].includes(status),
  );
}

/** Holds screens in their first-load and load-error states. */
export default function createQueryControls({ page, callAdapter, signIn }) {
  const stallQueries = () => page.evaluate(stallListeners);

  return {
    /** A query that opens from now on gets no result. */
    stallQueries,
    /** Every stalled query fails, and so does each later one. */
    failQueries: () => page.evaluate(failListeners),

    /** Passes the stalled queries to the server, and waits for their results. */
    async resumeQueries() {
      await page.evaluate(resumeListeners);
      await page.waitForFunction(haveQueriesSettled);
    },

    async signInWithStalledQueries(login) {
      // The stores open their listeners once the app is in the foreground.
      await callAdapter("appState", "setActive", false);
      await stallQueries();
      await signIn(login);
      await callAdapter("appState", "setActive", true);
    },
  };
}
