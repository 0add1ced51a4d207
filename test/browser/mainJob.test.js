import { seedCompany } from "../support/seedCompany";
import setUpBrowser from "./support/setUpBrowser";

const TITLE = "Inspect rooftop unit";

const openPhone = setUpBrowser();

function findVisible({ page }, testID) {
  return page.getByTestId(testID).filter({ visible: true });
}

async function assignAddressTask(dispatcher, employeeId) {
  await findVisible(dispatcher, "new-task").click();
  await findVisible(dispatcher, "task-title").fill(TITLE);
  await findVisible(dispatcher, "task-subtype-address").click();
  await findVisible(dispatcher, "task-address").fill("795 mass ave");
  await findVisible(dispatcher, "address-match-0").click();
  await findVisible(dispatcher, "task-untimed").click();
  await findVisible(dispatcher, "task-assignee").click();
  await findVisible(dispatcher, `candidate-${employeeId}`).click();
  await findVisible(dispatcher, "save-task").click();
}

async function takeNextStep(employee, label) {
  await findVisible(employee, "next-step").getByText(label).click();
}

test("a dispatcher assigns a task, the employee finishes it partly offline, and the Board follows", async () => {
  const company = await seedCompany();
  const dispatcher = await openPhone({ user: company.dispatcher });
  const employee = await openPhone({ user: company.employee });
  const memberCard = findVisible(
    dispatcher,
    `member-card-${company.employee.id}`,
  );

  await assignAddressTask(dispatcher, company.employee.id);
  await employee.page.getByText("Tasks: 1").waitFor();
  await findVisible(employee, "task-list").getByText(TITLE).click();
  await takeNextStep(employee, "Accept task");
  await takeNextStep(employee, "I'm on my way");
  await findVisible(employee, "stepper-en_route").waitFor();
  await employee.page.getByText("Waiting to sync").waitFor({ state: "hidden" });

  await employee.setOnline(false);
  await takeNextStep(employee, "Start work");
  await takeNextStep(employee, "Mark as done");
  await findVisible(employee, "confirm-dialog-confirm").click();
  await findVisible(employee, "stepper-done").waitFor();
  expect(await memberCard.innerText()).toContain("0 of 1 done");

  await employee.setOnline(true);
  await memberCard.getByText("1 of 1 done").waitFor();
  expect(await company.listDocuments("tasks")).toMatchObject([
    { title: TITLE, subtype: "address", status: "done" },
  ]);
});
