import DomainError from "@crewline/functions/domain/DomainError";
import assessArrival from "@crewline/functions/domain/tasks/assessArrival";
import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";
import getStatusBlocker from "@crewline/functions/domain/tasks/getStatusBlocker";
import { isTaskOpen } from "@crewline/functions/domain/tasks/statuses";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import { MINUTE_MS } from "~/lib/time";
import { getFormResponseQuery } from "~/network/queries/forms";

const REPEATED_SCAN_INTERVAL_MS = 10 * MINUTE_MS;

/** What the assignee does on a task. Each action queues one history entry per change, with the best fix. */
export default function createWorkActions(scope) {
  const { adapters, queue, stores, view, getUser } = scope;
  // A second tap must see the first one's write.
  const runSerially = createSerialRunner();
  const getBestFix = () => stores.position.getState().getBestFix();

  function getOpenTask(taskId) {
    const task = view.getDocument(`tasks/${taskId}`);
    if (!task || !isTaskOpen(task) || task.assigneeId !== getUser().id) {
      throw new DomainError(
        "invalidTransition",
        `task ${taskId} is not an open task of user ${getUser().id}`,
      );
    }
    return task;
  }

  async function enqueueEntry(
    type,
    task,
    fields,
    { fix = getBestFix(), actionId } = {},
  ) {
    const user = getUser();
    await queue.enqueueWrite(type, {
      taskId: task.id,
      taskTitle: task.title,
      historyId: createId(),
      actionId,
      entry: buildHistoryEntry({
        ...fix,
        companyId: user.companyId,
        taskId: task.id,
        userId: user.id,
        userName: user.name,
        at: adapters.clock.getNow(),
        ...fields,
      }),
    });
  }

  function assertStatusAllowed(task, toStatus) {
    const [response] = view.selectDocuments(
      getFormResponseQuery(task.id, getUser().id),
    );
    const blocker = getStatusBlocker(task, toStatus, response);
    if (blocker) {
      throw new DomainError(
        blocker,
        `task ${task.id} cannot go from ${task.status} to ${toStatus}`,
      );
    }
  }

  /** Changes with the same `actionId` count as one pending action. */
  async function enqueueStatus(taskId, toStatus, actionId) {
    const task = getOpenTask(taskId);
    assertStatusAllowed(task, toStatus);
    const fix = getBestFix();
    const arrival =
      toStatus === "in_progress" ? assessArrival(task, fix) : null;
    await enqueueEntry(
      "changeTaskStatus",
      task,
      {
        event: "status",
        fromStatus: task.status,
        toStatus,
        distanceM: arrival?.distanceM,
      },
      { fix, actionId },
    );
    return arrival;
  }

  function isRepeatedScan(task, uid) {
    const lastScan = view.getDocument(
      `tasks/${task.id}/history/${task.nfcHistoryId}`,
    );
    return (
      lastScan?.nfcUid === uid &&
      adapters.clock.getNow() - lastScan.at < REPEATED_SCAN_INTERVAL_MS
    );
  }

  return {
    /** One step forward. For `in_progress` it resolves to the result of `assessArrival`. */
    changeStatus: (taskId, toStatus) =>
      runSerially(() => enqueueStatus(taskId, toStatus)),

    /** Sets `in_progress`, through `en_route` if the task is only accepted. A missing scan writes nothing. */
    startWork: (taskId) =>
      runSerially(async () => {
        const task = getOpenTask(taskId);
        const actionId = createId();
        if (task.status === "accepted") {
          assertStatusAllowed({ ...task, status: "en_route" }, "in_progress");
          await enqueueStatus(taskId, "en_route", actionId);
        }
        return enqueueStatus(taskId, "in_progress", actionId);
      }),

    /** Takes a result of `identifyTag`. Reading the same tag again soon after adds no entry. */
    recordScan: (taskId, { uid, isMatch }) =>
      runSerially(async () => {
        const task = getOpenTask(taskId);
        if (!isRepeatedScan(task, uid)) {
          await enqueueEntry("recordScan", task, {
            event: "nfc",
            nfcUid: uid,
            nfcMatch: isMatch,
          });
        }
      }),

    async reportProblem(taskId, { problemKind, note = "" }) {
      await enqueueEntry("reportProblem", getOpenTask(taskId), {
        event: "note",
        problemKind,
        note: note.trim() || null,
      });
    },
  };
}
