import buildPresence from "./buildPresence";

export function getTaskGroupKey(taskId) {
  return `task:${taskId}`;
}

/**
 * Defines an operation of a task's assignee. Its payload has `taskId`,
 * `taskTitle`, `historyId` and `entry`, and it writes that history entry,
 * `getExtraWrites(payload)` and the user's presence. When the rules deny it,
 * because the task changed while the phone was offline, the server keeps it as
 * late work.
 */
export default function defineTaskWork({
  getExtraWrites = () => [],
  getFormResponse = () => null,
  ...operation
}) {
  return {
    ...operation,
    getGroupKeys: ({ taskId }) => [getTaskGroupKey(taskId)],

    getWrites: (payload) => [
      {
        type: "create",
        path: `tasks/${payload.taskId}/history/${payload.historyId}`,
        data: payload.entry,
        serverTimeField: "receivedAt",
      },
      ...getExtraWrites(payload),
      {
        type: "update",
        path: `users/${payload.entry.userId}`,
        data: buildPresence(payload.entry),
      },
    ],

    // A late entry goes through `handleDenial` again, so that a lost answer still raises the notice.
    isAlreadyApplied: (serverEntry) => !serverEntry.isLate,

    async handleDenial({ id, payload }, { network, notices }) {
      const { taskId, taskTitle, historyId, entry } = payload;
      const { lateReason = "changed" } = await network.callFunction(
        "submitLateWork",
        {
          operationId: id,
          taskId,
          historyEntries: [{ ...entry, id: historyId }],
          formResponse: getFormResponse(payload),
        },
      );
      await notices.addNotice({
        id: `lateWork-${taskId}`,
        type: "lateWork",
        values: { taskTitle, lateReason },
      });
    },
  };
}
