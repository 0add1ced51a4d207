const LONG_TEXT =
  "The roof hatch sticks. Lift the handle, push with your shoulder, and wedge it open: it locks from the inside. 🙂\nשלום, المفتاح عند الحارس";

function createChatControls({ page }) {
  const getVisible = (testId) =>
    page.getByTestId(testId).filter({ visible: true });
  const findText = (text) =>
    page.getByText(text).filter({ visible: true }).last();

  return {
    getVisible,
    findText,
    async sendText(text) {
      await getVisible("message-input").fill(text);
      await getVisible("send-message").click();
      await getVisible("record-voice").waitFor();
    },
    async attachFrom(source) {
      await getVisible("attach-file").click();
      await getVisible(`attach-${source}`).click();
      await getVisible("draft-files").waitFor();
    },
  };
}

async function captureEmployee(phone) {
  const { page, captureState } = phone;
  const { getVisible, findText, sendText, attachFrom } =
    createChatControls(phone);

  await getVisible("chat-shortcut").click();
  await findText("Urgent").waitFor();
  await captureState("employee-inbox");

  await findText(/Gas smell/).click();
  await findText("(617) 555-0142").waitFor();
  await phone.setOnline(false);
  await sendText("Turning around now.");
  await captureState("thread-offline");
  await phone.setOnline(true);

  await getVisible("record-voice").click();
  await findText("0:02").waitFor();
  await page.getByRole("button", { name: "Stop and attach" }).click();
  await getVisible("send-message").click();
  await attachFrom("takePhoto");
  await phone.callAdapter("media", "queueFile", {
    name: "Rooftop unit wiring diagram.pdf",
    mimeType: "application/pdf",
    sizeBytes: 240_000,
  });
  await attachFrom("pickFile");
  await getVisible("message-input").fill(LONG_TEXT);
  await getVisible("urgent-switch").click();
  await captureState("draft");

  await getVisible("send-message").click();
  await findText(/^Uploaded/).waitFor();
  await captureState("attachments");

  await phone.navigate("Settings");
  await getVisible("notification-settings").evaluate((card) =>
    card.scrollIntoView(),
  );
  await captureState("settings");
}

async function captureDispatcher(phone) {
  const { captureState } = phone;
  const { getVisible, findText } = createChatControls(phone);

  await getVisible("chat-shortcut").click();
  await findText(/roof hatch sticks/).waitFor();
  await captureState("dispatcher-inbox");

  await findText(/tag by the chiller/).click();
  await getVisible("thread-task").waitFor();
  await captureState("task-thread");
  await getVisible("bubble-text").click();
  await findText("Flag as urgent").waitFor();
  await captureState("message-options");
  await findText("Flag as urgent").click();
  await getVisible("go-back").click();

  await getVisible("inbox-search").fill("nobody");
  await captureState("no-match");
  await getVisible("inbox-search").fill("lena");
  await findText("Start a conversation").click();
  await findText("No messages yet").waitFor();
  await captureState("empty-thread");
}

export default async function captureChat({ openPhone }) {
  await captureEmployee(await openPhone("employee"));
  await captureDispatcher(await openPhone("dispatcher"));
}
