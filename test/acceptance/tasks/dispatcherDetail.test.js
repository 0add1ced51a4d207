import { fireEvent, within } from "@testing-library/react-native";

import { buildFormResponse } from "../../support/builders/taskBuilders";
import openApp from "../../support/openApp";
import createTaskDetailPage from "../../support/pages/createTaskDetailPage";
import createTasksPage from "../../support/pages/createTasksPage";
import { seedCompany } from "../../support/seedCompany";

/** Opens `task` from the Board, through its assignee's page. */
async function openAsDispatcher(company, task) {
  const phone = await openApp(company.dispatcher);
  fireEvent.press(
    await phone.screen.findByTestId(`member-card-${task.assigneeId}`),
  );
  await createTasksPage(phone).openTask(task);
  return { phone, detail: createTaskDetailPage(phone) };
}

test("shows submitted answers with their author", async () => {
  const company = await seedCompany();
  const task = await company.addTask({ status: "done" });
  await company.addDocument(
    "formResponses",
    buildFormResponse({
      taskId: task.id,
      userId: company.colleague.id,
      submitted: true,
    }),
  );

  const { phone } = await openAsDispatcher(company, task);

  const answers = within(await phone.screen.findByTestId("task-answers"));
  expect(answers.getByText("Inspection report · Tom Berg")).toBeOnTheScreen();
  expect(answers.getByText("No leaks")).toBeOnTheScreen();
});

test("reassigning returns the task to New and names the new assignee in the history", async () => {
  const company = await seedCompany();
  const task = await company.addTask({ status: "accepted" });
  const { phone, detail } = await openAsDispatcher(company, task);

  await detail.pressButton("Reassign");
  fireEvent.press(
    await phone.screen.findByTestId(`candidate-${company.colleague.id}`),
  );

  const history = await detail.findHistory();
  expect(await history.findByText("Assigned to Tom Berg")).toBeOnTheScreen();
  expect(await detail.waitForStatus("new")).toBeOnTheScreen();
});
