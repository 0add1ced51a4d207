import { randomUUID } from "node:crypto";

import { HOUR_MS } from "@crewline/functions/domain/time";

import { callQueuedFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";

let company;

beforeAll(async () => {
  company = await seedCompany();
});

function updateTask(task, changes, input) {
  return callQueuedFunction(company.dispatcher, "updateTask", {
    taskId: task.id,
    changes,
    updatedAt: Date.now(),
    ...input,
  });
}

test("changes the given fields and keeps the status", async () => {
  const task = await company.addTask({ status: "en_route" });

  await updateTask(task, { title: " Inspect flue " });

  expect(await company.readTask(task.id)).toMatchObject({
    title: "Inspect flue",
    status: "en_route",
  });
});

test("records a repeated edit once", async () => {
  const task = await company.addTask();
  const input = { operationId: randomUUID() };

  await updateTask(task, { title: "Inspect flue" }, input);
  await updateTask(task, { title: "Inspect flue" }, input);

  expect(await company.readHistory(task.id)).toMatchObject([
    { event: "edited", changedFields: ["title"] },
  ]);
});

test("a superseded edit changes only updatedAt", async () => {
  const task = await company.addTask({ fieldUpdatedAt: { title: Date.now() } });

  await updateTask(
    task,
    { title: "Earlier" },
    { updatedAt: Date.now() - HOUR_MS },
  );

  const { title, updatedAt } = await company.readTask(task.id);
  expect(title).toBe(task.title);
  expect(updatedAt.toMillis()).toBeGreaterThan(task.updatedAt.toMillis());
});

test("a clock that runs ahead does not win the next conflict", async () => {
  const task = await company.addTask();

  await updateTask(
    task,
    { title: "Wrong clock" },
    { updatedAt: Date.now() + HOUR_MS },
  );
  await updateTask(task, { title: "Right clock" });

  expect(await company.readTask(task.id)).toMatchObject({
    title: "Right clock",
  });
});

test("reassigns a task and records it", async () => {
  const task = await company.addTask({ status: "in_progress" });

  await updateTask(task, { assigneeId: company.colleague.id });

  expect(await company.readTask(task.id)).toMatchObject({
    assigneeId: company.colleague.id,
    status: "new",
    previousAssigneeIds: [company.employee.id],
  });
  expect(await company.readHistory(task.id)).toMatchObject([
    { event: "reassigned", assigneeName: "Tom Berg" },
  ]);
});

test.each([
  ["taskClosed", { status: "done" }, { assigneeId: null }],
  ["taskClosed", { status: "cancelled" }, { assigneeId: null }],
  ["taskDeleted", { deletedAt: 1000 }, { title: "Restored" }],
  ["titleRequired", {}, { title: "" }],
  [
    "endBeforeStart",
    { plannedStart: Date.now() },
    { plannedEnd: Date.now() - HOUR_MS },
  ],
  ["unknownTag", {}, { nfcTagId: "missing" }],
  ["invalidInput", {}, { status: "done" }],
])("refuses with %s for task %j", async (reason, fields, changes) => {
  const task = await company.addTask(fields);

  await expect(updateTask(task, changes)).rejects.toMatchObject({ reason });
  expect(await company.readTask(task.id)).toEqual(task);
});

test.each([{ active: false }, { role: "dispatcher" }])(
  "refuses an assignee with %j",
  async (fields) => {
    const [task, user] = await Promise.all([
      company.addTask(),
      company.addUser(fields),
    ]);

    await expect(
      updateTask(task, { assigneeId: user.id }),
    ).rejects.toMatchObject({ reason: "assigneeInactive" });
  },
);

test("refuses a missing task", async () => {
  await expect(
    updateTask({ id: "missing" }, { title: "None" }),
  ).rejects.toMatchObject({ reason: "notFound" });
});
