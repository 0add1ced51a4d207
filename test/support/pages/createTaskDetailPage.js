import { fireEvent, waitFor, within } from "@testing-library/react-native";

export default function createTaskDetailPage(phone) {
  /** Waits until the button is enabled, since the next step is locked briefly after a change. */
  async function pressButton(label) {
    const button = await waitFor(() => {
      const element = phone.screen.getByLabelText(label);
      expect(element).toBeEnabled();
      expect(element).not.toBeBusy();
      return element;
    });
    fireEvent.press(button);
  }

  async function pressTestId(testID) {
    fireEvent.press(await phone.screen.findByTestId(testID));
  }

  const findHistory = async () =>
    within(await phone.screen.findByTestId("task-history"));

  return {
    pressButton,
    findHistory,
    waitForStatus: (status) => phone.screen.findByTestId(`stepper-${status}`),
    confirmDialog: () => pressTestId("confirm-dialog-confirm"),
    cancelDialog: () => pressTestId("confirm-dialog-cancel"),
    goBack: () => pressTestId("go-back"),
    openScanFromHistory: () => pressTestId("history-scan"),
    closeScanSheet: () => pressTestId("nfc-close"),

    findScanSheet: async () =>
      within(await phone.screen.findByTestId("nfc-sheet")),

    waitForReader: () =>
      waitFor(() => expect(phone.adapters.nfc.isScanning()).toBe(true)),

    async reportProblem({ problemKind, note = "" }) {
      await pressTestId("report-problem");
      await pressTestId(`problem-${problemKind}`);
      fireEvent.changeText(phone.screen.getByTestId("problem-note"), note);
      await pressTestId("problem-send");
    },

    /** For a dispatcher: `testID` is that of an item in the header's menu. */
    async chooseMenuItem(testID) {
      await pressTestId("task-menu");
      await pressTestId(testID);
    },
  };
}
