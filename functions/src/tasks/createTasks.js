import { FieldValue } from "firebase-admin/firestore";

import { DISPATCH_ROLES } from "../../domain/roles.js";
import {
  createObjectSchema,
  INSTANT_SCHEMA,
} from "../../domain/schemaParts.js";
import assertValidTask from "../../domain/tasks/assertValidTask.js";
import { isAssignable } from "../../domain/tasks/assignees.js";
import buildNewTask from "../../domain/tasks/buildNewTask.js";
import {
  MAX_TASKS_PER_CALL,
  NEW_TASK_SCHEMA,
} from "../../domain/tasks/schema.js";
import readTaskReferences from "./readTaskReferences.js";
import { appendHistory, clampToServerTime } from "./taskWrites.js";

export default {
  roles: DISPATCH_ROLES,
  schema: createObjectSchema({
    tasks: {
      type: "array",
      items: NEW_TASK_SCHEMA,
      minItems: 1,
      maxItems: MAX_TASKS_PER_CALL,
    },
    updatedAt: INSTANT_SCHEMA,
  }),
  async handleRequest(context) {
    const { tasks } = context.input;
    tasks.forEach(assertValidTask);
    const assigneesById = await readTaskReferences(context, tasks);
    const newTasks = await omitExistingTasks(context, tasks);

    for (const task of newTasks) {
      writeTask(context, task, assigneesById.get(task.assigneeId));
    }
    return { createdCount: newTasks.length };
  },
};

/** Keeps the first task of each id that is not stored yet. */
async function omitExistingTasks({ firestore, transaction }, tasks) {
  const ids = [...new Set(tasks.map(({ id }) => id))];
  const snapshots = await transaction.getAll(
    ...ids.map((id) => firestore.doc(`tasks/${id}`)),
  );
  return snapshots
    .filter(({ exists }) => !exists)
    .map((snapshot) => tasks.find(({ id }) => id === snapshot.id));
}

function writeTask(context, task, assignee) {
  const { firestore, transaction, caller, input } = context;
  // An assignee who was deactivated or promoted while the call was queued leaves the task unassigned.
  const isAssigned = Boolean(assignee) && isAssignable(assignee);

  transaction.create(
    firestore.doc(`tasks/${task.id}`),
    buildNewTask({
      fields: { ...task, assigneeId: isAssigned ? task.assigneeId : null },
      companyId: caller.companyId,
      createdBy: caller.id,
      updatedAt: FieldValue.serverTimestamp(),
    }),
  );
  appendHistory(context, task.id, {
    event: "created",
    assigneeName: isAssigned ? assignee.name : null,
    at: clampToServerTime(input.updatedAt),
  });
}
