import DomainError from "../../domain/DomainError.js";
import { ROLES } from "../../domain/roles.js";
import { wasEverAssignedTo } from "../../domain/tasks/assignees.js";
import getCompanyDocument from "../callable/getCompanyDocument.js";
import buildFlag from "./buildFlag.js";
import lateWorkSchema from "./lateWorkSchema.js";
import planLateResponse from "./planLateResponse.js";
import { appendHistory, patchTask } from "./taskWrites.js";

/** Stores history and a form that the rules denied. The task keeps the server's state. */
export default {
  roles: ROLES,
  schema: lateWorkSchema,
  async handleRequest(context) {
    const { firestore, transaction, caller, input } = context;
    const task = await getCompanyDocument(context, `tasks/${input.taskId}`);
    if (!wasEverAssignedTo(task, caller.id)) {
      throw new DomainError(
        "notAllowed",
        `user ${caller.id} was never the assignee of task ${task.id}`,
      );
    }
    const newEntries = await omitStoredEntries(context);
    const response = await planLateResponse(context);
    const lateReason = getLateReason(task, caller.id);

    patchTask(context, task.id, {});
    for (const entry of newEntries) {
      appendHistory(context, task.id, { ...entry, isLate: true });
    }
    if (response) {
      transaction.set(response.ref, response.data);
    }
    if (response || newEntries.length > 0) {
      // Replacing the flag puts a reviewed one back in front of the dispatcher.
      transaction.set(
        firestore.doc(`flags/${task.id}_${caller.id}_lateWork`),
        buildFlag({
          kind: "lateWork",
          task,
          user: caller,
          detail: { lateReason },
          at: Date.now(),
        }),
      );
    }
    return { lateReason };
  },
};

async function omitStoredEntries({ firestore, transaction, input }) {
  const history = firestore.collection(`tasks/${input.taskId}/history`);
  const snapshots = await Promise.all(
    input.historyEntries.map(({ id }) => transaction.get(history.doc(id))),
  );
  return input.historyEntries.filter(
    (_entry, index) => !snapshots[index].exists,
  );
}

function getLateReason(task, userId) {
  if (task.deletedAt) {
    return "deleted";
  }
  if (task.status === "cancelled") {
    return "cancelled";
  }
  return task.assigneeId === userId ? "changed" : "reassigned";
}
