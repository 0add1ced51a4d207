import { onDocumentCreated } from "firebase-functions/firestore";

import defineQueuedCallable from "../callable/defineQueuedCallable.js";
import cancelTask from "./cancelTask.js";
import createTasks from "./createTasks.js";
import deleteTask from "./deleteTask.js";
import reviewAttentionItems from "./reviewAttentionItems.js";
import reviewFlag from "./reviewFlag.js";
import submitLateWork from "./submitLateWork.js";
import updateTask from "./updateTask.js";
import verifyHistoryEntry from "./verifyHistoryEntry.js";
import waiveScan from "./waiveScan.js";

export default function createTaskFunctions(dependencies) {
  return {
    createTasks: defineQueuedCallable(dependencies, createTasks),
    updateTask: defineQueuedCallable(dependencies, updateTask),
    cancelTask: defineQueuedCallable(dependencies, cancelTask),
    deleteTask: defineQueuedCallable(dependencies, deleteTask),
    waiveScan: defineQueuedCallable(dependencies, waiveScan),
    reviewFlag: defineQueuedCallable(dependencies, reviewFlag),
    reviewAttentionItems: defineQueuedCallable(
      dependencies,
      reviewAttentionItems,
    ),
    submitLateWork: defineQueuedCallable(dependencies, submitLateWork),
    verifyHistoryEntry: onDocumentCreated(
      { document: "tasks/{taskId}/history/{entryId}", retry: true },
      (event) => verifyHistoryEntry(dependencies, event.data),
    ),
  };
}
