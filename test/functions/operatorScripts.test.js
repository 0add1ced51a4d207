import { callFunction } from "../support/callFunction";
import { createEmail } from "../support/mailInbox.mjs";
import runOperatorScript, {
  buildCompanyOptions,
} from "../support/runOperatorScript.mjs";
import { adminFirestore, seedCompany } from "../support/seedCompany";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

describe("company:create", () => {
  const createCompany = (overrides) =>
    runOperatorScript(
      "createCompany",
      buildCompanyOptions({ "admin-email": createEmail(), ...overrides }),
    );

  it("creates the company and its admin", async () => {
    const email = createEmail();

    const { stdout } = await createCompany({
      "admin-email": email,
      country: "gb",
    });

    const [, companyId] = stdout.match(/with id (\w+)/);
    const { docs } = await adminFirestore
      .collection("users")
      .where("email", "==", email)
      .get();
    expect(docs[0].data()).toMatchObject({
      companyId,
      role: "admin",
      active: true,
    });
    expect(await company.readDocument(`companies/${companyId}`)).toMatchObject({
      name: "Harbour Lifts",
      countryCode: "GB",
      timeZone: "Europe/London",
      statuses: ["On the way", "Lunch", "Working", "Off duty"],
      seatLimit: 5,
      active: true,
    });
  });

  it("creates no company when the admin's address is taken", async () => {
    const { exitCode } = await createCompany({
      name: company.id,
      "admin-email": company.admin.email,
    });

    const companies = await adminFirestore
      .collection("companies")
      .where("name", "==", company.id)
      .get();
    expect(exitCode).toBe(1);
    expect(companies.size).toBe(0);
  });

  it.each([
    ["country", "UK"],
    ["time-zone", "London"],
    ["seats", "0"],
    ["admin-email", "ada"],
    ["name", undefined],
  ])("names --%s when it is %j", async (name, value) => {
    expect(await createCompany({ [name]: value })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(`--${name}`),
    });
  });
});

describe("company:update", () => {
  const updateCompany = (options) =>
    runOperatorScript("updateCompany", { company: company.id, ...options });
  const readCompany = () => company.readDocument(`companies/${company.id}`);

  it("changes the seat limit", async () => {
    await updateCompany({ seats: "40" });

    expect(await readCompany()).toMatchObject({ seatLimit: 40, active: true });
  });

  it("refuses a seat limit below the active user count", async () => {
    const { stderr } = await updateCompany({ seats: "3" });

    expect(stderr).toContain("below the company's 4 active users");
    expect((await readCompany()).seatLimit).toBe(25);
  });

  it("suspends the company, whose calls are then refused", async () => {
    await updateCompany({ suspend: true });

    await expect(
      callFunction(company.admin, "searchAddresses", { query: "Main" }),
    ).rejects.toMatchObject({ reason: "accountNotEnabled" });
  });

  it("resumes a suspended company", async () => {
    await company.updateDocument(`companies/${company.id}`, { active: false });

    await updateCompany({ resume: true });

    expect((await readCompany()).active).toBe(true);
  });

  it("names an unknown company", async () => {
    expect(
      await updateCompany({ company: "missing", resume: true }),
    ).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining("company missing does not exist"),
    });
  });
});
