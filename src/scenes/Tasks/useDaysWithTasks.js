import { useMemo } from "react";

import useDocuments from "~/hooks/useDocuments";
import useTaskOwner from "~/hooks/useTaskOwner";
import useTodayKey from "~/hooks/useTodayKey";
import { useFormatters } from "~/lib/format";
import { countTasks, selectTasksOfDay } from "~/lib/tasks/dayRules";
import { getWeekDateKeys } from "~/lib/time";
import { getOfflineTasksQuery } from "~/network/queries/tasks";

/** The days in the week of `day` that have a task, as far as the session-wide listener knows. */
export default function useDaysWithTasks(day) {
  const { firstWeekday } = useFormatters().locale;
  const { documents } = useDocuments(
    getOfflineTasksQuery(useTaskOwner(), useTodayKey()),
  );
  return useMemo(
    () =>
      getWeekDateKeys(day, firstWeekday).filter(
        (dateKey) =>
          countTasks(selectTasksOfDay(documents, dateKey)).totalCount > 0,
      ),
    [day, documents, firstWeekday],
  );
}
