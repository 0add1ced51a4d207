import { randomUUID } from "node:crypto";

import { DAY_MS } from "@crewline/functions/domain/time";

import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import { callQueuedFunction } from "../../support/callFunction";
import { seedCompany } from "../../support/seedCompany";

const START = Date.UTC(2027, 0, 12, 15);

let company;
let otherCompany;

beforeAll(async () => {
  [company, otherCompany] = await Promise.all([seedCompany(), seedCompany()]);
});

function buildInput(overrides) {
  return {
    id: randomUUID(),
    title: "Inspect flue",
    scheduledDate: "2027-01-12",
    ...overrides,
  };
}

function createTasks(tasks, input) {
  return callQueuedFunction(company.dispatcher, "createTasks", {
    tasks,
    updatedAt: Date.now(),
    ...input,
  });
}

test("stores an Address task with its assignee, tag and template", async () => {
  const [tag, template] = await Promise.all([
    company.addTag(),
    company.addTemplate(),
  ]);
  const task = buildInput({
    ...ADDRESS_FIELDS,
    assigneeId: company.employee.id,
    nfcTagId: tag.id,
    formTemplateId: template.id,
  });

  await createTasks([task]);

  expect(await company.readTask(task.id)).toMatchObject({
    ...task,
    companyId: company.id,
    status: "new",
    createdBy: company.dispatcher.id,
  });
});

test("records the creation in the history", async () => {
  const task = buildInput({ assigneeId: company.employee.id });

  await createTasks([task]);

  expect(await company.readHistory(task.id)).toMatchObject([
    { event: "created", userName: "Dana Okafor", assigneeName: "Maya Reyes" },
  ]);
});

test("answers a repeated operationId with the first result", async () => {
  const tasks = [buildInput()];
  const input = { operationId: randomUUID() };

  expect(await createTasks(tasks, input)).toEqual({
    createdCount: 1,
    isRepeat: false,
  });
  expect(await createTasks(tasks, input)).toEqual({
    createdCount: 1,
    isRepeat: true,
  });
});

test("keeps the record of an operation for over six months", async () => {
  const operationId = randomUUID();

  await createTasks([buildInput()], { operationId });

  const { deleteAt } = await company.readDocument(
    `operations/${company.dispatcher.id}_${operationId}`,
  );
  expect(deleteAt.toMillis()).toBeGreaterThan(Date.now() + 183 * DAY_MS);
});

test("skips an id that is stored or repeated", async () => {
  const storedTask = await company.addTask({ title: "Stored" });
  const newTask = buildInput();

  const { createdCount } = await createTasks([
    buildInput({ id: storedTask.id }),
    newTask,
    newTask,
  ]);

  expect(createdCount).toBe(1);
  expect(await company.readTask(storedTask.id)).toEqual(storedTask);
});

test.each([{ active: false }, { role: "dispatcher" }])(
  "leaves the task of an assignee with %j unassigned",
  async (fields) => {
    const user = await company.addUser(fields);
    const task = buildInput({ assigneeId: user.id });

    await createTasks([task]);

    expect(await company.readTask(task.id)).toMatchObject({ assigneeId: null });
  },
);

test.each([
  ["titleRequired", { title: "  " }],
  ["endBeforeStart", { plannedStart: START, plannedEnd: START - 1 }],
  ["pinRequired", { subtype: "address", address: "45 Prospect St" }],
  ["invalidDate", { scheduledDate: "2027-02-30" }],
  ["invalidInput", { status: "done" }],
])("refuses the whole call with %s", async (reason, overrides) => {
  const validTask = buildInput();

  await expect(
    createTasks([validTask, buildInput(overrides)]),
  ).rejects.toMatchObject({ reason });
  expect(await company.readTask(validTask.id)).toBeNull();
});

test("refuses 201 tasks", async () => {
  const tasks = Array.from({ length: 201 }, () => buildInput());

  await expect(createTasks(tasks)).rejects.toMatchObject({
    reason: "invalidInput",
  });
});

test.each([
  ["assigneeId", "unknownAssignee", () => otherCompany.employee],
  ["nfcTagId", "unknownTag", () => otherCompany.addTag()],
  ["formTemplateId", "unknownTemplate", () => otherCompany.addTemplate()],
])("refuses another company's %s", async (field, reason, getDocument) => {
  const { id } = await getDocument();

  await expect(
    createTasks([buildInput({ [field]: id })]),
  ).rejects.toMatchObject({ reason });
});
