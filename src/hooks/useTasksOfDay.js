import { useMemo } from "react";

import { selectTasksOfDay } from "~/lib/tasks/dayRules";
import {
  getDayQueries,
  getOfflineDays,
  getOfflineTasksQuery,
} from "~/network/queries/tasks";

import useDocuments from "./useDocuments";
import useTaskOwner from "./useTaskOwner";
import useTodayKey from "./useTodayKey";

/** An employee's session-wide listener serves the days that it covers. */
function selectQueries(owner, day, todayKey) {
  const { firstDay, lastDay } = getOfflineDays(todayKey);
  return owner.isEmployee && day >= firstDay && day <= lastDay
    ? [getOfflineTasksQuery(owner, todayKey)]
    : getDayQueries(owner, day);
}

/** The tasks of `day` in list order, with the states of `useDocuments`. A null `day` gives none. */
export default function useTasksOfDay({ day, assigneeId }) {
  const owner = useTaskOwner(assigneeId);
  const todayKey = useTodayKey();
  const [mainQuery, overlapQuery] = day
    ? selectQueries(owner, day, todayKey)
    : [];
  const main = useDocuments(mainQuery);
  const overlap = useDocuments(overlapQuery);

  const tasks = useMemo(
    () =>
      day
        ? selectTasksOfDay([...main.documents, ...overlap.documents], day)
        : [],
    [day, main.documents, overlap.documents],
  );
  const isEmpty = tasks.length === 0;

  return {
    tasks,
    isConfirmed: main.isConfirmed && overlap.isConfirmed,
    isLoading: isEmpty && (main.isLoading || overlap.isLoading),
    isUnavailable: isEmpty && main.isUnavailable,
    hasError: main.hasError || overlap.hasError,
  };
}
