import { buildWindow } from "../../support/builders/dispatchBuilders";
import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openBoard from "../../support/openBoard";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

async function openTask(fields) {
  const company = await seedCompany();
  const task = await company.addTask({
    ...buildWindow("10:00", "11:00"),
    ...fields,
  });
  const pages = await openBoard(company.dispatcher);
  await pages.board.openEmployee(company.employee);
  await pages.board.openTaskCard(task);

  /** Resolves to the server's task once `isExpected` accepts it. */
  const waitForTask = (isExpected) =>
    waitUntil(async () => {
      const serverTask = await company.readTask(task.id);
      return isExpected(serverTask) && serverTask;
    });
  return { company, task, waitForTask, ...pages };
}

test("saves an edit without undoing a colleague's change made while the editor was open", async () => {
  const { company, task, waitForTask, detail, editor } = await openTask();
  const template = await company.addTemplate();
  const tag = await company.addTag();
  await detail.pressButton("Edit");
  await editor.toggleAnyTime();
  await editor.chooseOption("task-template", template.name);
  await editor.chooseOption("task-tag", tag.label);
  await company.updateDocument(`tasks/${task.id}`, { contactName: "Ines" });

  await editor.saveTask();

  const saved = await waitForTask(({ nfcTagId }) => nfcTagId);
  expect(saved).toMatchObject({
    plannedStart: null,
    formTemplateId: template.id,
    nfcTagId: tag.id,
    contactName: "Ines",
  });
});

test("duplicates a finished task as a new one", async () => {
  const { company, task, detail, editor } = await openTask({
    ...ADDRESS_FIELDS,
    status: "done",
  });

  await detail.chooseMenuItem("duplicate-task");
  await editor.chooseTimeSlot("start", "14:00");
  await editor.saveTask();

  const copy = await waitUntil(async () =>
    (await company.listDocuments("tasks")).find(({ id }) => id !== task.id),
  );
  expect(copy).toMatchObject({
    ...ADDRESS_FIELDS,
    ...buildWindow("14:00", "15:00"),
    title: task.title,
    assigneeId: task.assigneeId,
    status: "new",
  });
});

test("cancels and then deletes a task, each after a confirmation", async () => {
  const { phone, waitForTask, detail } = await openTask();

  await detail.chooseMenuItem("cancel-task");
  await detail.confirmDialog();
  await waitForTask(({ status }) => status === "cancelled");
  await detail.chooseMenuItem("delete-task");
  await detail.confirmDialog();

  expect(await phone.screen.findByText("No tasks on this day")).toBeVisible();
  await waitForTask(({ deletedAt }) => deletedAt);
});
