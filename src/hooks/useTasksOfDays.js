import { useMemo } from "react";

import { getLaterTasksQuery } from "~/network/queries/schedule";

import useDocuments from "./useDocuments";
import useTaskOwner from "./useTaskOwner";
import useTasksOfDay from "./useTasksOfDay";

/** The tasks that can fall between `firstDay` and `lastDay`, in no order. A null `firstDay` reads nothing. */
export default function useTasksOfDays({ firstDay, lastDay, assigneeId }) {
  const owner = useTaskOwner(assigneeId);
  const first = useTasksOfDay({ day: firstDay, assigneeId });
  const later = useDocuments(
    firstDay && lastDay > firstDay
      ? getLaterTasksQuery(owner, firstDay, lastDay)
      : null,
  );
  const tasks = useMemo(
    () => [
      ...new Set([
        ...first.tasks,
        ...later.documents.filter(({ deletedAt }) => !deletedAt),
      ]),
    ],
    [first.tasks, later.documents],
  );
  return { tasks, isLoading: first.isLoading };
}
