import { fireEvent } from "@testing-library/react-native";

/** Actions that wait for their element on the phone's visible screen. */
export default function createFormControls(phone) {
  return {
    fillField: async (testID, text) =>
      fireEvent.changeText(await phone.screen.findByTestId(testID), text),
    pressButton: async (testID) =>
      fireEvent.press(await phone.screen.findByTestId(testID)),
    pressText: async (text) =>
      fireEvent.press(await phone.screen.findByText(text)),
    pressLabel: async (label) =>
      fireEvent.press(await phone.screen.findByLabelText(label)),
  };
}
