import { callFunction, callQueuedFunction } from "../support/callFunction";
import createLocalFunctions from "../support/createLocalFunctions";
import { seedCompany } from "../support/seedCompany";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

const readUser = ({ id }) => company.readDocument(`users/${id}`);
const setRole = ({ id }, role) =>
  callFunction(company.admin, "setUserRole", { userId: id, role });
const setActive = ({ id }, active) =>
  callFunction(company.admin, "setUserActive", { userId: id, active });
const updateUser = ({ id }, changes) =>
  callQueuedFunction(company.admin, "updateUser", { userId: id, changes });

describe("setUserRole", () => {
  it("changes the role", async () => {
    await setRole(company.employee, "dispatcher");

    expect(await readUser(company.employee)).toMatchObject({
      role: "dispatcher",
    });
  });

  it("unassigns the open tasks of an employee who becomes a dispatcher", async () => {
    const task = await company.addTask();

    await setRole(company.employee, "dispatcher");

    expect((await company.readTask(task.id)).assigneeId).toBeNull();
  });

  it("lets an admin step down when another admin is active", async () => {
    await company.addUser({ role: "admin" });

    await setRole(company.admin, "dispatcher");

    expect(await readUser(company.admin)).toMatchObject({ role: "dispatcher" });
  });

  it("refuses to demote the last active admin", async () => {
    await company.addUser({ role: "admin", active: false });

    await expect(setRole(company.admin, "dispatcher")).rejects.toMatchObject({
      reason: "lastAdmin",
    });
  });

  it("keeps one admin when two step down concurrently", async () => {
    const admins = [company.admin, await company.addUser({ role: "admin" })];

    const outcomes = await createLocalFunctions().callConcurrently(
      admins.map((admin) => [
        admin,
        "setUserRole",
        { userId: admin.id, role: "employee" },
      ]),
    );

    expect(outcomes).toEqual(["lastAdmin", "success"]);
  });
});

describe("setUserActive", () => {
  it("refuses the deactivated user's next call", async () => {
    const searchAddresses = () =>
      callFunction(company.employee, "searchAddresses", { query: "Main" });
    await searchAddresses();

    await setActive(company.employee, false);

    await expect(searchAddresses()).rejects.toMatchObject({
      reason: "accountNotEnabled",
    });
  });

  it("unassigns open tasks and keeps finished ones", async () => {
    const openTask = await company.addTask({ status: "accepted" });
    const doneTask = await company.addTask({ status: "done" });

    await setActive(company.employee, false);

    expect((await company.readTask(openTask.id)).assigneeId).toBeNull();
    expect((await company.readTask(doneTask.id)).assigneeId).toBe(
      company.employee.id,
    );
  });

  it("refuses to deactivate the last active admin", async () => {
    await expect(setActive(company.admin, false)).rejects.toMatchObject({
      reason: "lastAdmin",
    });
  });

  it("reactivates a user", async () => {
    const user = await company.addUser({ active: false });

    await setActive(user, true);

    expect(await readUser(user)).toMatchObject({ active: true });
  });

  it("refuses a reactivation when every seat is taken", async () => {
    const user = await company.addUser({ active: false });
    await company.updateDocument(`companies/${company.id}`, { seatLimit: 4 });

    await expect(setActive(user, true)).rejects.toMatchObject({
      reason: "seatLimitReached",
    });
  });
});

describe("updateUser", () => {
  it("writes only the changed field", async () => {
    await updateUser(company.employee, { phone: "617.555.0142" });

    expect(await readUser(company.employee)).toMatchObject({
      name: "Maya Reyes",
      phone: "+1 617 555 0142",
    });
  });

  it("keeps the previous name, which queued writes still carry", async () => {
    await updateUser(company.employee, { name: "Maya Berg" });

    expect(await readUser(company.employee)).toMatchObject({
      name: "Maya Berg",
      previousNames: ["Maya Reyes"],
    });
  });

  it("clears a blank phone", async () => {
    const user = await company.addUser({ phone: "+1 617 555 0142" });

    await updateUser(user, { phone: " " });

    expect(await readUser(user)).toMatchObject({ phone: null });
  });

  it.each([{ role: "admin" }, { active: false }, { companyId: "other" }, {}])(
    "refuses the changes %j",
    async (changes) => {
      await expect(updateUser(company.employee, changes)).rejects.toMatchObject(
        {
          reason: "invalidInput",
        },
      );
    },
  );
});
