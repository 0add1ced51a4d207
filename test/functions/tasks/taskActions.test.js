import unassignOpenTasks from "../../../functions/src/tasks/unassignOpenTasks.js";
import { callQueuedFunction } from "../../support/callFunction";
import { adminFirestore, seedCompany } from "../../support/seedCompany";

let company;

beforeAll(async () => {
  company = await seedCompany();
});

function callAction(name, task, input) {
  return callQueuedFunction(company.dispatcher, name, {
    taskId: task.id,
    updatedAt: Date.now(),
    ...input,
  });
}

describe("cancelTask", () => {
  test("cancels an open task, also with an updatedAt before its last change", async () => {
    const task = await company.addTask({ status: "in_progress" });

    await callAction("cancelTask", task, { updatedAt: 1000 });

    expect(await company.readTask(task.id)).toMatchObject({
      status: "cancelled",
    });
  });

  test("records two cancellations once", async () => {
    const task = await company.addTask({ status: "accepted" });

    await callAction("cancelTask", task);
    await callAction("cancelTask", task);

    expect(await company.readHistory(task.id)).toMatchObject([
      { event: "status", fromStatus: "accepted", toStatus: "cancelled" },
    ]);
  });

  test("refuses a done task", async () => {
    const task = await company.addTask({ status: "done" });

    await expect(callAction("cancelTask", task)).rejects.toMatchObject({
      reason: "taskAlreadyDone",
    });
  });
});

describe("deleteTask", () => {
  test("sets deletedAt from the server's clock", async () => {
    const task = await company.addTask();

    await callAction("deleteTask", task, { updatedAt: 0 });

    const { deletedAt } = await company.readTask(task.id);
    expect(deletedAt).toBeGreaterThanOrEqual(task.updatedAt.toMillis());
  });

  test("keeps the time of the first deletion", async () => {
    const task = await company.addTask({ deletedAt: 1000 });

    await callAction("deleteTask", task);

    expect(await company.readTask(task.id)).toMatchObject({ deletedAt: 1000 });
  });
});

describe("waiveScan", () => {
  test("records who waived the scan", async () => {
    const task = await company.addTask({ nfcTagId: "tag" });

    await callAction("waiveScan", task);

    expect(await company.readTask(task.id)).toMatchObject({
      nfcWaivedBy: company.dispatcher.id,
    });
    expect(await company.readHistory(task.id)).toMatchObject([
      { event: "waived" },
    ]);
  });

  test("changes only updatedAt of a task without a tag", async () => {
    const task = await company.addTask();

    await callAction("waiveScan", task);

    const { nfcWaivedBy, updatedAt } = await company.readTask(task.id);
    expect(nfcWaivedBy).toBeNull();
    expect(updatedAt.toMillis()).toBeGreaterThan(task.updatedAt.toMillis());
  });
});

test.each(["cancelTask", "deleteTask", "waiveScan"])(
  "%s refuses a taskId that is a path",
  async (name) => {
    await expect(
      callAction(name, { id: "task/history/entry" }),
    ).rejects.toMatchObject({ reason: "invalidInput" });
  },
);

describe("reviewFlag", () => {
  test("keeps the first reviewer", async () => {
    const flag = await company.addDocument("flags", {
      kind: "problem",
      reviewedBy: null,
      reviewedAt: null,
    });

    await callQueuedFunction(company.dispatcher, "reviewFlag", {
      flagId: flag.id,
    });
    await callQueuedFunction(company.admin, "reviewFlag", { flagId: flag.id });

    expect(await company.readDocument(`flags/${flag.id}`)).toMatchObject({
      reviewedBy: company.dispatcher.id,
      reviewedAt: expect.any(Number),
    });
  });

  test("refuses a missing flag", async () => {
    await expect(
      callQueuedFunction(company.dispatcher, "reviewFlag", {
        flagId: "missing",
      }),
    ).rejects.toMatchObject({ reason: "notFound" });
  });
});

test("unassignOpenTasks unassigns only the user's open tasks", async () => {
  const { id: assigneeId } = company.colleague;
  const tasks = await Promise.all([
    company.addTask({ assigneeId, status: "en_route" }),
    company.addTask({ assigneeId, status: "done" }),
    company.addTask({ assigneeId: company.employee.id }),
  ]);

  await unassignOpenTasks(
    { firestore: adminFirestore, caller: company.admin },
    assigneeId,
  );

  expect(
    await Promise.all(tasks.map(({ id }) => company.readTask(id))),
  ).toMatchObject([
    { assigneeId: null, status: "new", previousAssigneeIds: [assigneeId] },
    { assigneeId, status: "done" },
    { assigneeId: company.employee.id },
  ]);
});
