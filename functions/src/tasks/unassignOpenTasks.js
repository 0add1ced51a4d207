import applyTaskChanges from "../../domain/tasks/applyTaskChanges.js";
import { isTaskOpen, OPEN_TASK_STATUSES } from "../../domain/tasks/statuses.js";
import { appendHistory, patchTask } from "./taskWrites.js";

/** Unassigns every open task of `userId` in the caller's name. Safe to repeat. */
export default function unassignOpenTasks({ firestore, caller }, userId) {
  const query = firestore
    .collection("tasks")
    .where("companyId", "==", caller.companyId)
    .where("assigneeId", "==", userId)
    .where("status", "in", OPEN_TASK_STATUSES);

  return firestore.runTransaction(async (transaction) => {
    const context = { firestore, transaction, caller };
    const { docs } = await transaction.get(query);
    const at = Date.now();

    for (const snapshot of docs.filter((doc) => isTaskOpen(doc.data()))) {
      patchTask(
        context,
        snapshot.id,
        applyTaskChanges(snapshot.data(), { assigneeId: null }, at),
      );
      appendHistory(context, snapshot.id, { event: "reassigned", at });
    }
  });
}
