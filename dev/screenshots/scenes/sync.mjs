function setStatus(page, status) {
  return page.evaluate(
    (name) =>
      globalThis.crewline.services
        .getUserScope()
        .stores.workStatus.getState()
        .setStatus(name),
    status,
  );
}

/** Queues a status entry with a negative accuracy, which the rules refuse. */
function queueRefusedItem(page) {
  return page.evaluate(() => {
    const { queue } = globalThis.crewline.services.getUserScope();
    const { type, payload } = queue.getItems().at(-1);
    return queue.enqueueWrite(type, {
      entryId: "refused",
      entry: { ...payload.entry, status: "Working", accuracyM: -1 },
    });
  });
}

async function captureQueue(phone) {
  const { page } = phone;

  await phone.navigate("Sync");
  await page
    .getByTestId("sync-summary")
    .getByText("Synced", { exact: true })
    .waitFor();
  await phone.captureState("synced");

  await phone.setOnline(false);
  await setStatus(page, "Working");
  await setStatus(page, "Lunch");
  await page.getByTestId("pending-item").first().waitFor();
  await phone.captureState("pending");

  await page
    .getByLabel(/^Discard/)
    .first()
    .click();
  await page.getByTestId("confirm-dialog").waitFor();
  await phone.captureState("discard");
  await page.getByTestId("confirm-dialog-cancel").click();

  await queueRefusedItem(page);
  await phone.setOnline(true);
  await page.getByTestId("failed-item").waitFor();
  await phone.captureState("failed");
}

async function captureSettings(phone) {
  const { captureState, findById, pressControl } = phone;
  await phone.resetToRoute("Settings", { isTopLevel: true });
  await findById("clear-cache").waitFor();
  await captureState("settings");
  await captureState("settings-notifications", {
    topTestID: "notification-settings",
  });
  await pressControl("clear-cache");
  await findById("freed-bytes").waitFor();
  await captureState("cache-cleared", { topTestID: "freed-bytes" });
  await pressControl("open-password-dialog");
  await captureState("password");
  await phone.pressButton("Cancel");
  await pressControl("settings-sign-out");
  await captureState("sign-out-unsent");
}

export default async function captureSync({ openPhone }) {
  const phone = await openPhone("employee");
  await captureQueue(phone);
  await captureSettings(phone);
}
