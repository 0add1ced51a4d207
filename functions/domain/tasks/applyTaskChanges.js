import findTaskErrors from "./findTaskErrors.js";
import resolveTaskConflict, { omitFieldGroups } from "./resolveTaskConflict.js";
import { isTaskOpen } from "./statuses.js";

/**
 * Returns the patch for a dispatcher's `changes`, made at `updatedAt`. It never
 * throws, and `{ ...task, ...patch }` is always valid: a change that the server
 * refuses is left out.
 */
export default function applyTaskChanges(task, changes, updatedAt) {
  const latestFields = resolveTaskConflict(task, changes, updatedAt);
  const fields = omitFieldGroups(latestFields, [
    ...Object.keys(findTaskErrors({ ...task, ...latestFields })),
    ...(isTaskOpen(task) ? [] : ["assigneeId"]),
  ]);
  const hasChanged = (name) => name in fields && fields[name] !== task[name];

  return {
    ...fields,
    ...(hasChanged("assigneeId") && buildReassignment(task)),
    ...(hasChanged("nfcTagId") && { nfcHistoryId: null, nfcWaivedBy: null }),
    fieldUpdatedAt: {
      ...task.fieldUpdatedAt,
      ...Object.fromEntries(
        Object.keys(fields).map((name) => [name, updatedAt]),
      ),
    },
  };
}

function buildReassignment({ assigneeId, previousAssigneeIds }) {
  const userIds = [...previousAssigneeIds, assigneeId].filter(Boolean);
  return {
    status: "new",
    nfcHistoryId: null,
    previousAssigneeIds: [...new Set(userIds)],
  };
}
