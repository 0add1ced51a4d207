/** An employee has one general thread, and one for each task. */
export function getThreadId({ employeeId, taskId }) {
  return taskId ? `${employeeId}_${taskId}` : employeeId;
}

/**
 * A thread has two sides, `employee` and `dispatch`. All dispatchers of the
 * company share the second, so a message that one has read is read for all.
 */
export function getSide({ employeeId }, userId) {
  return userId === employeeId ? "employee" : "dispatch";
}

export function getOtherSide(side) {
  return side === "employee" ? "dispatch" : "employee";
}

/** The summary's figures for `side`. `thread` is null before the first message. */
export function getReadState(thread, side) {
  return {
    readUpTo: thread?.[`${side}ReadUpTo`] ?? 0,
    unreadCount: thread?.[`${side}UnreadCount`] ?? 0,
    unreadUrgentCount: thread?.[`${side}UnreadUrgentCount`] ?? 0,
  };
}
