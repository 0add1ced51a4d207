import { buildWindow, NOW_MS } from "../../support/builders/dispatchBuilders";
import createPhone from "../../support/createPhone";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

test("shows a task that was created, reassigned and cancelled offline, and sends it after a restart", async () => {
  const company = await seedCompany();
  const phone = createPhone({ now: NOW_MS });
  const { stores, view } = await phone.signIn(company.dispatcher);
  const { createTasks, updateTask, cancelTask } = stores.dispatch.getState();
  const expectedTask = {
    assigneeId: company.colleague.id,
    status: "cancelled",
  };
  await phone.setOnline(false);

  const [taskId] = await createTasks([
    { title: "Service chiller", ...buildWindow("10:00", "11:00") },
  ]);
  const task = view.getDocument(`tasks/${taskId}`);
  await updateTask(task, { assigneeId: company.colleague.id });
  await cancelTask(task);

  expect(view.getDocument(`tasks/${taskId}`)).toMatchObject({
    ...expectedTask,
    syncState: "pending",
  });
  await phone.restart();
  await phone.waitForUserScope();
  await phone.setOnline(true);
  await waitUntil(
    async () => (await company.readTask(taskId))?.status === "cancelled",
  );
  expect(await company.readTask(taskId)).toMatchObject(expectedTask);
});
