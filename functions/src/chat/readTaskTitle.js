import { wasEverAssignedTo } from "../../domain/tasks/assignees.js";

/** The rules do not check a message's `taskId`, so only a task of this employee gives its title. */
export default async function readTaskTitle(
  firestore,
  { companyId, employeeId, taskId },
) {
  if (!taskId) {
    return null;
  }
  const task = (await firestore.doc(`tasks/${taskId}`).get()).data();
  const isOwnTask =
    task?.companyId === companyId && wasEverAssignedTo(task, employeeId);
  return isOwnTask ? task.title : null;
}
