import { getWrongCode, readCode } from "../../../test/support/mailInbox.mjs";
import { failNextCall, holdCallable } from "../interceptCallable.mjs";

async function captureForm(phone, email) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findById("sign-in-email").waitFor();
  await captureState("blank");

  await pressControl("sign-in-submit");
  await findByText("Enter your password").waitFor();
  await captureState("missing-fields");

  await findById("sign-in-email").fill(email);
  await findById("sign-in-password").fill("wrong-password");
  await pressControl("sign-in-submit");
  await findByText("don't match").waitFor();
  await captureState("wrong-password");

  await phone.page.context().setOffline(true);
  await pressControl("request-code");
  await findByText("No connection").waitFor();
  await captureState("offline");
  await phone.page.context().setOffline(false);

  await failNextCall(phone, "requestSignInCode");
  await pressControl("request-code");
  await findByText("had a problem").waitFor();
  await captureState("server-error");
}

async function capturePasswordReset(phone, email) {
  const { captureState, findById, findByText, pressControl } = phone;
  await pressControl("forgot-password");
  await findById("code-input").waitFor();
  const code = await readCode(email);
  await findById("code-input").fill(code.slice(0, 4));
  await captureState("code");

  await findById("code-input").fill(getWrongCode(code));
  await findByText("4 tries left").waitFor();
  await captureState("wrong-code");

  const releaseCalls = await holdCallable(phone, "verifySignInCode");
  await findById("code-input").fill(code);
  await captureState("code-pending");
  releaseCalls();

  await findById("new-password").fill("a new password");
  await captureState("new-password");
  await pressControl("save-password");
  await findByText("Password saved").waitFor();
}

async function capturePasswordChange(phone) {
  const { captureState, findById, pressControl } = phone;
  await findById("open-menu").waitFor();
  await phone.navigate("Settings");
  await pressControl("open-password-dialog");
  await findById("new-password").fill("short");
  await pressControl("save-password");
  await captureState("change-password");
}

/** Signs in while Firestore is unreachable, so the user's profile never arrives. */
async function captureProfileLoading(phone, { email, password }) {
  const { captureState, findById, pressControl } = phone;
  await phone.page.route(/google\.firestore/, () => {});
  await findById("sign-in-email").fill(email);
  await findById("sign-in-password").fill(password);
  await pressControl("sign-in-submit");
  await findById("loading-profile-screen").waitFor();
  await captureState("profile-loading");

  await phone.setOnline(false);
  await phone.findByText("Sign out").waitFor();
  await captureState("profile-offline");

  await phone.page.evaluate(() =>
    globalThis.crewline.services.session
      .getState()
      .syncStatus.setState({ phase: "error" }),
  );
  await phone.findByText("Your account couldn't be loaded").waitFor();
  await captureState("profile-load-error");
}

export default async function captureSignIn({ openPhone, logins }) {
  const [{ email }] = logins;
  const phone = await openPhone();
  await captureForm(phone, email);
  await capturePasswordReset(phone, email);
  await capturePasswordChange(phone);
  await phone.close();

  await captureProfileLoading(await openPhone(), logins[1]);
}
