import listTaskEvents from "./listTaskEvents.js";
import buildTaskListNotification from "./notifications/buildTaskListNotification.js";
import buildTaskNotification from "./notifications/buildTaskNotification.js";
import notifyUsers from "./notifyUsers.js";

/** Tells the employees whom a write to a task concerns. */
export default async function notifyOfTaskChange(
  dependencies,
  { before, after },
) {
  const events = after.exists
    ? listTaskEvents(before.data(), after.data())
    : [];
  if (events.length === 0) {
    return;
  }
  const { firestore } = dependencies;
  const task = { ...after.data(), id: after.id };
  const { companyId } = task;
  const company = await firestore.doc(`companies/${companyId}`).get();
  if (!company.get("active")) {
    return;
  }
  const taskCount = before.exists ? 1 : await countCreatedWith(firestore, task);
  // The tasks of one import or repeat share their commit time, and so one event.
  const commitTime = after.updateTime.valueOf();
  const eventId = before.exists
    ? `task_${task.id}_${commitTime}`
    : `newTasks_${commitTime}`;

  for (const { type, userId } of events) {
    const content =
      taskCount > 1
        ? buildTaskListNotification(taskCount)
        : buildTaskNotification(
            type,
            // The previous assignee knows the task as it was.
            type === "reassigned" ? before.data() : task,
            company.get("timeZone"),
          );
    await notifyUsers(dependencies, {
      companyId,
      userIds: [userId],
      notification: { ...content, eventId },
    });
  }
}

/** Counts the assignee's tasks that were created in the same transaction as `task`. */
async function countCreatedWith(firestore, task) {
  const snapshot = await firestore
    .collection("tasks")
    .where("companyId", "==", task.companyId)
    .where("assigneeId", "==", task.assigneeId)
    .where("updatedAt", "==", task.updatedAt)
    .count()
    .get();
  return snapshot.data().count;
}
