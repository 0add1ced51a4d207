import { MAX_WINDOW_DAYS } from "@crewline/functions/domain/tasks/schema";
import { useMemo, useState } from "react";

import useAdapters from "~/hooks/useAdapters";
import useTasksOfDays from "~/hooks/useTasksOfDays";
import useUserScope from "~/hooks/useUserScope";
import useUserStore from "~/hooks/useUserStore";
import rankCandidates from "~/lib/dispatch/rankCandidates";
import { getEndDay } from "~/lib/dispatch/schedule";
import { addDays } from "~/lib/time";

/** Positions are those of the moment the sheet opened, so rows do not reorder under the user's finger. */
export default function useCandidates(task) {
  const { clock } = useAdapters();
  const { view } = useUserScope();
  const [nowMs] = useState(() => clock.getNow());
  const members = useUserStore("dispatch", (state) => state.members);
  const users = useMemo(
    () => members.flatMap(({ id }) => view.getDocument(`users/${id}`) ?? []),
    [members, view],
  );
  // A draft's window can be longer than a saved task's.
  const [lastDay] = [
    getEndDay(task),
    addDays(task.scheduledDate, MAX_WINDOW_DAYS),
  ].sort();
  const { tasks, isLoading } = useTasksOfDays({
    firstDay: task.scheduledDate,
    lastDay,
  });
  const candidates = useMemo(
    () => rankCandidates({ task, users, tasks, nowMs }),
    [task, users, tasks, nowMs],
  );
  return { candidates, isLoading };
}
