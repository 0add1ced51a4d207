import { getStatusRank } from "@crewline/functions/domain/tasks/statuses";
import { useMemo } from "react";

import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import { getTaskHistoryQuery } from "~/network/queries/tasks";

// "Already on site" can write two statuses in the same millisecond.
function compareNewestFirst(left, right) {
  return (
    right.at - left.at ||
    getStatusRank(right.toStatus) - getStatusRank(left.toStatus)
  );
}

/** `entries` newest first, and `scanEntry`, the scan that counts as proof of arrival. */
export default function useTaskHistory(task) {
  const { documents, ...state } = useDocuments(
    getTaskHistoryQuery(useCurrentUser(), task.id),
  );
  const entries = useMemo(
    () => [...documents].sort(compareNewestFirst),
    [documents],
  );
  const scanEntry = entries.find(({ id }) => id === task.nfcHistoryId);
  return { ...state, entries, scanEntry };
}
