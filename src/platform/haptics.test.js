import * as Haptics from "expo-haptics";

import haptics from "./haptics";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(),
}));

test.each(["success", "warning", "error"])(
  "plays the %s notification feedback",
  (type) => {
    haptics.playFeedback(type);
    expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(type);
  },
);
