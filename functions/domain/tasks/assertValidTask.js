import DomainError from "../DomainError.js";
import findTaskErrors from "./findTaskErrors.js";

/** Throws a DomainError with the reason of the task's first invalid field. */
export default function assertValidTask(task) {
  const [firstError] = Object.entries(findTaskErrors(task));
  if (firstError) {
    const [field, reason] = firstError;
    throw new DomainError(
      reason,
      `${field} of task ${task.id} is invalid: ${reason}`,
      { taskId: task.id, field },
    );
  }
}
