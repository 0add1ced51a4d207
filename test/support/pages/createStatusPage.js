import { within } from "@testing-library/react-native";

import createFormControls from "./createFormControls";
import createSideMenuPage from "./createSideMenuPage";

export default function createStatusPage(phone) {
  const { pressButton } = createFormControls(phone);

  return {
    openScreen: () => createSideMenuPage(phone).openScreen("Status"),
    chooseStatus: (status) => pressButton(`status-button-${status}`),

    /** Resolves to queries limited to the button of `status`, once it is the current one. */
    findCurrentStatus: async (status) =>
      within(
        await phone.screen.findByRole("radio", {
          name: new RegExp(status),
          checked: true,
        }),
      ),

    waitForTotal: (status, duration) =>
      phone.screen.findByLabelText(`${status}: ${duration}`),
  };
}
