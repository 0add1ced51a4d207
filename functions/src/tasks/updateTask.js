import DomainError from "../../domain/DomainError.js";
import applyTaskChanges from "../../domain/tasks/applyTaskChanges.js";
import assertValidTask from "../../domain/tasks/assertValidTask.js";
import { isAssignable } from "../../domain/tasks/assignees.js";
import resolveTaskConflict from "../../domain/tasks/resolveTaskConflict.js";
import { TASK_CHANGES_SCHEMA } from "../../domain/tasks/schema.js";
import {
  assertNotDeleted,
  assertReassignable,
} from "../../domain/tasks/stateChecks.js";
import defineTaskAction from "./defineTaskAction.js";
import readTaskReferences from "./readTaskReferences.js";

export default defineTaskAction({
  properties: { changes: TASK_CHANGES_SCHEMA },
  async planChange(context) {
    const { task, updatedAt, input } = context;
    assertNotDeleted(task);
    const changes = resolveTaskConflict(task, input.changes, updatedAt);
    assertValidTask({ ...task, ...changes });
    const assigneesById = await readTaskReferences(context, [changes]);
    const assignee = assigneesById.get(changes.assigneeId);

    const changedFields = Object.keys(changes).filter(
      (name) => changes[name] !== task[name],
    );
    if (changedFields.includes("assigneeId")) {
      assertReassignable(task);
      assertActiveAssignee(task, assignee);
    }
    return {
      patch: applyTaskChanges(task, changes, updatedAt),
      historyEntries: listHistoryEntries(changedFields, assignee),
    };
  },
});

function assertActiveAssignee(task, assignee) {
  if (assignee && !isAssignable(assignee)) {
    throw new DomainError(
      "assigneeInactive",
      `new assignee of task ${task.id} is not an active employee`,
    );
  }
}

function listHistoryEntries(changedFields, assignee) {
  const editedFields = changedFields.filter((name) => name !== "assigneeId");
  return [
    editedFields.length > 0 && { event: "edited", changedFields: editedFields },
    changedFields.includes("assigneeId") && {
      event: "reassigned",
      assigneeName: assignee?.name,
    },
  ].filter(Boolean);
}
