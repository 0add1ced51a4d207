import { callFunction } from "../support/callFunction";
import {
  createEmail,
  getWrongCode,
  listMail,
  refuseMail,
  readCode,
} from "../support/mailInbox.mjs";
import { adminAuth, adminFirestore, seedCompany } from "../support/seedCompany";

const requestCode = (email) =>
  callFunction(null, "requestSignInCode", { email });
const verifyCode = (email, code) =>
  callFunction(null, "verifySignInCode", { email, code });

async function signInWithCode(email) {
  await requestCode(email);
  const { token } = await verifyCode(email, await readCode(email));
  return JSON.parse(Buffer.from(token.split(".")[1], "base64url")).uid;
}

let company;
beforeAll(async () => {
  company = await seedCompany();
});

function inviteUser(email) {
  return callFunction(company.admin, "inviteUser", {
    email,
    name: "Ines Duarte",
    role: "employee",
  });
}

describe("one-time code", () => {
  it("exchanges the mailed code for a custom token of that user", async () => {
    const user = await company.addUser();

    expect(await signInWithCode(user.email)).toBe(user.id);
  });

  it("ignores case and surrounding spaces in the address", async () => {
    const { email } = await company.addUser();

    await requestCode(`  ${email.toUpperCase()} `);

    await expect(
      verifyCode(`${email} `, await readCode(email)),
    ).resolves.toHaveProperty("token");
  });

  it("refuses a code that was used", async () => {
    const { email } = await company.addUser();
    await signInWithCode(email);

    await expect(
      verifyCode(email, await readCode(email)),
    ).rejects.toMatchObject({ reason: "codeExpired" });
  });

  it("refuses another address's code", async () => {
    const [first, second] = [await company.addUser(), await company.addUser()];
    await requestCode(first.email);

    await expect(
      verifyCode(second.email, await readCode(first.email)),
    ).rejects.toMatchObject({ reason: "codeExpired" });
  });

  it("reports the remaining attempts after a wrong code", async () => {
    const { email } = await company.addUser();
    await requestCode(email);

    await expect(
      verifyCode(email, getWrongCode(await readCode(email))),
    ).rejects.toMatchObject({
      details: { reason: "wrongCode", values: { count: 4 } },
    });
  });

  it("stores neither the code nor the address", async () => {
    const { email } = await company.addUser();
    await requestCode(email);
    const code = await readCode(email);

    const { docs } = await adminFirestore.collection("signInCodes").get();
    const storedValues = docs.flatMap((snapshot) => [
      snapshot.id,
      ...Object.values(snapshot.data()),
    ]);

    expect(storedValues).not.toContain(code);
    expect(storedValues).not.toContain(email);
  });

  it("signs in a deactivated user, so the app can show the reason", async () => {
    const user = await company.addUser({ active: false });

    expect(await signInWithCode(user.email)).toBe(user.id);
  });

  it.each([
    "",
    "maya",
    "a@b",
    "a@b.example, c@d.example",
    "a@b.example\nBcc: c",
  ])("refuses the address %j", async (email) => {
    await expect(requestCode(email)).rejects.toMatchObject({
      reason: "invalidInput",
    });
  });
});

describe("an unknown address", () => {
  it("gets the same response as a member's", async () => {
    const { email } = await company.addUser();

    expect(await requestCode(createEmail())).toEqual(await requestCode(email));
  });

  it("gets the same response as a member's whose mail is refused", async () => {
    const { email } = await company.addUser();
    await refuseMail(email);

    expect(await requestCode(createEmail())).toEqual(await requestCode(email));
  });

  it("gets no e-mail", async () => {
    const email = createEmail();

    await requestCode(email);

    expect(await listMail(email)).toEqual([]);
  });

  it("gets wrongCode, as a member's does", async () => {
    const email = createEmail();
    await requestCode(email);

    await expect(verifyCode(email, "123456")).rejects.toMatchObject({
      details: { reason: "wrongCode", values: { count: 4 } },
    });
  });
});

describe("the first sign-in", () => {
  it("marks the invitation accepted", async () => {
    const email = createEmail();
    const { userId } = await inviteUser(email);

    await signInWithCode(email);

    expect(await company.readDocument(`users/${userId}`)).toMatchObject({
      invitationState: "accepted",
    });
  });

  it("replaces an account that signed up with the address before the invitation", async () => {
    const email = createEmail();
    const { uid } = await adminAuth.createUser({
      email,
      password: "not-invited",
    });
    const { userId } = await inviteUser(email);

    await signInWithCode(email);

    const account = await adminAuth.getUserByEmail(email);
    expect(account).toMatchObject({ uid: userId, passwordHash: undefined });
    await expect(adminAuth.getUser(uid)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  it("gives no access to an account that signed up with an invited address", async () => {
    const account = { email: createEmail(), password: "not-invited" };
    await adminAuth.createUser(account);
    await inviteUser(account.email);

    await expect(
      callFunction(account, "searchAddresses", { query: "Main" }),
    ).rejects.toMatchObject({ reason: "accountNotEnabled" });
  });

  it("resets a member's account that was changed to the invited address", async () => {
    const email = createEmail();
    const member = await company.addUser();
    await adminAuth.updateUser(member.id, { email });
    const { userId } = await inviteUser(email);

    expect(await signInWithCode(email)).toBe(userId);
    expect((await adminAuth.getUser(member.id)).email).toBe(member.email);
  });
});
