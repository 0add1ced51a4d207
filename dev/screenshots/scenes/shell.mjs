import { updateDocument } from "../editDocuments.mjs";

async function captureSideMenu(phone, stateName) {
  await phone.pressControl("open-menu");
  await phone
    .findById("sync-indicator")
    .getByText(/^Synced$/)
    .waitFor();
  await phone.captureState(stateName);
}

async function captureLongNames(phone) {
  const { id, companyId } = phone.login;
  await updateDocument(`companies/${companyId}`, {
    name: "Northside Heating, Ventilation and Air Conditioning Services",
  });
  await updateDocument(`users/${id}`, {
    name: "María Guadalupe Fernández de la Torre-Villanueva",
  });
  await phone.findByText(/^María/).waitFor();
  await phone.captureState("side-menu-long");
}

/** Task detail throws when its route has no params. */
async function captureCrash(phone) {
  const errorCount = phone.errors.length;
  await phone.resetToRoute("TaskDetail");
  await phone.findById("crash-screen").waitFor();
  await phone.captureState("crash");
  await phone.pressButton("Retry");
  await phone.findById("tasks-screen").waitFor();
  // The errors that the crash logs are expected.
  phone.errors.splice(errorCount);
}

export default async function captureShell({ openPhone }) {
  for (const role of ["dispatcher", "admin"]) {
    const phone = await openPhone(role);
    await captureSideMenu(phone, `side-menu-${role}`);
    await phone.close();
  }

  const phone = await openPhone("employee");
  await captureSideMenu(phone, "side-menu-employee");
  await captureLongNames(phone);
  await phone.pressControl("menu-sign-out");
  await phone.captureState("sign-out");
  await phone.pressControl("confirm-dialog-cancel");
  await captureCrash(phone);

  await updateDocument(`users/${phone.login.id}`, { active: false });
  await phone.findById("not-enabled-screen").waitFor();
  await phone.captureState("not-enabled");
}
