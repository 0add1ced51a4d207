import { waitFor } from "@testing-library/react-native";

import {
  getRecentMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from "~/network/queries/chat";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

import waitUntil from "../../support/waitUntil";

const SETTLE_TIMEOUT_MS = 600_000;
const PERMANENT_REASONS = ["taskAlreadyDone", "taskClosed", "taskDeleted"];

/** Acts as the user on the Sync screen: discards what the server refused for good, and retries the rest. */
async function resolveRefusals(actor, ledger) {
  const { queue, sender } = actor.getScope();
  for (const item of queue.getItems()) {
    if (PERMANENT_REASONS.includes(item.lastError?.reason)) {
      ledger.recordRefused(`call/${item.payload.taskId}`);
      await sender.discardItem(item.id);
    } else if (hasItemFailed(item)) {
      await sender.retryItem(item.id);
    }
  }
}

/** Ends the actor's faults and resolves when its queue is empty. */
export async function settleActor(actor, ledger) {
  actor.endFaults({ deliversLate: true });
  await actor.restartIfKillIsScheduled();
  const isSettled = async () => {
    await actor.restartIfClosed();
    if (!actor.getScope()) {
      return false;
    }
    await resolveRefusals(actor, ledger);
    return actor.getScope()?.status.getState().phase === "synced";
  };
  await waitUntil(isSettled, { timeoutMs: SETTLE_TIMEOUT_MS }).catch(() => {
    const { phase } = actor.phone.services.session.getState();
    const scope = actor.getScope();
    const state = {
      phase,
      status: scope?.status.getState(),
      queries: scope?.liveQueries.statuses.getState(),
      items: scope?.queue.getItems().slice(0, 3),
    };
    throw new Error(
      `${actor.user.name} did not settle: ${JSON.stringify(state)}`,
    );
  });
}

const summarizeTask = ({ id, status, assigneeId, description, deletedAt }) => ({
  id,
  status,
  assigneeId,
  description,
  deletedAt,
});
const sortById = (documents) =>
  [...documents].sort((left, right) => left.id.localeCompare(right.id));

export async function expectViewToEqualServer(actor, company, server) {
  const { user } = actor;
  const { view, liveQueries } = actor.getScope();
  const isEmployee = user.role === "employee";
  const employeeId = isEmployee ? user.id : company.employee.id;
  const messagesQuery = getRecentMessagesQuery(company.id, {
    employeeId,
    taskId: null,
  });
  liveQueries.watchQuery(messagesQuery);

  const expectedTasks = server.tasks.filter(
    ({ assigneeId, deletedAt }) =>
      !deletedAt && (!isEmployee || assigneeId === user.id),
  );
  const threadMessageIds = server.messages
    .filter(({ threadId }) => threadId === employeeId)
    .map(({ id }) => id);

  await waitFor(() => {
    const tasks = view.selectDocuments({
      collection: "tasks",
      where: [["deletedAt", "==", null]],
    });
    expect(sortById(tasks).map(summarizeTask)).toEqual(
      sortById(expectedTasks).map(summarizeTask),
    );

    const messageIds = view.selectDocuments(messagesQuery).map(({ id }) => id);
    expect(messageIds).toHaveLength(
      Math.min(threadMessageIds.length, MESSAGE_PAGE_SIZE),
    );
    expect(threadMessageIds).toEqual(expect.arrayContaining(messageIds));
  });
}
