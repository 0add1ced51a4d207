import { fireEvent, waitFor } from "@testing-library/react-native";
import { TimePickerModal } from "react-native-paper-dates";

import createFormControls from "./createFormControls";
import pickDate from "./pickDate";

export default function createTaskEditorPage(phone) {
  const { fillField, pressButton, pressText } = createFormControls(phone);

  async function typeAddress(text) {
    await pressButton("task-address");
    await fillField("task-address", text);
  }

  return {
    typeAddress,
    // A new task opens with the title focused.
    typeTitle: (text) => fillField("task-title", text),
    chooseGeneralType: () => pressButton("task-subtype-general"),
    endOnNextDay: () => pressButton("add-end-date"),
    toggleAnyTime: () => pressButton("task-untimed"),
    toggleRepeat: () => pressButton("task-repeat"),
    toggleWeekday: (isoWeekday) => pressButton(`repeat-weekday-${isoWeekday}`),
    pressSave: () => pressButton("save-task"),
    pressClose: () => pressButton("go-back"),

    async chooseAddress(text) {
      await typeAddress(text);
      await pressButton("address-match-0");
    },

    async setPinByHand(position) {
      await pressButton("set-pin");
      fireEvent(await phone.screen.findByTestId("pin-map"), "press", position);
      await pressButton("confirm-pin");
    },

    async dragPin(position) {
      await pressButton("move-pin");
      const pin = await phone.screen.findByLabelText("The task's pin");
      fireEvent(pin, "dragEnd", position);
      await pressButton("confirm-pin");
    },

    /** `name` is "start" or "end". */
    async chooseTimeSlot(name, timeKey) {
      await pressButton(`task-${name}`);
      await pressButton(`time-slot-${timeKey}`);
    },

    async chooseOtherTime(name, timeKey) {
      const [hours, minutes] = timeKey.split(":").map(Number);
      await pressButton(`task-${name}`);
      await pressButton("other-time");
      const clock = await waitFor(() =>
        phone.screen.UNSAFE_getByType(TimePickerModal.type),
      );
      fireEvent(clock, "confirm", { hours, minutes });
    },

    async chooseDate(testID, day) {
      await pressButton(testID);
      await pickDate(phone, day);
    },

    async chooseAssignee({ id }) {
      await pressButton("task-assignee");
      await pressButton(`candidate-${id}`);
    },

    async chooseOption(testID, label) {
      await pressButton(testID);
      await pressText(label);
    },

    async saveTask() {
      await pressButton("save-task");
      await waitFor(() =>
        expect(phone.screen.queryByTestId("task-editor")).toBeNull(),
      );
    },
  };
}
