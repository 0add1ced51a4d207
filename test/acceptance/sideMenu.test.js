import openApp from "../support/openApp";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";

test("shows the name of the user who signed in", async () => {
  const { dispatcher } = await seedCompany();
  const phone = await openApp(dispatcher);

  const menu = await createSideMenuPage(phone).openMenu();

  expect(menu.getByText(dispatcher.name)).toBeOnTheScreen();
});

test("shows the stored user after a restart without a connection", async () => {
  const { employee } = await seedCompany();
  const phone = await openApp(employee);
  await createSideMenuPage(phone).waitForSyncText("Synced");
  phone.setOnline(false);

  await phone.restart();
  renderApp(phone);

  const menu = await createSideMenuPage(phone).openMenu();
  expect(menu.getByText(employee.name)).toBeOnTheScreen();
  expect(menu.getByText("Offline")).toBeOnTheScreen();
});

test("signs out one phone and leaves the user's other phone signed in", async () => {
  const { employee } = await seedCompany();
  const firstPhone = await openApp(employee);
  const secondPhone = await openApp(employee);

  await createSideMenuPage(firstPhone).signOut();

  expect(firstPhone.screen.queryByTestId("open-menu")).toBeNull();
  expect(secondPhone.screen.getByTestId("open-menu")).toBeOnTheScreen();
});
