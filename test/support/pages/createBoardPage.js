import { fireEvent, within } from "@testing-library/react-native";

import createFormControls from "./createFormControls";
import pickDate from "./pickDate";

export default function createBoardPage(phone) {
  const { fillField, pressButton, pressLabel } = createFormControls(phone);
  const findWithin = async (testID) =>
    within(await phone.screen.findByTestId(testID));
  const listIds = (prefix) =>
    phone.screen
      .getAllByTestId(new RegExp(`^${prefix}`))
      .map(({ props }) => props.testID.slice(prefix.length));

  return {
    openTab: (name) => pressButton(`board-tab-${name}`),
    startNewTask: () => pressButton("new-task"),
    findMemberCard: ({ id }) => findWithin(`member-card-${id}`),
    openEmployee: ({ id }) => pressButton(`member-card-${id}`),
    openTaskCard: ({ id }) => pressButton(`task-card-${id}`),
    startAssigning: ({ id }) => pressButton(`assign-${id}`),
    findCandidate: ({ id }) => findWithin(`candidate-${id}`),
    chooseCandidate: ({ id }) => pressButton(`candidate-${id}`),
    chooseRemedy: (name) => pressButton(`remedy-${name}`),
    markReviewed: () => pressButton("mark-reviewed"),
    markAllReviewed: () => pressButton("review-all"),
    confirmDialog: () => pressButton("confirm-dialog-confirm"),
    pressMarker: pressLabel,
    pressBar: ({ id }) => pressButton(`gantt-bar-${id}`),
    openEmployeeTab: (name) => pressButton(`employee-tab-${name}`),
    showAllAttentionItems: () => pressButton("toggle-attention"),

    /** `text` is the total as a screen reader says it, such as "Tasks done: 1 / 2". */
    waitForTotal: (text) => phone.screen.findByLabelText(text),

    listCandidateIds: () => listIds("candidate-"),
    listTaskIds: () => listIds("task-card-"),

    /** Resolves to queries limited to the item's sheet. */
    async openAttentionItem(kind) {
      await pressButton(`attention-${kind}`);
      return findWithin("attention-sheet");
    },

    async chooseDay(day) {
      await pressButton("choose-day");
      await pickDate(phone, day);
    },

    async searchFor(text) {
      await pressButton("toggle-search");
      await fillField("board-search", text);
    },

    /** `x` is measured from the start of the employee's row. */
    async pressFreeSlot({ id }, x) {
      const row = await phone.screen.findByTestId(`timeline-slots-${id}`);
      fireEvent(row, "pressIn", { nativeEvent: { locationX: x } });
      fireEvent.press(row);
    },
  };
}
