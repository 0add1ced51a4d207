import createPhone from "./createPhone";
import renderApp from "./renderApp";

/** Resolves to a new phone that shows the first screen of `user` ({ email, password }). */
export default async function openApp(user, deviceOptions) {
  const phone = createPhone(deviceOptions);
  await phone.signIn(user);
  await renderApp(phone).findAllByTestId("open-menu");
  return phone;
}
