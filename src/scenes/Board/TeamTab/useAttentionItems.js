import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import useCompany from "~/hooks/useCompany";
import useDocuments from "~/hooks/useDocuments";
import useOverdueTasks from "~/hooks/useOverdueTasks";
import useUserStore from "~/hooks/useUserStore";
import { listAttentionItems } from "~/lib/dispatch/attentionItems";
import { isRecordingWithoutPosition } from "~/lib/dispatch/presence";
import { selectOverdueTasks } from "~/lib/tasks/dayRules";
import { toDateKey } from "~/lib/time";
import { getUnreviewedFlagsQuery } from "~/network/queries/flags";

function selectOtherDay({ tasks, flags, nowMs }) {
  const taskIds = new Set(tasks.map(({ id }) => id));
  const overdueTasks = selectOverdueTasks(tasks, toDateKey(nowMs));
  const overdueIds = new Set(overdueTasks.map(({ id }) => id));
  return {
    flags: flags.filter(({ taskId }) => taskIds.has(taskId)),
    tasks: tasks.filter(({ id }) => !overdueIds.has(id)),
    overdueTasks,
  };
}

/** Today lists everything that is still open, whatever its day. Another day lists only its own `tasks`. */
export default function useAttentionItems({ tasks, isToday, nowMs }) {
  const company = useCompany();
  const { documents: flags } = useDocuments(
    getUnreviewedFlagsQuery(company.id),
    { isLive: false },
  );
  const { tasks: overdueTasks } = useOverdueTasks({ isEnabled: isToday });
  const usersWithoutPosition = useUserStore(
    "dispatch",
    useShallow(({ users }) =>
      users.filter(
        (user) => isToday && isRecordingWithoutPosition(user, nowMs),
      ),
    ),
  );

  return useMemo(
    () =>
      listAttentionItems({
        ...(isToday
          ? { flags, tasks, overdueTasks }
          : selectOtherDay({ tasks, flags, nowMs })),
        usersWithoutPosition,
        nowMs,
      }),
    [flags, isToday, nowMs, overdueTasks, usersWithoutPosition, tasks],
  );
}
