// An attention item is `{ id, kind, userId, taskId }`, plus its source: a `flag`, a late `task` or a `user` without a position.
import { getLatenessMs } from "~/lib/tasks/dayRules";

export function toFlagItem(flag) {
  const { id, kind, userId, taskId } = flag;
  return { id, kind, userId, taskId, flag };
}

// The ids of these two include what made them due, so a reviewed item returns when it recurs.
function toLateItem(task) {
  const phase = task.status === "in_progress" ? "end" : "start";
  return {
    id: `late:${task.id}:${phase}:${task.scheduledDate}:${task.plannedStart}:${task.plannedEnd}`,
    kind: "late",
    userId: task.assigneeId,
    taskId: task.id,
    task,
  };
}

function toNoPositionItem(user) {
  return {
    id: `noPosition:${user.id}:${user.lastPositionAt}`,
    kind: "noPosition",
    userId: user.id,
    taskId: null,
    user,
  };
}

/** The REVIEW_SCHEMA value of an item that has no flag. */
export function toReview({ id: itemId, task, user }) {
  return task
    ? { collection: "tasks", id: task.id, itemId }
    : { collection: "users", id: user.id, itemId };
}

/**
 * Returns the unreviewed items in this order: `flags`, newest first,
 * `usersWithoutPosition`, the late `tasks`, and `overdueTasks`, most recent first.
 */
export function listAttentionItems({
  flags,
  usersWithoutPosition,
  tasks,
  overdueTasks,
  nowMs,
}) {
  const flagItems = [...flags]
    .sort((left, right) => right.at - left.at)
    .map(toFlagItem);
  const computedItems = [
    ...usersWithoutPosition.map(toNoPositionItem),
    ...tasks.filter((task) => getLatenessMs(task, nowMs) > 0).map(toLateItem),
    ...overdueTasks.map(toLateItem).reverse(),
  ];
  return [
    ...flagItems,
    ...computedItems.filter(
      ({ id, task, user }) => id !== (task ?? user).reviewedItemId,
    ),
  ];
}
