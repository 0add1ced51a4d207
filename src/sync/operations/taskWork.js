import { getStatusRank } from "@crewline/functions/domain/tasks/statuses";

import defineTaskWork from "./defineTaskWork";

function buildTaskUpdate({ taskId, entry }, data, canApply) {
  return {
    type: "update",
    path: `tasks/${taskId}`,
    data,
    serverTimeField: "updatedAt",
    applyTo: (task) =>
      task?.assigneeId === entry.userId && canApply(task)
        ? { ...task, ...data }
        : task,
  };
}

export default {
  changeTaskStatus: defineTaskWork({
    isBatchable: true,
    // The rules allow a task one status step per transaction.
    isOnePerGroup: true,
    // The task before and after the write, and its form.
    ruleLookupCount: 3,
    getListKey: ({ actionId }) => actionId,
    getExtraWrites(payload) {
      const status = payload.entry.toStatus;
      // Cancelled has the highest rank, so the server's cancellation shows through.
      return [
        buildTaskUpdate(
          payload,
          { status },
          (task) => getStatusRank(task.status) < getStatusRank(status),
        ),
      ];
    },
    describeItem: ({ taskTitle, entry }, t) => ({
      icon: "clipboard-check-outline",
      title: taskTitle,
      detail: t("tasks.queue.status", {
        status: t(`common.taskStatus.${entry.toStatus}`),
      }),
    }),
  }),

  recordScan: defineTaskWork({
    getExtraWrites: (payload) => [
      buildTaskUpdate(payload, { nfcHistoryId: payload.historyId }, () => true),
    ],
    describeItem: ({ taskTitle }, t) => ({
      icon: "nfc",
      title: taskTitle,
      detail: t("tasks.queue.scan"),
    }),
  }),

  reportProblem: defineTaskWork({
    describeItem: ({ taskTitle }, t) => ({
      icon: "flag-outline",
      title: taskTitle,
      detail: t("tasks.queue.problem"),
    }),
  }),
};
