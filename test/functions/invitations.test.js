import { callFunction } from "../support/callFunction";
import createLocalFunctions from "../support/createLocalFunctions";
import { createEmail, listMail, refuseMail } from "../support/mailInbox.mjs";
import { seedCompany } from "../support/seedCompany";

const SEEDED_USER_COUNT = 4;

const buildInvitation = (overrides) => ({
  email: createEmail(),
  name: "Ines Duarte",
  role: "employee",
  ...overrides,
});
const inviteUser = (company, overrides) =>
  callFunction(company.admin, "inviteUser", buildInvitation(overrides));

let company;
beforeAll(async () => {
  company = await seedCompany();
});

describe("inviteUser", () => {
  it("creates an active user with normalized fields", async () => {
    const email = createEmail();

    const { userId } = await inviteUser(company, {
      email: ` ${email.toUpperCase()} `,
      name: " Ines Duarte ",
      phone: "(617) 555-0142",
      role: "dispatcher",
    });

    expect(await company.readDocument(`users/${userId}`)).toMatchObject({
      companyId: company.id,
      email,
      name: "Ines Duarte",
      phone: "+1 617 555 0142",
      role: "dispatcher",
      active: true,
      invitationState: "sent",
    });
  });

  it("mails the invitation with the names as plain text", async () => {
    const email = createEmail();

    await inviteUser(company, { email, name: "<b>Inès</b>" });

    expect(await listMail(email)).toMatchObject([
      {
        subject: "Join Northside Heating on Crewline",
        text: expect.stringContaining("Hello <b>Inès</b>,"),
      },
    ]);
  });

  it.each([
    ["duplicateUser", true],
    ["duplicateInactiveUser", false],
  ])("answers %s for a member with active %s", async (reason, active) => {
    const { email, name } = await company.addUser({ active });

    await expect(inviteUser(company, { email })).rejects.toMatchObject({
      details: { reason, values: { name } },
    });
  });

  it("refuses another company's member without naming them", async () => {
    const { email } = (await seedCompany()).employee;

    const error = await inviteUser(company, { email }).catch((cause) => cause);

    expect(error.details).toEqual({ reason: "emailUnavailable", values: {} });
  });

  it.each([
    ["invalidPhone", { phone: "555" }],
    ["invalidInput", { name: "  " }],
    ["invalidInput", { role: "owner" }],
    ["invalidInput", { companyId: "other" }],
  ])("answers %s for %j", async (reason, overrides) => {
    await expect(inviteUser(company, overrides)).rejects.toMatchObject({
      reason,
    });
  });

  it("refuses when every seat is taken", async () => {
    const fullCompany = await seedCompany({ seatLimit: SEEDED_USER_COUNT });

    await expect(inviteUser(fullCompany)).rejects.toMatchObject({
      details: { reason: "seatLimitReached", values: { count: 4 } },
    });
  });

  it("does not count a deactivated user as a seat", async () => {
    const smallCompany = await seedCompany({
      seatLimit: SEEDED_USER_COUNT + 1,
    });
    await smallCompany.addUser({ active: false });

    await expect(inviteUser(smallCompany)).resolves.toHaveProperty("userId");
  });
});

describe("concurrent invitations", () => {
  const { callConcurrently } = createLocalFunctions();

  it("give the last seat to one user", async () => {
    const { admin } = await seedCompany({ seatLimit: SEEDED_USER_COUNT + 1 });

    const outcomes = await callConcurrently([
      [admin, "inviteUser", buildInvitation()],
      [admin, "inviteUser", buildInvitation()],
    ]);

    expect(outcomes).toEqual(["seatLimitReached", "success"]);
  });

  it("give an address to one company", async () => {
    const invitation = buildInvitation();
    const otherCompany = await seedCompany();

    const outcomes = await callConcurrently([
      [company.admin, "inviteUser", invitation],
      [otherCompany.admin, "inviteUser", invitation],
    ]);

    expect(outcomes).toEqual(["emailUnavailable", "success"]);
  });
});

describe("a failed invitation e-mail", () => {
  it("keeps the user with invitationState failed", async () => {
    const email = createEmail();
    await refuseMail(email);

    const { userId } = await inviteUser(company, { email });

    expect(await company.readDocument(`users/${userId}`)).toMatchObject({
      active: true,
      invitationState: "failed",
    });
  });

  it("can be sent again", async () => {
    const { id: userId, email } = await company.addUser({
      invitationState: "failed",
    });

    await callFunction(company.admin, "resendInvitation", { userId });

    expect(await listMail(email)).toHaveLength(1);
    expect(await company.readDocument(`users/${userId}`)).toMatchObject({
      invitationState: "sent",
    });
  });
});

it.each([
  { invitationState: "accepted" },
  { invitationState: "sent", active: false },
])("resendInvitation refuses a user with %j", async (fields) => {
  const { id: userId } = await company.addUser(fields);

  await expect(
    callFunction(company.admin, "resendInvitation", { userId }),
  ).rejects.toMatchObject({ reason: "invitationClosed" });
});
