// An attention item is `{ id, kind, userId, taskId }`, plus the `flag`, late `task` or silent `user` that it stands for.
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

/**
 * Lists what a dispatcher should look at: flags, newest first, then silent
 * phones, the late ones of `tasks`, and `overdueTasks`, most recent first.
 */
export function listAttentionItems({
  flags,
  silentUsers,
  tasks,
  overdueTasks,
  reviewedAtById,
  nowMs,
}) {
  const flagItems = [...flags]
    .sort((left, right) => right.at - left.at)
    .map(toFlagItem);
  const computedItems = [
    ...silentUsers.map(toNoPositionItem),
    ...tasks.filter((task) => getLatenessMs(task, nowMs) > 0).map(toLateItem),
    ...overdueTasks.map(toLateItem).reverse(),
  ];
  return [
    ...flagItems,
    ...computedItems.filter(({ id }) => !(id in reviewedAtById)),
  ];
}
