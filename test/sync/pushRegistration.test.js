import {
  addMessage,
  TRIGGER_WAIT,
  waitForPush,
  waitForPushState,
} from "../support/chatHelpers";
import { seedCompany } from "../support/seedCompany";
import { createSyncedPhone } from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

let company;
let phone;
beforeEach(async () => {
  company = await seedCompany();
  phone = await createSyncedPhone(company.employee);
  await waitForPushState(phone, "deliverable");
});

const signOut = () => phone.services.session.getState().signOut();

const countDocuments = async (collection) =>
  (await company.listDocuments(collection)).length;

const sendTo = ({ id }, text) =>
  addMessage(company, { sender: company.dispatcher, employeeId: id, text });

test("pushes nothing of a user who signed out offline to the phone's next user", async () => {
  phone.setOnline(false);
  await signOut();
  phone.setOnline(true);
  await phone.signIn(company.colleague);
  await waitForPushState(phone, "deliverable");

  await sendTo(company.employee, "For Maya.");
  await waitUntil(() => countDocuments("notifications"), TRIGGER_WAIT);
  await sendTo(company.colleague, "For Tom.");

  expect(await waitForPush(phone, "For Tom.")).toHaveLength(1);
});

test("unregisters the token on sign-out", async () => {
  await signOut();

  // Sign-out does not wait for a slow answer.
  await expect(
    waitUntil(async () => (await countDocuments("pushTokens")) === 0),
  ).resolves.toBe(true);
});

test("dismisses the user's notifications on sign-out", async () => {
  const { appState, notifications } = phone.adapters;
  appState.setActive(false);
  notifications.receivePush({ title: "Dana", body: "Call me." });
  expect(notifications.getShownNotifications()).toHaveLength(1);

  await signOut();

  expect(notifications.getShownNotifications()).toEqual([]);
});
