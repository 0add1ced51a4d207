import { fireEvent, waitFor, within } from "@testing-library/react-native";

import createFormControls from "./createFormControls";
import createSideMenuPage from "./createSideMenuPage";

export default function createMapPage(phone) {
  const { fillField, pressButton, pressLabel } = createFormControls(phone);

  return {
    pressButton,
    pressPin: pressLabel,
    openScreen: () => createSideMenuPage(phone).openScreen("Map"),
    findPin: (label) => phone.screen.findByLabelText(label),
    findCard: async () => within(await phone.screen.findByTestId("pin-card")),
    typeSearch: (text) => fillField("map-search", text),

    waitForPinRemoval: (label) =>
      waitFor(() =>
        expect(phone.screen.queryByLabelText(label)).not.toBeOnTheScreen(),
      ),

    async longPressAt(coordinate) {
      fireEvent(
        await phone.screen.findByTestId("map"),
        "longPress",
        coordinate,
      );
    },

    async chooseResult(text) {
      const results = await phone.screen.findByTestId("map-search-results");
      fireEvent.press(await within(results).findByText(text));
    },

    async savePoint({ label, note }) {
      await fillField("point-label", label);
      if (note) await fillField("point-note", note);
      await pressButton("point-save");
    },

    async deleteSelectedPoint() {
      await pressButton("point-delete");
      await pressButton("confirm-dialog-confirm");
    },
  };
}
