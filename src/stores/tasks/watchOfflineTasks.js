import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import {
  getFormTemplateQuery,
  getNfcTagQuery,
} from "~/network/queries/catalog";
import {
  getOfflineTasksQuery,
  getOverdueTasksQuery,
} from "~/network/queries/tasks";
import { getQueryKey } from "~/sync/documents/createLiveQueries";

function listReferenceQueries(tasks) {
  return tasks
    .filter(isTaskOpen)
    .flatMap(({ formTemplateId, nfcTagId }) => [
      formTemplateId && getFormTemplateQuery(formTemplateId),
      nfcTagId && getNfcTagQuery(nfcTagId),
    ])
    .filter(Boolean);
}

/** Watches the tasks of `query`, and the templates and tags that its open tasks name. */
function watchTasksWithReferences(scope, query) {
  const unwatchersByKey = new Map();

  function watchReferences(queries) {
    const queriesByKey = new Map(
      queries.map((reference) => [getQueryKey(reference), reference]),
    );
    for (const [key, unwatchQuery] of unwatchersByKey) {
      if (!queriesByKey.has(key)) {
        unwatchQuery();
        unwatchersByKey.delete(key);
      }
    }
    for (const [key, reference] of queriesByKey) {
      if (!unwatchersByKey.has(key)) {
        unwatchersByKey.set(key, scope.liveQueries.watchQuery(reference));
      }
    }
  }

  const unsubscribe = scope.subscribeToDocuments(query, (tasks) =>
    watchReferences(listReferenceQueries(tasks)),
  );
  return () => {
    unsubscribe();
    watchReferences([]);
  };
}

/** Keeps what an employee needs around `todayKey` in the offline copy, until the returned function is called. */
export default function watchOfflineTasks(scope, todayKey) {
  const { companyId, id } = scope.getUser();
  const owner = { companyId, assigneeId: id };
  const unwatchers = [
    getOfflineTasksQuery(owner, todayKey),
    getOverdueTasksQuery(owner, todayKey),
  ].map((query) => watchTasksWithReferences(scope, query));
  return () => unwatchers.forEach((unwatch) => unwatch());
}
