import { fireEvent, within } from "@testing-library/react-native";

export default function createTasksPage(phone) {
  const findList = async () =>
    within(await phone.screen.findByTestId("task-list"));

  return {
    findList,
    findCard: ({ id }) => phone.screen.findByTestId(`task-card-${id}`),
    queryCard: ({ id }) => phone.screen.queryByTestId(`task-card-${id}`),
    waitForCounter: (count) => phone.screen.findByText(`Tasks: ${count}`),

    /** The ids of the listed tasks, from the top. */
    listTaskIds: () =>
      phone.screen
        .queryAllByTestId(/^task-card-/)
        .map((card) => card.props.testID.replace("task-card-", "")),

    listGanttBars: () => phone.screen.queryAllByTestId(/^gantt-bar-/),

    async pressGanttBar({ id }) {
      fireEvent.press(await phone.screen.findByTestId(`gantt-bar-${id}`));
    },

    async chooseFilter(status) {
      fireEvent.press(await phone.screen.findByTestId(`filter-${status}`));
    },

    /** `day` must be in the week that the strip shows. */
    async chooseDay(day) {
      fireEvent.press(await phone.screen.findByTestId(`week-day-${day}`));
    },

    async openTask({ id }) {
      fireEvent.press(await phone.screen.findByTestId(`task-card-${id}`));
      await phone.screen.findByTestId("task-detail");
    },
  };
}
