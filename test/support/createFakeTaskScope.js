import { createStore } from "zustand/vanilla";

import createTasksStore from "~/stores/tasks";
import createDocumentView from "~/sync/documents/createDocumentView";
import operations from "~/sync/operations/taskWork";

import createFakeAdapters from "../../dev/fakes/createFakeAdapters";

export const EMPLOYEE = {
  id: "maya",
  companyId: "company",
  name: "Maya Reyes",
  role: "employee",
};

/**
 * A user scope with the real tasks store and view, and no server. `documentsByPath`
 * is its offline copy, and `entries` collects the queued history entries.
 */
export default function createFakeTaskScope(
  documentsByPath,
  { fix = null } = {},
) {
  const view = createDocumentView({
    getDocument: (path) => documentsByPath[path],
    subscribe: (listener) => listener(Object.keys(documentsByPath)),
  });
  const entries = [];
  const scope = {
    view,
    entries,
    adapters: createFakeAdapters(),
    getUser: () => EMPLOYEE,
    liveQueries: {
      statuses: createStore(() => ({})),
      watchQuery: () => () => {},
    },
    stores: { position: createStore(() => ({ getBestFix: () => fix })) },
    queue: {
      async enqueueWrite(type, payload) {
        entries.push(payload.entry);
        const writes = operations[type].getWrites(payload);
        view.addLayer({ itemId: payload.historyId, writes }, "pending");
      },
    },
  };
  scope.stores.tasks = createTasksStore(scope);
  return scope;
}
