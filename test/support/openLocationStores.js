import createStorage from "~/storage/createStorage";
import createPermissionsStore from "~/stores/permissions";
import createPositionStore from "~/stores/position";

/** Loads and starts the permissions and position stores on `adapters`, without a session. */
export default async function openLocationStores(adapters, role = "employee") {
  const cleanups = [];
  const stores = {};
  const scope = {
    adapters,
    stores,
    storage: createStorage(adapters.keyValueStorage, "user"),
    getUser: () => ({ role }),
    addCleanup: (cleanup) => cleanups.push(cleanup),
  };
  stores.permissions = createPermissionsStore(scope);
  stores.position = createPositionStore(scope);

  await stores.permissions.getState().loadState();
  stores.permissions.getState().startSubscriptions();
  stores.position.getState().startSubscriptions();
  return {
    ...stores,
    closeScope: () => cleanups.forEach((cleanup) => cleanup()),
  };
}
