import assertValidTask from "@crewline/functions/domain/tasks/assertValidTask";
import normalizeTaskFields from "@crewline/functions/domain/tasks/normalizeTaskFields";
import {
  assertCancellable,
  assertNotDeleted,
  assertReassignable,
} from "@crewline/functions/domain/tasks/stateChecks";

import createId from "~/lib/createId";
import pickChanges from "~/lib/pickChanges";

/** A dispatcher's queued changes to tasks. Each refuses at once what the server would refuse. */
export default function createTaskActions({ adapters, queue, view, getUser }) {
  function getCurrentTask(task) {
    const currentTask = view.getDocument(`tasks/${task.id}`) ?? task;
    assertNotDeleted(currentTask);
    return currentTask;
  }

  async function enqueueTaskAction(type, task, input) {
    await queue.enqueueWrite(type, {
      taskId: task.id,
      taskTitle: task.title,
      userId: getUser().id,
      updatedAt: adapters.clock.getNow(),
      ...input,
    });
  }

  return {
    /** Resolves to the ids of the new tasks. */
    async createTasks(fieldsList) {
      const tasks = fieldsList.map((fields) => ({
        ...normalizeTaskFields(fields),
        id: createId(),
      }));
      tasks.forEach(assertValidTask);
      await queue.enqueueWrite("createTasks", {
        tasks,
        companyId: getUser().companyId,
        createdBy: getUser().id,
        updatedAt: adapters.clock.getNow(),
      });
      return tasks.map(({ id }) => id);
    },

    /** Sends only the `fields` that differ from `task`, the copy that the user edited, so a colleague's edit of another field survives. */
    async updateTask(task, fields) {
      const changes = pickChanges(task, normalizeTaskFields(fields));
      if (Object.keys(changes).length === 0) {
        return;
      }
      const currentTask = getCurrentTask(task);
      assertValidTask({ ...currentTask, ...changes });
      if ("assigneeId" in changes) {
        assertReassignable(currentTask);
      }
      await enqueueTaskAction("updateTask", task, { changes });
    },

    async cancelTask(task) {
      assertCancellable(getCurrentTask(task));
      await enqueueTaskAction("cancelTask", task);
    },

    deleteTask: (task) => enqueueTaskAction("deleteTask", task),
    waiveScan: (task) => enqueueTaskAction("waiveScan", task),
  };
}
