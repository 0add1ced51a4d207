/** Only an active employee has a task list. */
export function isAssignable({ active, role }) {
  return active && role === "employee";
}

export function wasEverAssignedTo(task, userId) {
  return (
    task.assigneeId === userId || task.previousAssigneeIds.includes(userId)
  );
}
