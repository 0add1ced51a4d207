import { fireEvent, waitFor } from "@testing-library/react-native";

import { addMessage } from "../support/chatHelpers";
import openApp from "../support/openApp";
import openTaskDetail from "../support/openTaskDetail";
import createChatPage from "../support/pages/createChatPage";
import renderApp from "../support/renderApp";
import { seedCompany } from "../support/seedCompany";
import waitUntil from "../support/waitUntil";

let company;
beforeEach(async () => {
  company = await seedCompany();
});

async function openInboxAs(user) {
  const phone = await openApp(user);
  const chat = createChatPage(phone);
  await chat.openInbox();
  const listRowLabels = () =>
    phone.screen
      .queryAllByTestId(/^thread-row-[^:]*$/)
      .map(({ props }) => props.accessibilityLabel);
  return { phone, chat, listRowLabels };
}

test("finds a thread by its task's title", async () => {
  const task = await company.addTask({ title: "Service chiller" });
  await addMessage(company, { sender: company.employee, taskId: task.id });
  await addMessage(company, { sender: company.colleague });
  const { phone, chat, listRowLabels } = await openInboxAs(company.dispatcher);
  await chat.findText("Tom Berg");
  await chat.findText("Service chiller");

  fireEvent.changeText(phone.screen.getByTestId("inbox-search"), "CHILL");

  expect(listRowLabels()).toEqual([expect.stringMatching(/Service chiller/)]);
});

test("lets a dispatcher start a thread with any employee", async () => {
  const { chat } = await openInboxAs(company.dispatcher);
  await chat.findText("No conversations yet");

  await chat.pressTestId("new-message");
  await chat.pressTestId(`recipient-${company.colleague.id}`);
  await chat.sendText("Welcome aboard.");
  await chat.findLabel("Sent");

  expect(
    await company.listDocuments(`threads/${company.colleague.id}/messages`),
  ).toMatchObject([{ text: "Welcome aboard." }]);
});

test("opens a task's own thread, with its card, from Task detail", async () => {
  const task = await company.addTask({ title: "Service chiller" });
  const { phone, detail } = await openTaskDetail(company.employee, task);
  const chat = createChatPage(phone);

  await detail.pressButton("Chat");
  await chat.sendText("Which unit?");
  await chat.findLabel("Sent");

  await chat.findLabel("Open task: Service chiller");
  expect(
    await company.listDocuments(
      `threads/${company.employee.id}_${task.id}/messages`,
    ),
  ).toHaveLength(1);
});

test("shows a thread that was never opened after an offline restart, and clears its badge", async () => {
  const { id, threadId } = await addMessage(company, {
    sender: company.dispatcher,
    employeeId: company.employee.id,
    taskId: "task",
    text: "Use the side door.",
  });
  const phone = await openApp(company.employee);
  const chat = createChatPage(phone);
  await chat.findLabel(/^Chat, 1/);
  const { storage } = phone.services.getUserScope();
  await waitUntil(() =>
    storage.readValue("documents", `threads/${threadId}/messages/${id}`),
  );
  phone.setOnline(false);

  await phone.restart();
  renderApp(phone);
  await chat.openThread(threadId);

  expect(chat.listMessageTexts()).toEqual(["Use the side door."]);
  await waitFor(() =>
    expect(
      phone.screen.queryByTestId("chat-menu-badge", {
        includeHiddenElements: true,
      }),
    ).toBeNull(),
  );
});
