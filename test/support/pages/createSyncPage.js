import { fireEvent, within } from "@testing-library/react-native";

import createSideMenuPage from "./createSideMenuPage";

export default function createSyncPage(phone) {
  const findFailedItem = async () =>
    within(
      await phone.screen.findByTestId("failed-item", {}, { timeout: 60_000 }),
    );

  return {
    findFailedItem,

    async openScreen() {
      const menu = await createSideMenuPage(phone).openMenu();
      fireEvent.press(menu.getByTestId("sync-indicator"));
      return within(await phone.screen.findByTestId("sync-screen"));
    },

    async retryFailedItem() {
      fireEvent.press((await findFailedItem()).getByText("Retry"));
    },

    async discardItem(title) {
      fireEvent.press(await phone.screen.findByLabelText(`Discard ${title}`));
      fireEvent.press(
        await phone.screen.findByTestId("confirm-dialog-confirm"),
      );
    },
  };
}
