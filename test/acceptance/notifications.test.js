import { getRecentNotificationsQuery } from "~/network/queries/chat";

import {
  addMessage,
  TRIGGER_WAIT,
  waitForPush,
  waitForPushState,
} from "../support/chatHelpers";
import createPhone from "../support/createPhone";
import openApp from "../support/openApp";
import createChatPage from "../support/pages/createChatPage";
import createSideMenuPage from "../support/pages/createSideMenuPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";
import { getActions } from "../support/syncHelpers";
import waitUntil from "../support/waitUntil";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

const sendTo = (employee, text) =>
  addMessage(company, {
    sender: company.dispatcher,
    employeeId: employee.id,
    text,
  });

const listShown = (phone) =>
  phone.adapters.notifications.getShownNotifications();

async function openWithPush() {
  const phone = await openApp(company.employee);
  await waitForPushState(phone, "deliverable");
  return phone;
}

async function openWithoutToken() {
  const phone = createPhone();
  phone.adapters.notifications.setTokenAvailable(false);
  const { liveQueries } = await phone.signIn(company.employee);
  await renderApp(phone).findByTestId("open-menu");
  await waitForPushState(phone, "failed");
  const query = getRecentNotificationsQuery(company.employee);
  await waitUntil(() => liveQueries.getStatus(query) === "confirmed");
  return phone;
}

test("opens the thread of a notification that cold-starts the app", async () => {
  const phone = await openWithPush();
  await phone.kill();
  await sendTo(company.employee, "Call me.");
  const [push] = await waitForPush(phone, "Call me.");

  await phone.restart();
  phone.adapters.notifications.tapNotification(push);
  renderApp(phone);

  expect(await phone.screen.findByTestId("bubble-text")).toHaveTextContent(
    "Call me.",
  );
});

test("opens Tracks from the notification of a recording that ended", async () => {
  const phone = await openWithPush();

  phone.adapters.notifications.tapNotification({ data: { type: "recording" } });

  expect(
    await phone.screen.findByRole("heading", { name: "Tracks" }),
  ).toBeOnTheScreen();
});

test("shows no banner for the thread on screen", async () => {
  const phone = await openWithPush();
  await createChatPage(phone).openThread(company.employee.id);
  await sendTo(company.employee, "Call me.");

  phone.adapters.notifications.receivePush(
    (await waitForPush(phone, "Call me."))[0],
  );

  expect(listShown(phone)).toEqual([]);
});

test("shows a pushed message once, also after a start without a connection", async () => {
  const phone = await openWithPush();
  phone.setOnline(false);
  await phone.restart();
  await renderApp(phone).findByTestId("open-menu");
  phone.setOnline(true);
  await sendTo(company.employee, "Call me.");

  phone.adapters.notifications.receivePush(
    (await waitForPush(phone, "Call me."))[0],
  );
  await createChatPage(phone).findLabel(/^Chat, 1/);

  expect(listShown(phone)).toMatchObject([{ body: "Call me." }]);
});

test("raises a local notification when the phone has no push token", async () => {
  const phone = await openWithoutToken();

  await sendTo(company.employee, "Call me.");

  await waitUntil(() => listShown(phone).length > 0, TRIGGER_WAIT);
  expect(listShown(phone)).toMatchObject([
    { title: "Dana Okafor", body: "Call me." },
  ]);
});

test.each([
  ["token registration fails", openWithoutToken],
  [
    "the permission is denied",
    async () => {
      const phone = await openWithPush();
      phone.adapters.permissions.setStatus("notifications", "denied");
      await getActions(phone, "permissions").refreshAccess();
      return phone;
    },
  ],
])(
  "when %s, chat works and Settings says notifications are off",
  async (_title, openPhone) => {
    const phone = await openPhone();
    const chat = createChatPage(phone);

    await createSideMenuPage(phone).openScreen("Settings");
    await chat.findText("Notifications are off");
    await chat.openThread(company.employee.id);
    await chat.sendText("Still here.");

    expect(await chat.findLabel("Sent")).toBeOnTheScreen();
  },
);
