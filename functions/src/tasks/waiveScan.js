import { isScanRequired } from "../../domain/tasks/getStatusBlocker.js";
import { isTaskOpen } from "../../domain/tasks/statuses.js";
import defineTaskAction from "./defineTaskAction.js";

export default defineTaskAction({
  planChange({ task, caller }) {
    if (!isTaskOpen(task) || !isScanRequired(task)) {
      return {};
    }
    return {
      patch: { nfcWaivedBy: caller.id },
      historyEntries: [{ event: "waived" }],
    };
  },
});
