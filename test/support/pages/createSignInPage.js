import { readCode } from "../mailInbox.mjs";
import createFormControls from "./createFormControls";

export default function createSignInPage(phone) {
  const { fillField, pressButton } = createFormControls(phone);

  async function requestCode(email) {
    await fillField("sign-in-email", email);
    await pressButton("request-code");
    await phone.screen.findByTestId("code-input");
  }

  async function enterMailedCode(email) {
    await phone.screen.findByTestId("code-input");
    await fillField("code-input", await readCode(email));
  }

  return {
    requestCode,
    enterMailedCode,
    enterCode: (text) => fillField("code-input", text),

    async signInWithPassword({ email, password }) {
      await fillField("sign-in-email", email);
      await fillField("sign-in-password", password);
      await pressButton("sign-in-submit");
    },

    async signInWithCode(email) {
      await requestCode(email);
      await enterMailedCode(email);
      await phone.screen.findByTestId("open-menu");
    },

    async savePassword(password) {
      await fillField("new-password", password);
      await pressButton("save-password");
    },
  };
}
