import { setTimeout as delay } from "node:timers/promises";

import { waitFor } from "@testing-library/react-native";

import {
  getRecentMessagesQuery,
  MESSAGE_PAGE_SIZE,
} from "~/network/queries/chat";
import { getDayQueries } from "~/network/queries/tasks";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

// Longer than the longest backoff of a listener plus a request's timeout.
const STALL_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;
const PERMANENT_REASONS = ["taskAlreadyDone", "taskClosed", "taskDeleted"];

/** Acts as the user on the Sync screen: discards what the server refused for good, and retries the rest. */
async function resolveRefusals({ queue, sender }, ledger) {
  for (const item of queue.getItems()) {
    if (PERMANENT_REASONS.includes(item.lastError?.reason)) {
      ledger.recordRefused(`call/${item.payload.taskId}`);
      await sender.discardItem(item.id);
    } else if (hasItemFailed(item)) {
      await sender.retryItem(item.id);
    }
  }
}

function describeActor(actor) {
  const scope = actor.getScope();
  return JSON.stringify({
    phase: actor.phone.services.session.getState().phase,
    status: scope?.status.getState(),
    unconfirmedQueries: Object.entries(
      scope?.liveQueries.statuses.getState() ?? {},
    ).filter(([, status]) => status !== "confirmed"),
    items: scope?.queue.getItems().slice(0, 3),
  });
}

/** Ends the actor's faults and resolves when it is synced. Rejects when its queue stops shrinking. */
export async function settleActor(actor, ledger) {
  actor.endFaults({ deliversLate: true });
  await actor.restartIfKillIsScheduled();
  let minItemCount = Infinity;
  let progressAt = performance.now();

  while (performance.now() - progressAt < STALL_TIMEOUT_MS) {
    await actor.restartIfClosed();
    const scope = actor.getScope();
    if (scope) {
      await resolveRefusals(scope, ledger);
      if (scope.status.getState().phase === "synced") {
        return;
      }
      const { itemCount } = scope.queue.state.getState();
      if (itemCount < minItemCount) {
        minItemCount = itemCount;
        progressAt = performance.now();
      }
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${actor.user.name} made no progress in STALL_TIMEOUT_MS ${STALL_TIMEOUT_MS}: ${describeActor(actor)}`,
  );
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
  // Near midnight, a wrong clock puts the dispatcher's today on another date.
  if (!isEmployee) {
    getDayQueries({ companyId: company.id }, company.scheduledDate).forEach(
      liveQueries.watchQuery,
    );
  }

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
