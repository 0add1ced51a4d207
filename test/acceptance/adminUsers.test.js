import { createEmail, listMail, refuseMail } from "../support/mailInbox.mjs";
import openApp from "../support/openApp";
import createAdminPage from "../support/pages/createAdminPage";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

let company;
let phone;
let admin;

beforeEach(async () => {
  company = await seedCompany();
  phone = await openApp(company.admin);
  admin = createAdminPage(phone);
});

const readUser = ({ id }) => company.readDocument(`users/${id}`);

async function inviteUser(email) {
  await admin.openSection("users");
  await phone.screen.findByText("Maya Reyes");
  await admin.pressButton("admin-users-add");
  await admin.submitInvitation({ email, name: "Ines Duarte" });
}

describe("people", () => {
  it("sends a name and phone that were edited offline", async () => {
    await admin.openUser(company.employee);
    phone.setOnline(false);
    await admin.fillField("user-name", "Maya Reyes-Kim");
    await admin.fillField("user-phone", "617 555 0142");
    await admin.submitForm();
    await phone.screen.findByLabelText("Waiting to sync");

    phone.setOnline(true);

    await waitUntil(async () => (await readUser(company.employee)).phone);
    expect(await readUser(company.employee)).toMatchObject({
      name: "Maya Reyes-Kim",
      phone: "+1 617 555 0142",
    });
  });
});

describe("invitations", () => {
  it("names the person who already has the address", async () => {
    await inviteUser(company.colleague.email);

    expect(
      await phone.screen.findByText("Tom Berg already has this e-mail."),
    ).toBeOnTheScreen();
  });

  it("sends a failed e-mail again", async () => {
    const email = createEmail();
    const acceptMail = await refuseMail(email);
    await inviteUser(email);
    await admin.pressText("E-mail failed");
    await acceptMail();

    await admin.pressButton("resend-invitation");

    await phone.screen.findByText("Invitation sent to Ines Duarte");
    expect(await listMail(email)).toHaveLength(1);
  });
});

describe("a running app", () => {
  it("moves to the Board when its user becomes a dispatcher", async () => {
    const employeePhone = await openApp(company.employee);
    await admin.openUser(company.employee);

    await admin.pressButton("role-dispatcher");
    await admin.confirmDialog();

    expect(
      await employeePhone.screen.findByRole("heading", { name: /^Board/ }),
    ).toBeOnTheScreen();
  });

  it("is locked when its user is deactivated", async () => {
    const employeePhone = await openApp(company.employee);
    await admin.openUser(company.employee);

    await admin.pressButton("deactivate-user");
    await admin.confirmDialog();

    expect(
      await employeePhone.screen.findByText(
        "Account not enabled by your company",
      ),
    ).toBeOnTheScreen();
  });
});
