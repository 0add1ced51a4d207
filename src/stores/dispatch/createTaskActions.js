import DomainError from "@crewline/functions/domain/DomainError";
import findTaskErrors from "@crewline/functions/domain/tasks/findTaskErrors";
import normalizeTaskFields from "@crewline/functions/domain/tasks/normalizeTaskFields";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import createId from "~/lib/createId";

function assertValidFields(fields) {
  const [firstError] = Object.entries(findTaskErrors(fields));
  if (firstError) {
    const [name, reason] = firstError;
    throw new DomainError(reason, `task field ${name} is invalid: ${reason}`);
  }
}

function pickChanges(task, fields) {
  return Object.fromEntries(
    Object.entries(normalizeTaskFields(fields)).filter(
      ([name, value]) => value !== task[name],
    ),
  );
}

/** A dispatcher's queued changes to tasks. Each refuses at once what the server would refuse. */
export default function createTaskActions({ adapters, queue, view, getUser }) {
  function getCurrentTask(task) {
    const currentTask = view.getDocument(`tasks/${task.id}`) ?? task;
    if (currentTask.deletedAt) {
      throw new DomainError("taskDeleted", `task ${task.id} is deleted`);
    }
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
      fieldsList.forEach(assertValidFields);
      const tasks = fieldsList.map((fields) => ({
        ...normalizeTaskFields(fields),
        id: createId(),
      }));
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
      const changes = pickChanges(task, fields);
      if (Object.keys(changes).length === 0) {
        return;
      }
      const currentTask = getCurrentTask(task);
      assertValidFields({ ...currentTask, ...changes });
      if ("assigneeId" in changes && !isTaskOpen(currentTask)) {
        throw new DomainError(
          "taskClosed",
          `task ${task.id} with status ${currentTask.status} cannot be reassigned`,
        );
      }
      await enqueueTaskAction("updateTask", task, { changes });
    },

    async cancelTask(task) {
      if (getCurrentTask(task).status === "done") {
        throw new DomainError(
          "taskAlreadyDone",
          `task ${task.id} has status done`,
        );
      }
      await enqueueTaskAction("cancelTask", task);
    },

    deleteTask: (task) => enqueueTaskAction("deleteTask", task),
    waiveScan: (task) => enqueueTaskAction("waiveScan", task),
  };
}
