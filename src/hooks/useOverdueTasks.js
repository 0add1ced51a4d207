import { useMemo } from "react";

import { selectOverdueTasks } from "~/lib/tasks/dayRules";
import { getOverdueTasksQuery } from "~/network/queries/tasks";

import useDocuments from "./useDocuments";
import useTaskOwner from "./useTaskOwner";
import useTodayKey from "./useTodayKey";

/** The open tasks of earlier days, oldest first, with the states of `useDocuments`. */
export default function useOverdueTasks({ assigneeId, isEnabled = true } = {}) {
  const owner = useTaskOwner(assigneeId);
  const todayKey = useTodayKey();
  const { documents, ...state } = useDocuments(
    isEnabled ? getOverdueTasksQuery(owner, todayKey) : null,
  );
  const tasks = useMemo(
    () => selectOverdueTasks(documents, todayKey),
    [documents, todayKey],
  );
  return { ...state, tasks };
}
