import defineTaskAction from "./defineTaskAction.js";

export default defineTaskAction({
  planChange: ({ task }) => ({
    patch: { deletedAt: task.deletedAt ?? Date.now() },
  }),
});
