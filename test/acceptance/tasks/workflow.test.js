import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";

import { ADDRESS_FIELDS } from "../../support/builders/taskBuilders";
import openTaskDetail from "../../support/openTaskDetail";
import createSideMenuPage from "../../support/pages/createSideMenuPage";
import createTasksPage from "../../support/pages/createTasksPage";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

const ONE_KM_FROM_PIN = {
  lat: ADDRESS_FIELDS.lat + 0.009,
  lng: ADDRESS_FIELDS.lng,
};

async function openTask(fields, deviceOptions) {
  const company = await seedCompany();
  const task = await company.addTask(fields);
  const screens = await openTaskDetail(company.employee, task, deviceOptions);
  return { ...screens, company, task };
}

function waitForServerStatus({ company, task }, status) {
  return waitUntil(
    async () => (await company.readTask(task.id)).status === status,
  );
}

function waitForFlag({ company }) {
  return waitUntil(async () => (await company.listDocuments("flags"))[0]);
}

test("takes a task from new to done with one history entry per step", async () => {
  const context = await openTask();
  const { company, detail, task } = context;

  await detail.pressButton("Accept task");
  await detail.pressButton("I'm on my way");
  await detail.pressButton("Start work");
  await detail.pressButton("Mark as done");
  await detail.confirmDialog();

  await waitForServerStatus(context, "done");
  const history = await company.readHistory(task.id);
  expect(history.map(({ toStatus }) => toStatus)).toEqual([
    "accepted",
    "en_route",
    "in_progress",
    "done",
  ]);
});

test("Already on site starts a task 1 km from its pin and flags it", async () => {
  const context = await openTask(
    { ...ADDRESS_FIELDS, status: "accepted" },
    { position: ONE_KM_FROM_PIN },
  );
  await context.phone.screen.findByTestId("task-distance");

  await context.detail.pressButton("Already on site");

  await waitForServerStatus(context, "in_progress");
  expect(await waitForFlag(context)).toMatchObject({
    kind: "offSiteStart",
    detail: { verdict: "offSite" },
  });
});

test("Report a problem flags the task and keeps its status", async () => {
  const context = await openTask({ status: "en_route" });
  const problem = { problemKind: "noAccess", note: "The gate is locked." };

  await context.detail.reportProblem(problem);

  expect(await waitForFlag(context)).toMatchObject({
    kind: "problem",
    detail: problem,
  });
  const { status } = await context.company.readTask(context.task.id);
  expect(status).toBe("en_route");
});

test("says that a task was reassigned while it is open", async () => {
  const { company, task, phone } = await openTask();

  await company.updateDocument(`tasks/${task.id}`, {
    assigneeId: company.colleague.id,
  });

  expect(
    await phone.screen.findByText("This task is no longer yours"),
  ).toBeOnTheScreen();
});

test("shows a new assignee the dispatcher's entries and not a colleague's position", async () => {
  const company = await seedCompany();
  const task = await company.addTask();
  const addEntry = (user, fields) =>
    company.addDocument(
      `tasks/${task.id}/history`,
      buildHistoryEntry({
        taskId: task.id,
        userId: user.id,
        userName: user.name,
        at: Date.now(),
        ...fields,
      }),
    );
  await addEntry(company.colleague, {
    event: "status",
    toStatus: "accepted",
    ...ONE_KM_FROM_PIN,
  });
  await addEntry(company.dispatcher, {
    event: "reassigned",
    assigneeName: company.employee.name,
  });

  const { detail } = await openTaskDetail(company.employee, task);

  const history = await detail.findHistory();
  expect(await history.findByText("Assigned to Maya Reyes")).toBeOnTheScreen();
  expect(history.queryByText(/Tom Berg/)).toBeNull();
});

test("check 10: two status changes made offline show 2 pending, then sync to the server", async () => {
  const { company, task, phone, detail } = await openTask();
  const menu = createSideMenuPage(phone);
  const tasks = createTasksPage(phone);
  const secondTask = await company.addTask({ status: "accepted" });
  await detail.goBack();
  await tasks.waitForCounter(2);
  phone.setOnline(false);

  await tasks.openTask(task);
  await detail.pressButton("Accept task");
  await detail.waitForStatus("accepted");
  await detail.goBack();
  await tasks.openTask(secondTask);
  await detail.pressButton("I'm on my way");

  await menu.waitForSyncText("Offline · 2 pending");
  expect((await company.readTask(task.id)).status).toBe("new");

  phone.setOnline(true);

  await menu.waitForSyncText("Synced");
  expect((await company.readTask(task.id)).status).toBe("accepted");
  expect((await company.readTask(secondTask.id)).status).toBe("en_route");
});
