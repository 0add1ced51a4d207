import { fireEvent, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";

import { TRIGGER_WAIT } from "../chatHelpers";

const WAIT_OPTIONS = { timeout: TRIGGER_WAIT.timeoutMs };

/** FlashList recycles its cells, so only their positions give the order. */
function getListOffset(element) {
  return (
    StyleSheet.flatten(element.props.style)?.top ??
    getListOffset(element.parent)
  );
}

export default function createChatPage(phone) {
  const findByTestId = (testID) =>
    phone.screen.findByTestId(testID, {}, WAIT_OPTIONS);
  const pressTestId = async (testID) =>
    fireEvent.press(await findByTestId(testID));
  const typeText = async (text) =>
    fireEvent.changeText(await findByTestId("message-input"), text);

  const openInbox = () => pressTestId("chat-shortcut");

  return {
    openInbox,
    pressTestId,
    typeText,

    async openThread(threadId) {
      await openInbox();
      await pressTestId(`thread-row-${threadId}`);
      await findByTestId("message-input");
    },

    async sendText(text, { isUrgent = false } = {}) {
      await typeText(text);
      if (isUrgent) await pressTestId("urgent-switch");
      await pressTestId("send-message");
      await findByTestId("record-voice");
    },

    findText: (text) => phone.screen.findByText(text, {}, WAIT_OPTIONS),
    findLabel: (label) => phone.screen.findByLabelText(label, {}, WAIT_OPTIONS),
    findBubble: ({ id }) => findByTestId(`message-${id}`),

    /** The texts of the rendered messages, oldest first. */
    listMessageTexts: () =>
      within(phone.screen.getByTestId("message-list"))
        .getAllByTestId("bubble-text")
        .sort((left, right) => getListOffset(left) - getListOffset(right))
        .map(({ props }) => props.children.at(-1)),
  };
}
