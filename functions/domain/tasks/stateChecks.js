import DomainError from "../DomainError.js";
import { isTaskOpen } from "./statuses.js";

// The dispatcher's phone runs these before it queues a change, and the callable runs them again.

export function assertNotDeleted(task) {
  if (task.deletedAt) {
    throw new DomainError("taskDeleted", `task ${task.id} is deleted`);
  }
}

export function assertReassignable(task) {
  if (!isTaskOpen(task)) {
    throw new DomainError(
      "taskClosed",
      `task ${task.id} with status ${task.status} cannot be reassigned`,
    );
  }
}

export function assertCancellable(task) {
  if (task.status === "done") {
    throw new DomainError("taskAlreadyDone", `task ${task.id} has status done`);
  }
}
