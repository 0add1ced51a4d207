import { fireEvent } from "@testing-library/react-native";

/**
 * Actions that wait for their element on the phone's visible screen, but not for
 * its handler, whose promise stays pending while a dialog is open.
 */
export default function createFormControls(phone) {
  async function pressElement(query) {
    fireEvent.press(await query);
  }

  return {
    async fillField(testID, text) {
      fireEvent.changeText(await phone.screen.findByTestId(testID), text);
    },
    pressButton: (testID) => pressElement(phone.screen.findByTestId(testID)),
    pressText: (text) => pressElement(phone.screen.findByText(text)),
    pressLabel: (label) => pressElement(phone.screen.findByLabelText(label)),
  };
}
