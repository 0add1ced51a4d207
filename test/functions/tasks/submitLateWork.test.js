import { randomUUID } from "node:crypto";

import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

import { buildFormResponse } from "../../support/builders/taskBuilders";
import { callQueuedFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";

let company;

beforeAll(async () => {
  company = await seedCompany();
});

function buildEntry(overrides) {
  return {
    id: randomUUID(),
    ...buildHistoryEntry({
      event: "status",
      fromStatus: "in_progress",
      toStatus: "done",
      at: 1000,
      ...overrides,
    }),
  };
}

function addReassignedTask() {
  return company.addTask({
    assigneeId: company.colleague.id,
    previousAssigneeIds: [company.employee.id],
  });
}

function submitLateWork(task, input) {
  return callQueuedFunction(company.employee, "submitLateWork", {
    taskId: task.id,
    historyEntries: [],
    formResponse: null,
    ...input,
  });
}

async function listTaskDocuments(collectionPath, task) {
  return (await company.listDocuments(collectionPath)).filter(
    ({ taskId }) => taskId === task.id,
  );
}

function addResponse(task, overrides) {
  const userId = company.employee.id;
  return company.addDocument(
    "formResponses",
    buildFormResponse({
      id: `${task.id}_${userId}`,
      taskId: task.id,
      userId,
      ...overrides,
    }),
  );
}

test.each([
  ["cancelled", () => company.addTask({ status: "cancelled" })],
  ["deleted", () => company.addTask({ deletedAt: 1000 })],
  ["reassigned", addReassignedTask],
  ["changed", () => company.addTask()],
])(
  "keeps the work and the server's state of a %s task",
  async (lateReason, addTask) => {
    const task = await addTask();
    const entry = buildEntry();

    const result = await submitLateWork(task, { historyEntries: [entry] });

    expect(result).toEqual({ lateReason, isRepeat: false });
    expect(await company.readHistory(task.id)).toMatchObject([
      { id: entry.id, toStatus: "done", at: 1000, isLate: true },
    ]);
    expect(await company.readTask(task.id)).toEqual({
      ...task,
      updatedAt: expect.anything(),
    });
  },
);

test("writes one flag for several calls", async () => {
  const task = await addReassignedTask();

  await submitLateWork(task, { historyEntries: [buildEntry()] });
  await submitLateWork(task, { historyEntries: [buildEntry()] });

  expect(await listTaskDocuments("flags", task)).toMatchObject([
    {
      kind: "lateWork",
      userName: "Maya Reyes",
      detail: { lateReason: "reassigned" },
    },
  ]);
});

test("reopens a reviewed flag for further work", async () => {
  const task = await addReassignedTask();
  await company.addDocument("flags", {
    id: `${task.id}_${company.employee.id}_lateWork`,
    reviewedBy: company.dispatcher.id,
  });

  await submitLateWork(task, { historyEntries: [buildEntry()] });

  expect(await listTaskDocuments("flags", task)).toMatchObject([
    { reviewedBy: null },
  ]);
});

test("neither replaces nor flags an entry that is already stored", async () => {
  const task = await addReassignedTask();
  const entry = buildEntry();
  await company.addDocument(`tasks/${task.id}/history`, entry);

  await submitLateWork(task, { historyEntries: [entry] });

  expect(await company.readHistory(task.id)).toMatchObject([{ isLate: false }]);
  expect(await listTaskDocuments("flags", task)).toEqual([]);
});

test("attributes an entry to the caller, whoever it names", async () => {
  const task = await addReassignedTask();

  await submitLateWork(task, {
    historyEntries: [
      buildEntry({ userId: company.colleague.id, userName: "Tom Berg" }),
    ],
  });

  expect(await company.readHistory(task.id)).toMatchObject([
    { userId: company.employee.id, userName: "Maya Reyes" },
  ]);
});

test("keeps a note that is too long for the rules", async () => {
  const task = await company.addTask();
  const note = "x".repeat(5000);

  await submitLateWork(task, {
    historyEntries: [buildEntry({ event: "note", note })],
  });

  expect(await company.readHistory(task.id)).toMatchObject([{ note }]);
});

describe("form responses", () => {
  const submission = buildFormResponse({
    submitted: true,
    values: { summary: "Late" },
  });

  test("stores a submission under the caller's response id", async () => {
    const task = await addReassignedTask();

    await submitLateWork(task, { formResponse: submission });

    expect(
      await company.readDocument(
        `formResponses/${task.id}_${company.employee.id}`,
      ),
    ).toMatchObject(submission);
  });

  test("replaces a newer draft with a submission", async () => {
    const task = await addReassignedTask();
    await addResponse(task, { revision: 5 });

    await submitLateWork(task, { formResponse: submission });

    expect(await listTaskDocuments("formResponses", task)).toMatchObject([
      { ...submission, revision: 5 },
    ]);
  });

  test.each([
    ["a draft", buildFormResponse({ revision: 9 })],
    ["the same submission", submission],
  ])("does not replace a submission with %s", async (_title, formResponse) => {
    const task = await addReassignedTask();
    const storedResponse = await addResponse(task, submission);

    await submitLateWork(task, { formResponse });

    expect(await listTaskDocuments("formResponses", task)).toEqual([
      storedResponse,
    ]);
  });

  test("keeps a different submission beside the first", async () => {
    const task = await addReassignedTask();
    await addResponse(task, { submitted: true, values: { summary: "First" } });

    await submitLateWork(task, { formResponse: submission });

    expect(await listTaskDocuments("formResponses", task)).toMatchObject([
      { values: { summary: "First" } },
      { values: { summary: "Late" } },
    ]);
  });
});

test("refuses an employee who never had the task", async () => {
  const task = await company.addTask({ assigneeId: company.colleague.id });

  await expect(
    submitLateWork(task, { historyEntries: [buildEntry()] }),
  ).rejects.toMatchObject({ reason: "notAllowed" });
});

test.each([{ event: "waived" }, { toStatus: "cancelled" }])(
  "refuses the dispatcher's event %j",
  async (overrides) => {
    const task = await company.addTask();

    await expect(
      submitLateWork(task, { historyEntries: [buildEntry(overrides)] }),
    ).rejects.toMatchObject({ reason: "invalidInput" });
  },
);
