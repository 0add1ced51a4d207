import { refuseMail } from "../../../test/support/mailInbox.mjs";
import { holdCallable } from "../interceptCallable.mjs";
import openNewCompany from "../openNewCompany.mjs";

const LONG_NAME = "Maximiliane Featherstonehaugh-Vandenberghe";
const LONG_LABEL =
  "Plant room door on the second basement level, behind the loading dock and left of the goods lift";

async function captureNewCompany(phone) {
  const { captureState, findByText, pressControl } = phone;
  await phone.navigate("Admin");
  await findByText("Set up your company").waitFor();
  await captureState("checklist");

  await pressControl("checklist-invite");
  await findByText("seat is taken").waitFor();
  await captureState("invite-no-seat");
  await pressControl("go-back");

  await pressControl("open-admin-templates");
  await findByText("No forms yet").waitFor();
  await captureState("no-templates");
  await pressControl("go-back");

  await pressControl("open-admin-tags");
  await findByText("No tags yet").waitFor();
  await captureState("no-tags");
}

async function captureUnloadedStates(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await phone.navigate("Admin");
  await pressControl("open-admin-templates");
  await findById("skeleton-list").waitFor();
  await captureState("list-loading");

  await phone.setOnline(false);
  await findByText("Not on this phone yet").waitFor();
  await captureState("list-not-stored");
  await phone.setOnline(true);

  await phone.failQueries();
  await findByText("Retry").waitFor();
  await captureState("list-error");
  await pressControl("go-back");
}

async function captureInvitation(phone, { takenEmail, newEmail }) {
  const { captureState, findById, findByText, pressControl } = phone;
  await pressControl("admin-users-add");
  await phone.setOnline(false);
  await captureState("invite-offline");
  await phone.setOnline(true);

  await findById("user-email").fill(takenEmail);
  await findById("user-name").fill(LONG_NAME);
  const releaseCalls = await holdCallable(phone, "inviteUser");
  await pressControl("admin-submit");
  await captureState("invite-pending");
  releaseCalls();
  await findByText("already has this e-mail").waitFor();
  await captureState("invite-duplicate");

  await findById("user-email").fill(newEmail);
  await pressControl("admin-submit");
}

async function captureUsers(phone, logins) {
  const { captureState, findById, findByText, pressControl } = phone;
  const newEmail = `maximiliane.featherstonehaugh.${logins[0].email}`;
  await refuseMail(newEmail);
  await pressControl("open-admin-users");
  await captureInvitation(phone, { takenEmail: logins[0].email, newEmail });
  await findByText("E-mail failed").waitFor();
  await captureState("users");

  await findById("admin-users-search").fill("zeppelin");
  await captureState("users-no-match");
  await findById("admin-users-search").fill("");

  await findByText(newEmail).click();
  await findById("resend-invitation").waitFor();
  await captureState("user");
  await pressControl("role-dispatcher");
  await findById("confirm-dialog").waitFor();
  await captureState("change-role");
  await pressControl("confirm-dialog-cancel");
  await pressControl("deactivate-user");
  await captureState("deactivate");
  await pressControl("confirm-dialog-cancel");
  await phone.setOnline(false);
  await captureState("user-offline");
  await phone.setOnline(true);
  await pressControl("go-back");
  await pressControl("go-back");
}

async function captureTemplates(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await pressControl("open-admin-templates");
  await findByText(/fields ·/).waitFor();
  await captureState("templates");
  await findByText(/fields ·/).click();
  await captureState("template");
  await pressControl("preview-template");
  await captureState("template-preview");
  await pressControl("go-back");
  await pressControl("toggle-archived");
  await captureState("template-archive");
  await pressControl("confirm-dialog-cancel");
  await pressControl("go-back");

  await pressControl("admin-templates-add");
  await captureState("template-new");
  await pressControl("add-field");
  await captureState("template-field-types");
  await pressControl("field-type-choice");
  await findById("field-label").fill("Flue condition");
  await findById("field-option-0").fill("Clear");
  await findById("field-option-1").fill("clear");
  await pressControl("admin-submit");
  await phone.scrollToTop("field-card-0");
  await captureState("template-errors");
  await pressControl("go-back");
  await pressControl("confirm-dialog-confirm");
  await pressControl("go-back");
}

async function captureTags(phone) {
  const { callAdapter, captureState, findById, findByText, pressControl } =
    phone;
  await pressControl("open-admin-tags");
  await findByText("Roof hatch").click();
  await captureState("tag");
  await pressControl("go-back");

  await pressControl("admin-tags-add");
  await captureState("tag-new");
  await pressControl("scan-tag");
  await captureState("tag-scan");
  await callAdapter("nfc", "presentTag", "04B1C2D3E4F580");
  await findById("nfc-close").waitFor({ state: "hidden" });
  await findById("tag-label").fill(LONG_LABEL);

  await callAdapter(
    "permissions",
    "setStatus",
    "foregroundLocation",
    "denied",
    {
      canAskAgain: false,
    },
  );
  await pressControl("locate-tag");
  await findByText("needs your location").waitFor();
  await phone.scrollToTop("locate-tag");
  await captureState("tag-location-denied");

  await phone.setOnline(false);
  await pressControl("admin-submit");
  await findById("admin-tags-add").waitFor();
  await captureState("tags-pending");
  await phone.setOnline(true);
  await pressControl("go-back");
}

async function captureCompany(phone) {
  const { captureState, pressButton, pressControl } = phone;
  await pressControl("open-admin-company");
  await captureState("company");
  await pressControl("go-back");

  await pressControl("open-admin-statuses");
  await captureState("statuses");
  await pressButton("Edit Lunch");
  await captureState("status-editor");
  await pressControl("remove-status");
  await captureState("status-remove");
  await pressControl("confirm-dialog-cancel");
  await pressControl("go-back");
}

export default async function captureAdmin({ openPhone, logins }) {
  const phone = await openPhone("admin", { areQueriesStalled: true });
  await captureUnloadedStates(phone);
  await phone.resumeQueries();
  await phone.findByText("seats in use").waitFor();
  await phone.captureState("home");

  await captureTemplates(phone);
  await captureCompany(phone);
  await captureTags(phone);
  await captureUsers(phone, logins);
  await phone.close();

  await captureNewCompany(await openNewCompany(openPhone, { seats: "1" }));
}
