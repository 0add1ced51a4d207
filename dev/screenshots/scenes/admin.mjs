import {
  createEmail,
  refuseMail,
  readCode,
} from "../../../test/support/mailInbox.mjs";
import runOperatorScript, {
  buildCompanyOptions,
} from "../../../test/support/runOperatorScript.mjs";

function createControls(phone) {
  const { page } = phone;
  const getVisible = (testId) =>
    page.getByTestId(testId).filter({ visible: true });
  const getText = (text) =>
    page.getByText(text).filter({ visible: true }).first();

  return {
    ...phone,
    getVisible,
    getText,
    pressButton: (testId) => getVisible(testId).click(),
    fillField: (testId, text) => getVisible(testId).fill(text),
  };
}

async function captureNewCompany({
  captureState,
  fillField,
  getText,
  navigate,
  pressButton,
  getVisible,
}) {
  const email = createEmail();
  await runOperatorScript(
    "createCompany",
    buildCompanyOptions({ "admin-email": email }),
  );
  await fillField("sign-in-email", email);
  await pressButton("request-code");
  await getVisible("code-input").waitFor();
  await fillField("code-input", await readCode(email));
  await getVisible("open-menu").waitFor();

  await navigate("Admin");
  await getText("Set up your company").waitFor();
  await captureState("checklist");

  await pressButton("open-admin-tags");
  await getText("No tags yet").waitFor();
  await captureState("no-tags");
}

async function captureUsers(phone, logins) {
  const { captureState, fillField, getText, pressButton } = phone;
  await pressButton("open-admin-users");
  await pressButton("admin-users-add");
  await fillField("user-email", logins[0].email);
  await fillField("user-name", "Maximiliane Featherstonehaugh-Vandenberghe");
  await pressButton("admin-submit");
  await getText("already has this e-mail").waitFor();
  await captureState("invite-duplicate");

  const email = createEmail();
  await refuseMail(email);
  await fillField("user-email", email);
  await pressButton("admin-submit");
  await getText("E-mail failed").waitFor();
  await captureState("users");

  await getText(email).click();
  await getText("Send invitation again").waitFor();
  await captureState("user");
  await pressButton("deactivate-user");
  await captureState("deactivate");
  await pressButton("confirm-dialog-cancel");
  await phone.setOnline(false);
  await captureState("user-offline");
  await phone.setOnline(true);
  await pressButton("go-back");
  await pressButton("go-back");
}

async function captureTemplates({
  page,
  captureState,
  fillField,
  getText,
  pressButton,
}) {
  await pressButton("open-admin-templates");
  await getText(/fields ·/).waitFor();
  await captureState("templates");
  await getText(/fields ·/).click();
  await captureState("template");
  await pressButton("preview-template");
  await captureState("template-preview");
  await pressButton("go-back");
  await pressButton("go-back");

  await pressButton("admin-templates-add");
  await captureState("template-new");
  await pressButton("add-field");
  await captureState("template-field-types");
  await pressButton("field-type-choice");
  await fillField("field-label", "Flue condition");
  await fillField("field-option-0", "Clear");
  await fillField("field-option-1", "clear");
  await pressButton("admin-submit");
  await page.getByText("Two options are the same.").scrollIntoViewIfNeeded();
  await captureState("template-errors");
  await pressButton("go-back");
  await pressButton("confirm-dialog-confirm");
  await pressButton("go-back");
}

async function captureTags({ captureState, getText, pressButton }) {
  await pressButton("open-admin-tags");
  await getText("Roof hatch").waitFor();
  await captureState("tags");
  await pressButton("admin-tags-add");
  await captureState("tag-new");
  await pressButton("go-back");
  await getText("Roof hatch").click();
  await captureState("tag");
  await pressButton("go-back");
  await pressButton("go-back");
}

export default async function captureAdmin({ openPhone, logins }) {
  const newPhone = createControls(await openPhone());
  await captureNewCompany(newPhone);
  await newPhone.close();

  const phone = createControls(await openPhone("admin"));
  const { captureState, getText, pressButton } = phone;
  await phone.navigate("Admin");
  await getText("seats in use").waitFor();
  await captureState("home");

  await captureTemplates(phone);
  await captureTags(phone);

  await pressButton("open-admin-company");
  await captureState("company");
  await pressButton("go-back");

  await pressButton("open-admin-statuses");
  await captureState("statuses");
  await phone.page.getByRole("button", { name: "Edit Lunch" }).click();
  await captureState("status-editor");
  await pressButton("save-status");
  await pressButton("go-back");

  await captureUsers(phone, logins);
}
