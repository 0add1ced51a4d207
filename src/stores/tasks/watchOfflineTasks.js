import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import { selectTasksOfDay } from "~/lib/tasks/dayRules";
import {
  getFormTemplateQuery,
  getNfcTagQuery,
} from "~/network/queries/catalog";
import {
  getOfflineTasksQuery,
  getOverdueTasksQuery,
  getTaskHistoryQuery,
} from "~/network/queries/tasks";
import { getQueryKey } from "~/sync/documents/createLiveQueries";

function listReferenceQueries(user, tasks, todayKey) {
  const openTasks = tasks.filter(isTaskOpen);
  const historyQueries = selectTasksOfDay(openTasks, todayKey).map(({ id }) =>
    getTaskHistoryQuery(user, id),
  );
  const catalogQueries = openTasks
    .flatMap(({ formTemplateId, nfcTagId }) => [
      formTemplateId && getFormTemplateQuery(formTemplateId),
      nfcTagId && getNfcTagQuery(nfcTagId),
    ])
    .filter(Boolean);
  return [...catalogQueries, ...historyQueries];
}

/** Watches the tasks of `query`, the templates and tags that its open tasks name, and the history of today's open tasks. */
function watchTasksWithReferences(scope, query, todayKey) {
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
    watchReferences(listReferenceQueries(scope.getUser(), tasks, todayKey)),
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
  ].map((query) => watchTasksWithReferences(scope, query, todayKey));
  return () => unwatchers.forEach((unwatch) => unwatch());
}
