import captureLoadStates from "../captureLoadStates.mjs";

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

async function captureDispatcher(phone) {
  const { captureState, findById, findByText, pressControl } = phone;
  await findByText(/roof hatch sticks/).waitFor();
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
  await phone.close();

  const dispatcher = await openPhone("dispatcher", { areQueriesStalled: true });
  await captureLoadStates(dispatcher, {
    "dispatcher-inbox": ["Inbox", { isTopLevel: true }],
  });
  await captureDispatcher(dispatcher);
}
