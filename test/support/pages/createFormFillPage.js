import { fireEvent, waitFor, within } from "@testing-library/react-native";

/** Fields are addressed by their template key. */
export default function createFormFillPage(phone) {
  const findField = async (key) =>
    within(await phone.screen.findByTestId(`form-field-${key}`));
  const findInput = async (key) =>
    (await findField(key)).getByDisplayValue(/^/);

  async function pressInField(key, label) {
    fireEvent.press(await (await findField(key)).findByLabelText(label));
  }

  return {
    findField,
    findInput,
    pressInField,

    async openForm({ id }) {
      await waitFor(() =>
        expect(phone.services.navigationRef.isReady()).toBe(true),
      );
      phone.services.navigationRef.navigate("FormFill", { taskId: id });
    },

    async typeAnswer(key, text) {
      fireEvent.changeText(await findInput(key), text);
    },

    /** Presses `buttonLabel` with `fileOptions` as the picker's result, and waits for the new row. */
    async addFile(key, buttonLabel, fileOptions) {
      phone.adapters.media.queueFile(fileOptions);
      await pressInField(key, buttonLabel);
      if (buttonLabel === "Record audio") {
        await phone.screen.findByText("Recording");
        fireEvent.press(phone.screen.getByText("Stop and attach"));
      }
      await (await findField(key)).findByLabelText(/^Remove /);
    },

    async pressSubmit() {
      fireEvent.press(await phone.screen.findByTestId("submit-form"));
    },

    async closeForm() {
      fireEvent.press(await phone.screen.findByLabelText("Close"));
    },
  };
}
