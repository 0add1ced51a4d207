import { addDays, combineDateAndTime } from "~/lib/time";

import openApp from "../../support/openApp";
import createTasksPage from "../../support/pages/createTasksPage";
import { seedCompany } from "../../support/seedCompany";
import waitUntil from "../../support/waitUntil";

const TODAY = "2027-01-13";
const TOMORROW = addDays(TODAY, 1);

async function openTasks({ employee }) {
  const phone = await openApp(employee, {
    now: combineDateAndTime(TODAY, "09:00"),
  });
  return { phone, tasks: createTasksPage(phone) };
}

test("check 1: a fresh company shows the empty state, counter 0 and an empty Gantt", async () => {
  const { phone, tasks } = await openTasks(await seedCompany());

  expect(
    await phone.screen.findByText("No tasks assigned for this day."),
  ).toBeOnTheScreen();
  expect(await tasks.waitForCounter(0)).toBeOnTheScreen();
  expect(phone.screen.getByTestId("gantt-strip")).toBeOnTheScreen();
  expect(tasks.listGanttBars()).toEqual([]);
});

test("tapping the Gantt bar of a task that the filter hides lists it again", async () => {
  const company = await seedCompany();
  await company.addTask({ scheduledDate: TODAY });
  const doneTask = await company.addTask({
    plannedStart: combineDateAndTime(TODAY, "08:00"),
    plannedEnd: combineDateAndTime(TODAY, "09:00"),
    status: "done",
  });
  const { tasks } = await openTasks(company);
  await tasks.chooseFilter("new");
  await waitUntil(() => !tasks.queryCard(doneTask));

  await tasks.pressGanttBar(doneTask);

  expect(await tasks.findCard(doneTask)).toBeOnTheScreen();
});

test("after midnight, shows the new day and counts no overdue task", async () => {
  const company = await seedCompany();
  await company.addTask({ scheduledDate: TODAY });
  const tomorrowTask = await company.addTask({ scheduledDate: TOMORROW });
  const { phone, tasks } = await openTasks(company);
  await tasks.waitForCounter(1);

  phone.adapters.appState.setActive(false);
  phone.adapters.clock.setNow(combineDateAndTime(TOMORROW, "07:00"));
  phone.adapters.appState.setActive(true);

  expect(await tasks.findCard(tomorrowTask)).toBeOnTheScreen();
  expect(await phone.screen.findByText("Overdue · 1")).toBeOnTheScreen();
  expect(await tasks.waitForCounter(1)).toBeOnTheScreen();
});
