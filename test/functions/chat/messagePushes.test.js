import createChatFixture from "./createChatFixture";

let chat;
beforeEach(async () => {
  chat = await createChatFixture();
});

const sendToEmployee = (fields) =>
  chat.sendMessage({
    sender: chat.dispatcher,
    employeeId: chat.employee.id,
    ...fields,
  });

const listRecipientTokens = () =>
  chat.pushGateway
    .getSentPushes()
    .map(({ to }) => to)
    .sort();

test("pushes an employee's message to every dispatcher and nobody else", async () => {
  await chat.sendMessage({ sender: chat.employee });

  expect(listRecipientTokens()).toEqual(
    [chat.admin.token, chat.dispatcher.token].sort(),
  );
});

test("pushes an urgent message with high priority and the thread's address", async () => {
  const { id, token } = chat.employee;

  await sendToEmployee({ text: "Gas smell.", urgent: true });

  expect(chat.pushGateway.getSentPushes()).toEqual([
    {
      to: token,
      title: "Urgent · Dana Okafor",
      body: "Gas smell.",
      priority: "high",
      data: { type: "message", employeeId: id, taskId: null, userId: id },
    },
  ]);
});

test("names the attachment of a message without text", async () => {
  await sendToEmployee({ text: "", attachments: [{ kind: "audio" }] });

  expect(chat.listPushesTo(chat.employee)[0].body).toBe("Voice message");
});

test("does not push to a deactivated user", async () => {
  await chat.firestore
    .doc(`users/${chat.employee.id}`)
    .update({ active: false });

  await sendToEmployee();

  expect(listRecipientTokens()).toEqual([]);
});

test("retries a failed push once", async () => {
  chat.pushGateway.failNextSends(1);

  await sendToEmployee();

  expect(listRecipientTokens()).toEqual([chat.employee.token]);
});

test("gives up after the retry, and the message stays sent", async () => {
  chat.pushGateway.failNextSends(5);

  await sendToEmployee();

  expect(chat.pushGateway.getAttemptCount()).toBe(2);
  expect((await chat.readThread(chat.employee.id)).employeeUnreadCount).toBe(1);
});

test("sends one push when the trigger repeats during a slow send", async () => {
  chat.pushGateway.setDelayMs(300);
  const change = await chat.storeMessage({
    sender: chat.dispatcher,
    employeeId: chat.employee.id,
  });

  await Promise.all(
    [change, change].map((data) => chat.runTrigger("handleMessageWrite", data)),
  );

  expect(chat.pushGateway.getAttemptCount()).toBe(1);
});

describe("tokens", () => {
  test("are passed to the gateway's register", () => {
    expect(chat.pushGateway.getRegisteredTokens()).toContain(chat.admin.token);
  });

  test("each get the push when a user has two phones", async () => {
    const token = `${chat.employee.token}/tablet`;
    await chat.callFunction(chat.employee, "registerPushToken", { token });

    await sendToEmployee();

    expect(listRecipientTokens()).toEqual([chat.employee.token, token]);
  });

  test("pass to the next user who registers them", async () => {
    const { token } = chat.employee;
    await chat.callFunction(chat.colleague, "registerPushToken", { token });

    await sendToEmployee();

    expect(listRecipientTokens()).toEqual([]);
  });

  test("are not unregistered by another user", async () => {
    const { token } = chat.employee;
    await chat.callFunction(chat.colleague, "unregisterPushToken", { token });

    await sendToEmployee();

    expect(listRecipientTokens()).toEqual([token]);
  });

  test("are deleted once the gateway reports them expired", async () => {
    chat.pushGateway.expireToken(chat.employee.token);

    await sendToEmployee();
    await sendToEmployee();

    expect(chat.pushGateway.getAttemptCount()).toBe(1);
  });
});
