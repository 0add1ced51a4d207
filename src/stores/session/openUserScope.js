import createScopedLogger from "~/lib/createScopedLogger";
import subscribeToDocuments from "~/sync/documents/subscribeToDocuments";

import storeFactories from "./storeFactories";

const logger = createScopedLogger("userScope");

/**
 * Builds the stores of an enabled user and runs their optional life-cycle
 * actions: `loadState` before anything is shown, `startSubscriptions` once the
 * app is in the foreground, and `endSession` when the user's access ends.
 */
export default async function openUserScope({
  user,
  company,
  sync,
  ...dependencies
}) {
  const { appState } = dependencies.adapters;
  const cleanups = [];
  const stores = {};
  let hasStartedSubscriptions = false;

  const context = {
    ...dependencies,
    ...sync,
    stores,
    // The documents leave the view when access ends, before `endSession` runs.
    getUser: () => sync.view.getDocument(`users/${user.id}`) ?? user,
    getCompany: () =>
      sync.view.getDocument(`companies/${company.id}`) ?? company,
    subscribeToDocuments: (query, listener) =>
      subscribeToDocuments(sync, query, listener),
    addCleanup: (cleanup) => cleanups.push(cleanup),
  };

  for (const [name, createUserStore] of Object.entries(storeFactories)) {
    stores[name] = createUserStore(context);
  }

  /** One store's failure, such as full storage, must not lock the user out of the rest. */
  async function runAction(actionName) {
    for (const [name, store] of Object.entries(stores)) {
      try {
        await store.getState()[actionName]?.();
      } catch (error) {
        logger.logWarning(`${name}.${actionName} failed`, error);
      }
    }
  }

  // A background location event starts the process too, and must not open listeners.
  function startSubscriptionsOnce(isActive) {
    if (isActive && !hasStartedSubscriptions) {
      hasStartedSubscriptions = true;
      Object.values(stores).forEach((store) =>
        store.getState().startSubscriptions?.(),
      );
    }
  }

  await runAction("loadState");
  cleanups.push(appState.subscribe(startSubscriptionsOnce));
  startSubscriptionsOnce(appState.isActive());

  return {
    ...context,
    role: user.role,
    endSession: () => runAction("endSession"),
    dispose: () => cleanups.splice(0).forEach((cleanup) => cleanup()),
  };
}
