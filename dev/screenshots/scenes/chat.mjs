import captureLoadStates from "../captureLoadStates.mjs";
import openNewCompany from "../openNewCompany.mjs";

const LONG_TEXT =
  "The roof hatch sticks. Lift the handle, push with your shoulder, and wedge it open: it locks from the inside. 🙂\nשלום, المفتاح عند الحارس";

async function attachFrom({ findById, pressControl }, source) {
  await pressControl(`attach-${source}`);
  await findById("draft-files").waitFor();
}

async function captureOfflineThread(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findByText("Urgent").waitFor();
  await captureState("employee-inbox");

  await findByText(/Gas smell/).click();
  await findByText("(617) 555-0142").waitFor();
  await phone.setOnline(false);
  await findById("message-input").fill("Turning around now.");
  await pressControl("send-message");
  await findById("record-voice").waitFor();
  await captureState("thread-offline");

  await findByText("Turning around now.").click();
  await findByText("Delete message").click();
  await captureState("delete-message");
  await pressControl("confirm-dialog-cancel");
  await phone.setOnline(true);
}

async function captureAttachments(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await pressControl("record-voice");
  await findByText(/^0:0[2-9]$|^0:[1-5]\d$/).waitFor();
  await phone.pressButton("Stop and attach");
  await pressControl("send-message");

  await pressControl("attach-file");
  await captureState("attach");
  await attachFrom(phone, "takePhoto");
  await phone.callAdapter("media", "queueFile", {
    name: "Rooftop unit wiring diagram.pdf",
    mimeType: "application/pdf",
    sizeBytes: 240_000,
  });
  await pressControl("attach-file");
  await attachFrom(phone, "pickFile");
  await findById("message-input").fill(LONG_TEXT);
  await pressControl("urgent-switch");
  await captureState("draft");

  await pressControl("send-message");
  await findByText(/^Uploaded/).waitFor();
  await captureState("attachments");
}

/** Runs in the page. Queues a copy of the last message with a null `urgent`, which the rules refuse. */
function queueRefusedMessage() {
  const { queue } = globalThis.crewline.services.getUserScope();
  const { payload } = queue
    .getItems()
    .findLast(({ type }) => type === "sendMessage");
  const message = {
    ...payload.message,
    text: "The valve is shut. Waiting for the gas company.",
    sentAt: payload.message.sentAt + 1,
    urgent: null,
  };
  return queue.enqueueWrite(
    "sendMessage",
    { messageId: "refused", message },
    "refused",
  );
}

async function captureFailedMessage(phone) {
  await phone.setOnline(false);
  await phone.findById("message-input").fill("I'm at the meter.");
  await phone.pressControl("send-message");
  await phone.findByText("Retry").waitFor();
  await phone.page.evaluate(queueRefusedMessage);
  await phone.setOnline(true);
  await phone.findByText("Not sent").waitFor();
  await phone.captureState("message-failed");
}

async function captureEmptyInbox(phone) {
  await phone.resetToRoute("Inbox", { isTopLevel: true });
  await phone.findByText("No conversations yet").waitFor();
  await phone.captureState("dispatcher-inbox-empty");
}

async function captureDispatcher(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findByText(/at the meter/).waitFor();
  await captureState("dispatcher-inbox");

  await findByText(/tag by the chiller/).click();
  await findById("thread-task").waitFor();
  await captureState("task-thread");
  await pressControl("bubble-text");
  await findByText("Flag as urgent").waitFor();
  await captureState("message-options");
  await findByText("Flag as urgent").click();
  await pressControl("go-back");

  await findById("inbox-search").fill("nobody");
  await captureState("no-match");
  await pressControl("new-message");
  await captureState("new-message");
  await pressControl(/^recipient-lena/);
  await findByText("No messages yet").waitFor();
  await captureState("empty-thread");
}

export default async function captureChat({ openPhone }) {
  const phone = await openPhone("employee", { areQueriesStalled: true });
  await captureLoadStates(phone, {
    thread: ["Thread", { employeeId: phone.login.id }],
    // Last, because an open thread would mark the messages read when they load.
    "employee-inbox": ["Inbox", { isTopLevel: true }],
  });
  await captureOfflineThread(phone);
  await captureAttachments(phone);
  await captureFailedMessage(phone);
  await phone.close();

  const dispatcher = await openPhone("dispatcher", { areQueriesStalled: true });
  await captureLoadStates(dispatcher, {
    "dispatcher-inbox": ["Inbox", { isTopLevel: true }],
  });
  await captureDispatcher(dispatcher);
  await dispatcher.close();

  await captureEmptyInbox(await openNewCompany(openPhone));
}
