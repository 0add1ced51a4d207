import { randomUUID } from "node:crypto";

import { buildTask } from "../../support/builders/taskBuilders";
import createChatFixture from "./createChatFixture";

let chat;
beforeEach(async () => {
  chat = await createChatFixture();
});

const readOwnThread = () => chat.readThread(chat.employee.id);

async function storeReceipt(reader, { after: message }) {
  const threadId = message.get("threadId");
  await chat.firestore
    .doc(`threads/${threadId}/readReceipts/${reader.id}`)
    .set({ readUpTo: message.get("receivedAt").toMillis() });
  await chat.runTrigger("handleReceiptWrite", null, { threadId });
}

function flagMessage(user, { after: message }) {
  return chat.captureChange(message.ref.path, () =>
    chat.callFunction(user, "flagMessageUrgent", {
      threadId: message.get("threadId"),
      messageId: message.id,
      operationId: randomUUID(),
    }),
  );
}

async function readTitleOfTask(fields) {
  const { id: taskId } = await chat.firestore
    .collection("tasks")
    .add(
      buildTask({ companyId: chat.companyId, title: "Fix pump", ...fields }),
    );
  await chat.sendMessage({ sender: chat.employee, taskId });
  return (await chat.readThread(`${chat.employee.id}_${taskId}`)).taskTitle;
}

test("counts a message as unread for the other side only", async () => {
  await chat.sendMessage({ sender: chat.employee, urgent: true });
  await chat.sendMessage({ sender: chat.employee });
  await chat.sendMessage({ sender: chat.admin, employeeId: chat.employee.id });

  expect(await readOwnThread()).toMatchObject({
    dispatchUnreadCount: 2,
    dispatchUnreadUrgentCount: 1,
    employeeUnreadCount: 1,
    employeeUnreadUrgentCount: 0,
  });
});

test("gives one push and unread count 1 when the trigger runs twice", async () => {
  const change = await chat.storeMessage({ sender: chat.employee });

  await Promise.all([
    chat.runTrigger("handleMessageWrite", change),
    chat.runTrigger("handleMessageWrite", change),
  ]);

  expect(chat.listPushesTo(chat.dispatcher)).toHaveLength(1);
  expect((await readOwnThread()).dispatchUnreadCount).toBe(1);
});

test("counts each message of a batch whose triggers all run at once", async () => {
  await Promise.all(
    Array.from({ length: 8 }, () =>
      chat.sendMessage({ sender: chat.employee }),
    ),
  );

  expect((await readOwnThread()).dispatchUnreadCount).toBe(8);
});

test("keeps the newest message when an older one's trigger runs last", async () => {
  const older = await chat.storeMessage({ sender: chat.employee, text: "1" });
  await chat.sendMessage({ sender: chat.employee, text: "2" });

  await chat.runTrigger("handleMessageWrite", older);

  expect((await readOwnThread()).lastMessage.text).toBe("2");
});

test("takes the sender's order for messages of one transaction", async () => {
  const fields = { sender: chat.employee, receivedAt: new Date() };
  await chat.sendMessage({ ...fields, text: "second", sentAt: 2 });
  await chat.sendMessage({ ...fields, text: "first", sentAt: 1 });

  expect((await readOwnThread()).lastMessage.text).toBe("second");
});

test("marks messages read for all dispatchers, up to one dispatcher's receipt", async () => {
  const first = await chat.sendMessage({ sender: chat.employee, urgent: true });
  await chat.sendMessage({ sender: chat.employee });

  await storeReceipt(chat.admin, first);

  expect(await readOwnThread()).toMatchObject({
    dispatchUnreadCount: 1,
    dispatchUnreadUrgentCount: 0,
  });
});

test("does not count a message whose trigger runs after its receipt", async () => {
  const change = await chat.storeMessage({ sender: chat.employee });
  await storeReceipt(chat.dispatcher, change);

  await chat.runTrigger("handleMessageWrite", change);

  expect((await readOwnThread()).dispatchUnreadCount).toBe(0);
});

describe("the task's title", () => {
  test("is copied for a previous assignee", async () => {
    const previousAssigneeIds = [chat.employee.id];
    expect(await readTitleOfTask({ previousAssigneeIds })).toBe("Fix pump");
  });

  test("is withheld for a colleague's task", async () => {
    expect(await readTitleOfTask({ assigneeId: chat.colleague.id })).toBeNull();
  });

  test("is withheld for another company's task", async () => {
    expect(
      await readTitleOfTask({ assigneeId: chat.employee.id, companyId: "x" }),
    ).toBeNull();
  });
});

describe("flagMessageUrgent", () => {
  test("alerts the recipient again with high priority", async () => {
    const { dispatcher, employee } = chat;
    const message = await chat.sendMessage({
      sender: dispatcher,
      employeeId: employee.id,
    });

    const change = await flagMessage(dispatcher, message);
    await chat.runTrigger("handleMessageWrite", change);

    expect(chat.listPushesTo(employee)).toMatchObject([
      { priority: "normal" },
      { priority: "high" },
    ]);
    expect(await readOwnThread()).toMatchObject({
      employeeUnreadUrgentCount: 1,
      flaggedMessageIds: [message.after.id],
    });
  });

  test("does not alert the dispatcher who set the flag", async () => {
    const message = await chat.sendMessage({ sender: chat.employee });

    const change = await flagMessage(chat.dispatcher, message);
    await chat.runTrigger("handleMessageWrite", change);

    expect(chat.listPushesTo(chat.dispatcher)).toHaveLength(1);
    expect(chat.listPushesTo(chat.admin)).toHaveLength(2);
  });

  test("refuses an employee", async () => {
    const message = await chat.sendMessage({ sender: chat.employee });

    await expect(flagMessage(chat.employee, message)).rejects.toMatchObject({
      details: { reason: "notAllowed" },
    });
  });

  test("refuses another company's dispatcher", async () => {
    const message = await chat.sendMessage({ sender: chat.employee });
    const { dispatcher } = await createChatFixture();

    await expect(flagMessage(dispatcher, message)).rejects.toMatchObject({
      details: { reason: "notFound" },
    });
  });
});
