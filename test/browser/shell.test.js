import { seedCompany } from "../support/seedCompany";
import setUpBrowser from "./support/setUpBrowser";

const openPhone = setUpBrowser();

test("keeps the user signed in across a restart", async () => {
  const { employee } = await seedCompany();
  const phone = await openPhone({ user: employee });

  await phone.loadApp();
  await phone.page.getByTestId("open-menu").click();

  expect(await phone.page.getByTestId("side-menu").innerText()).toContain(
    employee.name,
  );
});
