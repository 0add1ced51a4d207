import { waitFor } from "@testing-library/react-native";

import createPhone from "../support/createPhone";
import { createEmail } from "../support/mailInbox.mjs";
import createAdminPage from "../support/pages/createAdminPage";
import createSignInPage from "../support/pages/createSignInPage";
import renderApp from "../support/renderApp";
import runOperatorScript, {
  buildCompanyOptions,
} from "../support/runOperatorScript.mjs";
import { adminFirestore } from "../support/seedCompany";

const JOURNEY_TIMEOUT_MS = 300_000;

async function signInOnNewPhone(email) {
  const phone = createPhone();
  renderApp(phone);
  await createSignInPage(phone).signInWithCode(email);
  return phone;
}

async function listCompanyDocuments(phone, collectionName) {
  const { id } = phone.services.getUserScope().getCompany();
  const { docs } = await adminFirestore
    .collection(collectionName)
    .where("companyId", "==", id)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

it(
  "goes from the operator's script to a dispatcher on the Board and an employee on Tasks",
  async () => {
    const [adminEmail, dispatcherEmail, employeeEmail] = [
      createEmail(),
      createEmail(),
      createEmail(),
    ];
    await runOperatorScript(
      "createCompany",
      buildCompanyOptions({ "admin-email": adminEmail }),
    );

    const phone = await signInOnNewPhone(adminEmail);
    const admin = createAdminPage(phone);
    await admin.openAdmin();
    await phone.screen.findByText("0 of 4 done");

    await admin.pressButton("checklist-template");
    await admin.fillField("template-name", "Lift inspection");
    await admin.addField("photo", "Machine room");
    await admin.pressButton("field-required");
    await admin.submitForm();

    await admin.pressButton("checklist-tag");
    phone.adapters.nfc.presentTag("04a2246b5c1180");
    await admin.pressButton("scan-tag");
    await phone.screen.findByDisplayValue("04:A2:24:6B:5C:11:80");
    await admin.fillField("tag-label", "Lift A");
    await admin.submitForm();

    await admin.pressButton("checklist-invite");
    await admin.submitInvitation({
      email: dispatcherEmail,
      name: "Dev Patel",
      role: "dispatcher",
    });
    await phone.screen.findByText("3 of 4 done");
    await admin.pressButton("open-admin-users");
    await admin.pressButton("admin-users-add");
    await admin.submitInvitation({ email: employeeEmail, name: "Eli Novak" });
    await phone.screen.findByText("Invitation sent to Eli Novak");

    const dispatcherPhone = await signInOnNewPhone(dispatcherEmail);
    const employeePhone = await signInOnNewPhone(employeeEmail);

    expect(
      dispatcherPhone.screen.getByTestId("header-title"),
    ).toHaveTextContent(/^Board/);
    expect(
      await employeePhone.screen.findByText(/^No tasks assigned for this day/),
    ).toBeOnTheScreen();
    await waitFor(async () => {
      expect(await listCompanyDocuments(phone, "formTemplates")).toMatchObject([
        {
          name: "Lift inspection",
          fields: [{ label: "Machine room", type: "photo", required: true }],
        },
      ]);
      expect(await listCompanyDocuments(phone, "nfcTags")).toMatchObject([
        { label: "Lift A", uid: "04A2246B5C1180" },
      ]);
    });
  },
  JOURNEY_TIMEOUT_MS,
);
