import applyTaskChanges from "@crewline/functions/domain/tasks/applyTaskChanges";
import buildNewTask from "@crewline/functions/domain/tasks/buildNewTask";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import { getTaskGroupKey } from "./defineTaskWork";

/**
 * Defines a queued call of `callable` on one task. `getPatch(task, payload)` is
 * its local effect, computed on the latest server copy of the task.
 */
function defineTaskAction({ callable, icon, getPatch }) {
  return {
    callable,
    getInput: ({ taskTitle, userId, ...input }) => input,
    getGroupKeys: ({ taskId }) => [getTaskGroupKey(taskId)],
    getWrites: (payload) => [
      {
        type: "update",
        path: `tasks/${payload.taskId}`,
        applyTo: (task) => task && { ...task, ...getPatch(task, payload) },
      },
    ],
    describeItem: ({ taskTitle }, t) => ({
      icon,
      title: taskTitle,
      detail: t(`board.queue.${callable}`),
    }),
  };
}

export default {
  createTasks: {
    callable: "createTasks",
    getInput: ({ tasks, updatedAt }) => ({ tasks, updatedAt }),
    getGroupKeys: ({ tasks }) => tasks.map(({ id }) => getTaskGroupKey(id)),
    getWrites: ({ tasks, ...origin }) =>
      tasks.map((fields) => ({
        type: "create",
        path: `tasks/${fields.id}`,
        data: buildNewTask({ fields, ...origin }),
      })),
    describeItem: ({ tasks }, t) => ({
      icon: "clipboard-plus-outline",
      title: tasks[0].title,
      detail: t("board.queue.createTasks", { count: tasks.length }),
    }),
  },

  updateTask: defineTaskAction({
    callable: "updateTask",
    icon: "pencil-outline",
    getPatch: (task, { changes, updatedAt }) =>
      applyTaskChanges(task, changes, updatedAt),
  }),

  cancelTask: defineTaskAction({
    callable: "cancelTask",
    icon: "cancel",
    getPatch: (task) => (isTaskOpen(task) ? { status: "cancelled" } : {}),
  }),

  deleteTask: defineTaskAction({
    callable: "deleteTask",
    icon: "trash-can-outline",
    getPatch: (task, { updatedAt }) => ({ deletedAt: updatedAt }),
  }),

  waiveScan: defineTaskAction({
    callable: "waiveScan",
    icon: "nfc-variant-off",
    getPatch: (task, { userId }) => ({ nfcWaivedBy: userId }),
  }),

  reviewFlag: {
    callable: "reviewFlag",
    getInput: ({ flagId }) => ({ flagId }),
    getGroupKeys: ({ flagId }) => [`flag:${flagId}`],
    getWrites: ({ flagId, reviewedBy, reviewedAt }) => [
      {
        type: "update",
        path: `flags/${flagId}`,
        data: { reviewedBy, reviewedAt },
      },
    ],
    describeItem: ({ taskTitle }, t) => ({
      icon: "flag-checkered",
      title: taskTitle,
      detail: t("board.queue.reviewFlag"),
    }),
  },

  reviewAttentionItems: {
    callable: "reviewAttentionItems",
    getInput: ({ reviews }) => ({ reviews }),
    getGroupKeys: ({ reviews }) =>
      reviews.map(({ collection, id }) =>
        collection === "tasks" ? getTaskGroupKey(id) : `review:${id}`,
      ),
    getWrites: ({ reviews }) =>
      reviews.map(({ collection, id, itemId }) => ({
        type: "update",
        path: `${collection}/${id}`,
        data: { reviewedItemId: itemId },
      })),
    describeItem: ({ reviews }, t) => ({
      icon: "flag-checkered",
      title: t("board.sections.attention"),
      detail: t("board.queue.reviewItems", { count: reviews.length }),
    }),
  },
};
