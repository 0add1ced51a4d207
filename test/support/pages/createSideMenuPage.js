import { fireEvent, within } from "@testing-library/react-native";

export default function createSideMenuPage(phone) {
  /** Resolves to queries limited to the menu. */
  async function openMenu() {
    fireEvent.press(await phone.screen.findByTestId("open-menu"));
    return within(await phone.screen.findByTestId("side-menu"));
  }

  return {
    openMenu,

    async openScreen(label) {
      const menu = await openMenu();
      fireEvent.press(menu.getByText(label));
    },

    async signOut() {
      const menu = await openMenu();
      fireEvent.press(menu.getByText("Sign out"));
      fireEvent.press(
        await phone.screen.findByTestId("confirm-dialog-confirm"),
      );
      await phone.screen.findByTestId("sign-in-screen");
    },

    /** Reads the sync indicator without opening the menu. */
    waitForSyncText(text) {
      const options = { includeHiddenElements: true };
      return within(
        phone.screen.getByTestId("sync-indicator", options),
      ).findByText(text, options);
    },
  };
}
