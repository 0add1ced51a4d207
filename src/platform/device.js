import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Platform } from "react-native";

// Must run at module scope, before the first render hides the splash screen.
SplashScreen.preventAutoHideAsync();

export default {
  appVersion: Constants.expoConfig.version,
  platform: Platform.OS,

  getLocale: () => ({
    languageTag: getLocales()[0].languageTag,
    uses24hourClock: getCalendars()[0].uses24hourClock ?? true,
  }),

  hideSplashScreen: () => SplashScreen.hide(),
};
