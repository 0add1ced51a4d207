export default async function captureShell({ openPhone }) {
  for (const role of ["employee", "admin"]) {
    const phone = await openPhone(role);
    await phone.page.getByTestId("open-menu").click();
    await phone.page
      .getByTestId("sync-indicator")
      .getByText("Synced", { exact: true })
      .waitFor();
    await phone.captureState(`side-menu-${role}`);
  }
}
