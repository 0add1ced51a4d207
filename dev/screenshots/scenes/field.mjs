async function captureStatus(phone) {
  const { page } = phone;
  await phone.navigate("Status");
  await page
    .getByTestId("status-today")
    .getByText(/\d:\d\d/)
    .first()
    .waitFor();
  await phone.captureState("status");

  await phone.setOnline(false);
  await setLocationPermission(phone, "denied");
  await page.getByTestId("status-button-Lunch").click();
  await page.getByTestId("permission-prompt-foreground").waitFor();
  await phone.captureState("permission-prompt");
  await page.getByTestId("permission-decline").click();
  await phone.captureState("status-offline-no-location");
  await phone.setOnline(true);
}

async function captureMap(phone) {
  const { page } = phone;
  await phone.navigate("Map");
  await page.getByTestId("map-show-all").waitFor();
  await phone.captureState("map");

  await page.getByTestId("map-search").fill("rooftop");
  await page
    .getByTestId("map-search-results")
    .getByText(/rooftop/)
    .click();
  await phone.captureState("map-task");

  await page.getByTestId("map-search").fill("prospect");
  await page
    .getByText(/Prospect St, Cambridge, MA/)
    .first()
    .waitFor();
  await phone.captureState("map-search");
  await page.getByTestId("map-search").fill("");
  await page
    .getByTestId("map")
    .click({ position: { x: 90, y: 150 }, delay: 900 });
  await page.getByTestId("point-label").fill("Side gate");
  await page.getByTestId("point-note").fill("Park behind the building.");
  await phone.captureState("map-point-editor");
  await page.getByTestId("point-save").click();
  await page.getByTestId("point-delete").waitFor();
  await phone.captureState("map-point");

  await page.getByTestId("map-point-list").click();
  await page.getByTestId("point-list").waitFor();
  await phone.captureState("map-point-list");
}

async function captureLocationSettings(phone) {
  await phone.callAdapter("location", "setApproximate", true);
  await phone.callAdapter(
    "permissions",
    "setStatus",
    "backgroundLocation",
    "denied",
  );
  await setLocationPermission(phone, "granted");
  await phone.navigate("Settings");
  await phone.page.getByTestId("location-remedy-precision").waitFor();
  await phone.captureState("location-settings");
}

/** Changes the permission as the system settings would, while the app is in the background. */
async function setLocationPermission(phone, status) {
  await phone.callAdapter("appState", "setActive", false);
  await phone.callAdapter(
    "permissions",
    "setStatus",
    "foregroundLocation",
    status,
  );
  await phone.callAdapter("appState", "setActive", true);
}

export default async function captureField({ openPhone }) {
  for (const captureScreens of [
    captureMap,
    captureStatus,
    captureLocationSettings,
  ]) {
    const phone = await openPhone("employee");
    await setLocationPermission(phone, "granted");
    await captureScreens(phone);
    await phone.close();
  }
}
