import { serverTimestamp } from "firebase/firestore";

import { buildEntry } from "./fixtures";

export const TASK_PATH = "tasks/task";
export const ENTRY_PATH = "tasks/task/history/entry";
export const RESPONSE_PATH = "formResponses/task_owner";
export const SCAN = { event: "nfc", nfcUid: "04A2246B5C1180", nfcMatch: true };

/** A history entry and a task update, as the app commits them together. */
export function buildTaskWrites(entryFields, taskChanges) {
  return [
    { type: "set", path: ENTRY_PATH, data: buildEntry(entryFields) },
    {
      type: "update",
      path: TASK_PATH,
      data: { updatedAt: serverTimestamp(), ...taskChanges },
    },
  ];
}

export function buildStatusWrites(fromStatus, toStatus) {
  return buildTaskWrites(
    { event: "status", fromStatus, toStatus },
    { status: toStatus },
  );
}

export function buildScanWrites() {
  return buildTaskWrites(SCAN, { nfcHistoryId: "entry" });
}
