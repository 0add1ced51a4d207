import { fireEvent, within } from "@testing-library/react-native";

import createSideMenuPage from "./createSideMenuPage";

export default function createTracksPage(phone) {
  // fireEvent returns the handler's promise, which can wait for a dialog, so it is not returned.
  async function pressControl(testID) {
    fireEvent.press(await phone.screen.findByTestId(testID));
  }

  return {
    pressControl,
    openScreen: () => createSideMenuPage(phone).openScreen("Tracks"),

    async startRecording() {
      await pressControl("start-recording");
      await phone.screen.findByTestId("stop-recording");
    },

    async stopRecording(testID = "stop-recording") {
      await pressControl(testID);
      await pressControl("confirm-dialog-confirm");
      await phone.screen.findByTestId("start-recording");
    },

    /** Opens the newest listed track, and resolves to the queries of its summary. */
    async openLatestTrack() {
      const [row] = await phone.screen.findAllByTestId(/^track-row-/);
      fireEvent.press(row);
      return within(await phone.screen.findByTestId("track-summary"));
    },
  };
}
