import { assertCancellable } from "../../domain/tasks/stateChecks.js";
import { isTaskOpen } from "../../domain/tasks/statuses.js";
import defineTaskAction from "./defineTaskAction.js";

export default defineTaskAction({
  planChange({ task }) {
    assertCancellable(task);
    if (!isTaskOpen(task)) {
      return {};
    }
    return {
      patch: { status: "cancelled" },
      historyEntries: [
        { event: "status", fromStatus: task.status, toStatus: "cancelled" },
      ],
    };
  },
});
