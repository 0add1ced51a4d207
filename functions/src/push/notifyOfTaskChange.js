import toDocument from "../toDocument.js";
import listTaskEvents from "./listTaskEvents.js";
import buildTaskListNotification from "./notifications/buildTaskListNotification.js";
import buildTaskNotification from "./notifications/buildTaskNotification.js";
import notifyUsers, { getNotificationRef } from "./notifyUsers.js";

/** Tells the employees whom a write to a task concerns. */
export default async function notifyOfTaskChange(dependencies, change) {
  const { before, after } = change;
  if (after.exists) {
    await Promise.all(
      listTaskEvents(before.data(), after.data()).map((event) =>
        notifyEmployee(dependencies, change, event),
      ),
    );
  }
}

async function notifyEmployee(dependencies, { before, after }, event) {
  const { firestore } = dependencies;
  const { type, userId } = event;
  // The previous assignee knows the task as it was.
  const task = toDocument(type === "reassigned" ? before : after);
  const { companyId } = task;
  // The tasks of one import or repeat share their commit time, and so one event.
  const commitTime = after.updateTime.valueOf();
  const eventId = before.exists
    ? `task_${task.id}_${commitTime}`
    : `newTasks_${commitTime}`;
  if ((await getNotificationRef(firestore, eventId, userId).get()).exists) {
    return;
  }

  const [company, taskCount] = await Promise.all([
    firestore.doc(`companies/${companyId}`).get(),
    before.exists ? 1 : countCreatedWith(firestore, task),
  ]);
  const content =
    taskCount > 1
      ? buildTaskListNotification(taskCount)
      : buildTaskNotification(type, task, company.get("timeZone"));
  await notifyUsers(dependencies, {
    companyId,
    userIds: [userId],
    notification: { ...content, eventId },
  });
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
