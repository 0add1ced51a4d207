import { getNextStatus, isTaskOpen } from "./statuses.js";

/**
 * Returns why the assignee cannot set `toStatus`, or null if they can.
 * firestore.rules enforces the same conditions.
 */
export default function getStatusBlocker(task, toStatus, formResponse) {
  if (!isTaskOpen(task) || toStatus !== getNextStatus(task.status)) {
    return "invalidTransition";
  }
  if (toStatus === "in_progress" && isScanRequired(task)) {
    return "scanRequired";
  }
  if (toStatus === "done" && task.formTemplateId && !formResponse?.submitted) {
    return "formRequired";
  }
  return null;
}

/** True while the task has a tag that was neither scanned nor waived. */
export function isScanRequired(task) {
  return Boolean(task.nfcTagId) && !task.nfcHistoryId && !task.nfcWaivedBy;
}
