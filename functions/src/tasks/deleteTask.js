import defineTaskAction from "./defineTaskAction.js";

export default defineTaskAction({
  planChange: ({ task, updatedAt }) => ({
    patch: { deletedAt: task.deletedAt ?? updatedAt },
  }),
});
