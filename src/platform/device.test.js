import * as SplashScreen from "expo-splash-screen";

import device from "./device";

jest.mock("expo-constants", () => ({ expoConfig: { version: "1.2.3" } }));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "de-DE" }, { languageTag: "en-US" }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 1 }],
}));
jest.mock("expo-splash-screen", () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));

test("returns the preferred language, the clock format and the first weekday", () => {
  expect(device.getLocale()).toEqual({
    languageTag: "de-DE",
    uses24hourClock: false,
    firstWeekday: 1,
  });
});

test("keeps the splash screen until hideSplashScreen is called", () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  device.hideSplashScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
