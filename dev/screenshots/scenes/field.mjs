import captureLoadStates from "../captureLoadStates.mjs";
import { LONG_ADDRESS } from "../editDocuments.mjs";

/** Changes a permission as the system settings would, while the app is in the background. */
async function setPermission({ callAdapter }, name, status) {
  await callAdapter("appState", "setActive", false);
  await callAdapter("permissions", "setStatus", name, status);
  await callAdapter("appState", "setActive", true);
}

async function captureMapSearch(phone) {
  const { captureState, findById, findByText } = phone;
  await phone.resetToRoute("Map", { isTopLevel: true });
  await findById("map-show-all").waitFor();
  await captureState("map");

  await findById("map-search").fill("rooftop");
  await findById("map-search-results")
    .getByText(/rooftop/)
    .click();
  await captureState("map-task");
  await phone.pressControl("pin-card-close");

  await findById("map-search").fill("prospect");
  await findByText(/Prospect St, Cambridge, MA/).waitFor();
  await captureState("map-search");
  await findById("map-search").fill("zzyzx");
  await findByText(/^No address matches/).waitFor();
  await captureState("map-no-match");
  await findById("map-search").fill("");
}

async function captureMarkedPoints(phone) {
  const { captureState, findById, pressControl } = phone;
  await phone.setOnline(false);
  await pressControl("map-mark-position");
  await pressControl("point-save");
  await findById("point-note").fill("Park behind the building.");
  await captureState("map-point-editor");
  await findById("point-label").fill(LONG_ADDRESS);
  await pressControl("point-save");
  await findById("point-delete").waitFor();
  await captureState("map-point-offline");
  await phone.setOnline(true);

  await pressControl("point-delete");
  await captureState("map-point-delete");
  await pressControl("confirm-dialog-cancel");
  await pressControl("map-point-list");
  await findById("point-list").waitFor();
  await captureState("map-point-list");
}

async function captureStatus(phone) {
  const { captureState, findById, pressControl } = phone;
  await phone.resetToRoute("Status", { isTopLevel: true });
  await findById("status-today")
    .getByText(/\d:\d\d/)
    .first()
    .waitFor();
  await captureState("status");

  await phone.setOnline(false);
  await setPermission(phone, "foregroundLocation", "denied");
  await findById("location-banner").waitFor();
  await pressControl("status-button-Lunch");
  await findById("permission-prompt-foreground").waitFor();
  await captureState("permission-prompt");
  await pressControl("permission-decline");
  await captureState("status-offline-no-location");
  await phone.setOnline(true);

  await phone.resetToRoute("Map", { isTopLevel: true });
  await captureState("map-no-location");
}

async function captureLocationSettings(phone) {
  await phone.callAdapter("location", "setApproximate", true);
  await setPermission(phone, "backgroundLocation", "denied");
  await setPermission(phone, "foregroundLocation", "granted");
  await phone.resetToRoute("Settings", { isTopLevel: true });
  await phone.findById("location-remedy-precision").waitFor();
  await phone.captureState("location-settings", {
    topTestID: "location-access",
  });
}

export default async function captureField({ openPhone }) {
  const phone = await openPhone("employee", { areQueriesStalled: true });
  await captureLoadStates(phone, {
    map: ["Map", { isTopLevel: true }],
    status: ["Status", { isTopLevel: true }],
  });

  await captureMapSearch(phone);
  await captureMarkedPoints(phone);
  await captureStatus(phone);
  await captureLocationSettings(phone);
}
