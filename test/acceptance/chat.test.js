import { fireEvent, waitFor, within } from "@testing-library/react-native";

import { HOUR_MS } from "~/lib/time";
import { LIGHT_THEME } from "~/theme/themes";

import {
  addMessage,
  waitForPush,
  waitForPushState,
} from "../support/chatHelpers";
import openApp from "../support/openApp";
import createChatPage from "../support/pages/createChatPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

const listMessages = () =>
  company.listDocuments(`threads/${company.employee.id}/messages`);

const addDispatcherMessage = (fields) =>
  addMessage(company, {
    sender: company.dispatcher,
    employeeId: company.employee.id,
    ...fields,
  });

async function openThreadAs(user, deviceOptions) {
  const phone = await openApp(user, deviceOptions);
  const chat = createChatPage(phone);
  await chat.openThread(company.employee.id);
  return { phone, chat };
}

test("check 8: an urgent message reaches a backgrounded dispatcher as a push and shows red", async () => {
  const dispatcherPhone = await openApp(company.dispatcher);
  await waitForPushState(dispatcherPhone, "deliverable");
  const { appState, notifications } = dispatcherPhone.adapters;
  appState.setActive(false);
  const { chat } = await openThreadAs(company.employee);

  await chat.sendText("Gas leak.", { isUrgent: true });
  const pushes = await waitForPush(dispatcherPhone, "Gas leak.");
  appState.setActive(true);
  notifications.tapNotification(pushes[0]);

  expect(pushes).toMatchObject([{ priority: "high" }]);
  const [message] = await listMessages();
  const bubble = await createChatPage(dispatcherPhone).findBubble(message);
  expect(bubble).toHaveStyle({ borderColor: LIGHT_THEME.colors.error });
  expect(bubble).toHaveTextContent(/Urgent · Maya Reyes/);
});

test("check 9: tapping a phone number in a message opens the dialler with it", async () => {
  await addDispatcherMessage({ text: "Call (617) 555-0142 when you arrive." });
  const { phone, chat } = await openThreadAs(company.employee);

  fireEvent.press(await chat.findText("(617) 555-0142"));

  expect(phone.adapters.links.getDialledNumbers()).toEqual(["+16175550142"]);
});

test("shows a clock offline and after a restart, then sends exactly one message", async () => {
  const { phone, chat } = await openThreadAs(company.employee);
  phone.setOnline(false);
  await chat.sendText("Turning around now.");
  await chat.findLabel("Waiting to send");

  await phone.restart();
  renderApp(phone);
  await chat.openThread(company.employee.id);
  await chat.findLabel("Waiting to send");
  await chat.findText("Retry");
  phone.setOnline(true);

  await chat.findLabel("Sent");
  expect(await listMessages()).toMatchObject([{ text: "Turning around now." }]);
});

test("keeps arrival order when a sender's clock is an hour behind", async () => {
  await addDispatcherMessage({ text: "first" });
  const { chat } = await openThreadAs(company.employee, {
    now: Date.now() - HOUR_MS,
  });

  await chat.sendText("second");
  await chat.findLabel("Sent");
  await addDispatcherMessage({ text: "third", sentAt: 0 });

  await waitFor(() =>
    expect(chat.listMessageTexts()).toEqual(["first", "second", "third"]),
  );
});

test("shows 4,000 characters of emoji, right-to-left text and markup as typed", async () => {
  const text =
    "👩🏽‍🔧 המפתח אצל השומר، شكرا <b>&amp;</b> {{name}} $t(chat.title) **x** ".padEnd(
      4000,
      "ж",
    );
  const { chat } = await openThreadAs(company.employee);

  await chat.sendText(text);
  await chat.findLabel("Sent");

  expect(chat.listMessageTexts()).toEqual([text]);
});

test("keeps text over 4,000 characters in the composer and says how much to cut", async () => {
  const { phone, chat } = await openThreadAs(company.employee);

  await chat.typeText("x".repeat(4002));

  await chat.findText(/^2 characters too long/);
  expect(phone.screen.getByTestId("send-message")).toBeDisabled();
});

test("copies a message's text", async () => {
  await addDispatcherMessage({ text: "gate code 4821#" });
  const { phone, chat } = await openThreadAs(company.employee);

  fireEvent(await chat.findText("gate code 4821#"), "longPress");
  fireEvent.press(await chat.findText("Copy text"));

  expect(phone.adapters.clipboard.getCopiedText()).toBe("gate code 4821#");
});

test("turns a message red for the employee when a dispatcher flags it", async () => {
  const message = await addDispatcherMessage({ text: "Go to Main St." });
  const employeeSide = await openThreadAs(company.employee);
  const { chat } = await openThreadAs(company.dispatcher);

  fireEvent.press(await chat.findBubble(message));
  fireEvent.press(await chat.findText("Flag as urgent"));

  const bubble = within(await employeeSide.chat.findBubble(message));
  expect(await bubble.findByText("Urgent · Dana Okafor")).toBeOnTheScreen();
});
