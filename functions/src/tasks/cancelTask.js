import DomainError from "../../domain/DomainError.js";
import { isTaskOpen } from "../../domain/tasks/statuses.js";
import defineTaskAction from "./defineTaskAction.js";

export default defineTaskAction({
  planChange({ task }) {
    if (task.status === "done") {
      throw new DomainError(
        "taskAlreadyDone",
        `task ${task.id} has status done`,
      );
    }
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
