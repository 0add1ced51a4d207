import { within } from "@testing-library/react-native";

import { toDateKey } from "~/lib/time";

import { REPORT_DAY } from "../support/builders/reportBuilders";
import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import { seedCompany } from "../support/seedCompany";
import seedWorkday from "../support/seedWorkday";

describe("a recorded day", () => {
  let company;
  let task;

  beforeAll(async () => {
    company = await seedCompany();
    task = await seedWorkday(company, REPORT_DAY);
  });

  async function openRoute(user, routeName, params) {
    const phone = await openApp(user);
    await phone.screen.findByTestId("open-menu");
    phone.services.navigationRef.navigate(routeName, params);
    await phone.screen.findByText("Stopped 50 min");
    return phone;
  }

  test("shows an employee their totals", async () => {
    const { screen } = await openRoute(company.employee, "DayReport", {
      day: REPORT_DAY,
    });

    expect(
      await screen.findByLabelText("On duty: 2 h 30 min"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Working: 2 h")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Distance: 12.3 km")).toBeOnTheScreen();
  });

  test("shows a dispatcher a task's plan, actual times and evidence", async () => {
    const { screen } = await openRoute(company.dispatcher, "Employee", {
      userId: company.employee.id,
      day: REPORT_DAY,
      screen: "EmployeeReport",
    });

    const card = within(screen.getByTestId(`report-task-${task.id}`));
    for (const text of [
      "09:00–10:00",
      "09:30–10:15",
      "30 min late",
      "45 min",
      "Started on site",
    ]) {
      expect(await card.findByText(text)).toBeOnTheScreen();
    }
  });
});

test("shows the stored tasks offline and says that more may follow", async () => {
  const company = await seedCompany();
  const task = await company.addTask({ scheduledDate: toDateKey(Date.now()) });
  const phone = await openApp(company.employee);
  await phone.screen.findAllByText(task.title);
  await phone.setOnline(false);

  await createSideMenuPage(phone).openScreen("Day report");

  expect(
    await phone.screen.findByText(/The rest loads when you reconnect/),
  ).toBeOnTheScreen();
  expect(phone.screen.getByTestId(`report-task-${task.id}`)).toBeOnTheScreen();
});
