async function captureSideMenu({ page, captureState }, role) {
  await page.getByTestId("open-menu").click();
  await page
    .getByTestId("sync-indicator")
    .getByText("Synced", { exact: true })
    .waitFor();
  await captureState(`side-menu-${role}`);
}

function deactivateUser({ page }, userId) {
  return page.evaluate(
    (id) =>
      globalThis.crewline.services
        .getUserScope()
        .stores.admin.getState()
        .setUserActive(id, false),
    userId,
  );
}

export default async function captureShell({ openPhone }) {
  const dispatcherPhone = await openPhone("dispatcher");
  await captureSideMenu(dispatcherPhone, "dispatcher");
  await dispatcherPhone.close();

  const adminPhone = await openPhone("admin");
  await captureSideMenu(adminPhone, "admin");

  const phone = await openPhone("employee");
  const { page, captureState } = phone;
  await captureSideMenu(phone, "employee");
  await page.getByTestId("menu-sign-out").click();
  await page.getByTestId("confirm-dialog").waitFor();
  await captureState("sign-out");

  const userId = await page.evaluate(
    () => globalThis.crewline.services.getUserScope().getUser().id,
  );
  await deactivateUser(adminPhone, userId);
  await page.getByTestId("not-enabled-screen").waitFor();
  await captureState("not-enabled");
}
