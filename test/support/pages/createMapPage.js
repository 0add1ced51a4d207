import { fireEvent, waitFor, within } from "@testing-library/react-native";

import createFormControls from "./createFormControls";
import createSideMenuPage from "./createSideMenuPage";

export default function createMapPage(phone) {
  const { fillField, pressButton, pressLabel } = createFormControls(phone);

  async function fillPoint({ label, note }) {
    if (label !== undefined) await fillField("point-label", label);
    if (note !== undefined) await fillField("point-note", note);
  }

  return {
    fillPoint,
    pressButton,
    pressPin: pressLabel,
    openScreen: () => createSideMenuPage(phone).openScreen("Map"),
    findPin: (label) => phone.screen.findByLabelText(label),
    findCard: async () => within(await phone.screen.findByTestId("pin-card")),
    typeSearch: (text) => fillField("map-search", text),

    waitForPinRemoval: (label) =>
      waitFor(() => expect(phone.screen.queryByLabelText(label)).toBeNull()),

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

    async savePoint(text) {
      await fillPoint(text);
      await pressButton("point-save");
    },

    async deleteSelectedPoint() {
      await pressButton("point-delete");
      await pressButton("confirm-dialog-confirm");
    },
  };
}
