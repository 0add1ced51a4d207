import { getWrongCode, readCode } from "../../../test/support/mailInbox.mjs";

export default async function captureSignIn({ openPhone, logins }) {
  const [{ email }] = logins;
  const phone = await openPhone();
  const { page, captureState } = phone;

  await page.getByTestId("sign-in-email").waitFor();
  await captureState("blank");

  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-password").fill("wrong-password");
  await page.getByTestId("sign-in-submit").click();
  await page.getByText("don't match").waitFor();
  await captureState("wrong-password");

  await page.getByTestId("forgot-password").click();
  await page.getByTestId("code-input").waitFor();
  const code = await readCode(email);
  await page.getByTestId("code-input").fill(code.slice(0, 4));
  await captureState("code");

  await page.getByTestId("code-input").fill(getWrongCode(code));
  await page.getByText("4 tries left").waitFor();
  await captureState("wrong-code");

  await page.getByTestId("code-input").fill(code);
  await page.getByTestId("new-password").fill("a new password");
  await captureState("new-password");

  await page.getByTestId("save-password").click();
  await page.getByText("Password saved").waitFor();
  await page.getByTestId("open-menu").waitFor();
  await phone.navigate("Settings");
  await page.getByTestId("open-password-dialog").click();
  await page.getByTestId("new-password").fill("short");
  await page.getByTestId("save-password").click();
  await captureState("change-password");
}
