import { randomUUID } from "node:crypto";

import { FieldValue } from "firebase-admin/firestore";

import buildFlag from "../../../functions/src/tasks/buildFlag";
import { buildTask } from "../../support/builders/taskBuilders";
import createChatFixture from "./createChatFixture";

const SCHEDULE = {
  scheduledDate: "2027-01-12",
  plannedStart: Date.parse("2027-01-12T09:00Z"),
  plannedEnd: Date.parse("2027-01-12T10:30Z"),
};

let chat;
beforeEach(async () => {
  chat = await createChatFixture({ timeZone: "Europe/Berlin" });
});

/** Creates the tasks in one commit, and resolves to their changes. */
async function storeTasks(count, fields) {
  const batch = chat.firestore.batch();
  const refs = Array.from({ length: count }, () =>
    chat.firestore.doc(`tasks/${randomUUID()}`),
  );
  const task = buildTask({
    companyId: chat.companyId,
    assigneeId: chat.employee.id,
    title: "Fix pump",
    updatedAt: FieldValue.serverTimestamp(),
    ...SCHEDULE,
    ...fields,
  });
  refs.forEach((ref) => batch.create(ref, task));
  const befores = await chat.firestore.getAll(...refs);
  await batch.commit();
  const afters = await chat.firestore.getAll(...refs);
  return afters.map((after, index) => ({ before: befores[index], after }));
}

async function createTasks(count, fields) {
  const changes = await storeTasks(count, fields);
  await Promise.all(
    changes.map((change) => chat.runTrigger("notifyOfTaskChange", change)),
  );
  return changes;
}

async function updateTask(patch) {
  const [{ after }] = await storeTasks(1);
  const change = await chat.captureChange(after.ref.path, (ref) =>
    ref.update(patch),
  );
  await chat.runTrigger("notifyOfTaskChange", change);
  return change;
}

async function createFlag(kind, detail) {
  const task = { id: "task", companyId: chat.companyId, title: "Fix pump" };
  const { after } = await chat.captureChange(`flags/${randomUUID()}`, (ref) =>
    ref.create(buildFlag({ kind, task, user: chat.employee, detail, at: 1 })),
  );
  await chat.runTrigger("notifyOfProblem", after);
}

test("announces a new task with its time in the company's zone", async () => {
  const [{ after }] = await createTasks(1);

  expect(chat.pushGateway.getSentPushes()).toMatchObject([
    {
      to: chat.employee.token,
      title: "New task",
      body: expect.stringMatching(/^Fix pump · Tue,? 12 Jan, 10:00–11:30$/),
      data: { type: "task", taskId: after.id },
    },
  ]);
});

test("announces a task without times by its date", async () => {
  await createTasks(1, { plannedStart: null, plannedEnd: null });

  expect(chat.listPushesTo(chat.employee)[0].body).toMatch(/Tue,? 12 Jan$/);
});

test("announces the tasks of one import with one push", async () => {
  await createTasks(12);

  expect(chat.listPushesTo(chat.employee)).toMatchObject([
    { title: "12 new tasks" },
  ]);
});

test("announces two separately created tasks separately", async () => {
  await createTasks(1);
  await createTasks(1);

  expect(chat.listPushesTo(chat.employee)).toHaveLength(2);
});

test.each([
  ["Task rescheduled", { plannedEnd: SCHEDULE.plannedEnd + 60_000 }],
  ["Task cancelled", { status: "cancelled" }],
  ["Task cancelled", { deletedAt: 1 }],
  ["Task no longer yours", { assigneeId: null }],
])("sends %j after %j", async (title, patch) => {
  await updateTask(patch);

  expect(chat.pushGateway.getSentPushes()).toMatchObject([
    { to: chat.employee.token, title },
  ]);
});

test("tells both employees about a reassignment", async () => {
  await updateTask({ assigneeId: chat.colleague.id });

  expect(chat.listPushesTo(chat.colleague)).toMatchObject([
    { title: "New task", data: { type: "task" } },
  ]);
  expect(chat.listPushesTo(chat.employee)).toMatchObject([
    { title: "Task no longer yours", data: { type: "taskList" } },
  ]);
});

test.each([{ status: "accepted" }, { status: "done" }, { title: "Fix fan" }])(
  "sends nothing after %j",
  async (patch) => {
    await updateTask(patch);

    expect(chat.pushGateway.getSentPushes()).toEqual([]);
  },
);

test("sends one push when a task's trigger runs twice", async () => {
  const change = await updateTask({ status: "cancelled" });

  await chat.runTrigger("notifyOfTaskChange", change);

  expect(chat.pushGateway.getSentPushes()).toHaveLength(1);
});

test("tells the dispatchers about a reported problem", async () => {
  await createFlag("problem", { problemKind: "noAccess", note: "Locked." });

  expect(chat.listPushesTo(chat.dispatcher)).toMatchObject([
    {
      title: "Problem reported · Fix pump",
      body: "Maya Reyes: No access. Locked.",
    },
  ]);
});

test("sends nothing for another kind of flag", async () => {
  await createFlag("lateWork", { lateReason: "cancelled" });

  expect(chat.pushGateway.getSentPushes()).toEqual([]);
});
