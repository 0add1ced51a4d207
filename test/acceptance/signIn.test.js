import createPhone from "../support/createPhone";
import { createEmail, readCode } from "../support/mailInbox.mjs";
import openApp from "../support/openApp";
import createFormControls from "../support/pages/createFormControls";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import createSignInPage from "../support/pages/createSignInPage";
import renderApp from "../support/renderApp";
import { adminAuth, seedCompany } from "../support/seedCompany";

const NEW_PASSWORD = "correct horse battery";

let employee;
beforeEach(async () => {
  ({ employee } = await seedCompany());
});

function openSignIn() {
  const phone = createPhone();
  renderApp(phone);
  return { phone, ...createSignInPage(phone), ...createFormControls(phone) };
}

async function expectPasswordToWork(password) {
  const scope = await createPhone().signIn({ ...employee, password });
  expect(scope.getUser().id).toBe(employee.id);
}

describe("password", () => {
  it("shows a refusal inline and keeps the address", async () => {
    const { phone, signInWithPassword } = openSignIn();

    await signInWithPassword({ ...employee, password: "wrong" });

    await phone.screen.findByText("That e-mail and password don't match.");
    expect(phone.screen.getByTestId("sign-in-email")).toHaveDisplayValue(
      employee.email,
    );
  });

  it("tells an account without a company that it is not enabled", async () => {
    const account = { email: createEmail(), password: NEW_PASSWORD };
    await adminAuth.createUser(account);
    const { phone, signInWithPassword } = openSignIn();

    await signInWithPassword(account);

    expect(
      await phone.screen.findByText("Account not enabled by your company"),
    ).toBeOnTheScreen();
  });
});

describe("one-time code", () => {
  it("signs in with a code that is pasted with a space", async () => {
    const { phone, requestCode, enterCode } = openSignIn();
    await requestCode(employee.email);
    const code = await readCode(employee.email);

    await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await phone.screen.findByTestId("open-menu")).toBeOnTheScreen();
  });

  it("offers a new code after the countdown", async () => {
    const { phone, requestCode } = openSignIn();
    await requestCode(employee.email);
    await phone.screen.findByText(/^Send a new code in 0:/);

    phone.adapters.clock.shiftBy(30_000);

    expect(await phone.screen.findByTestId("resend-code")).toBeOnTheScreen();
  });

  it("accepts the first code after going back and asking again at once", async () => {
    const { phone, requestCode, signInWithCode, pressButton } = openSignIn();
    await requestCode(employee.email);
    await pressButton("back-to-sign-in");

    await signInWithCode(employee.email);

    expect(phone.services.getUserScope().getUser().id).toBe(employee.id);
  });
});

describe("setting a password", () => {
  async function openPasswordDialog() {
    const phone = await openApp(employee);
    await createSideMenuPage(phone).openScreen("Settings");
    await createFormControls(phone).pressButton("open-password-dialog");
    return { phone, ...createSignInPage(phone) };
  }

  /** The Auth emulator never asks for a recent sign-in, so this gives the real service's answer once. */
  function refuseNextPasswordChange() {
    const sendRequest = globalThis.fetch;
    const fetchSpy = jest.spyOn(globalThis, "fetch");
    fetchSpy.mockImplementation(async (url, options) => {
      if (!String(url).includes("accounts:update")) {
        return sendRequest(url, options);
      }
      fetchSpy.mockRestore();
      const error = { message: "CREDENTIAL_TOO_OLD_LOGIN_AGAIN" };
      return { ok: false, status: 400, json: async () => ({ error }) };
    });
  }

  it("replaces a forgotten password after the code", async () => {
    const { phone, fillField, pressButton, enterMailedCode, savePassword } =
      openSignIn();
    await fillField("sign-in-email", employee.email);
    await pressButton("forgot-password");
    await enterMailedCode(employee.email);

    await savePassword(NEW_PASSWORD);

    await phone.screen.findByText("Password saved");
    await expectPasswordToWork(NEW_PASSWORD);
  });

  it("confirms with a code when the sign-in is not recent", async () => {
    const { phone, savePassword, enterMailedCode } = await openPasswordDialog();
    refuseNextPasswordChange();
    await savePassword(NEW_PASSWORD);

    await enterMailedCode(employee.email);

    await phone.screen.findByText("Password saved");
    await expectPasswordToWork(NEW_PASSWORD);
  });
});
