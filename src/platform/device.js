import Constants from "expo-constants";
import { getCalendars, getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { Platform } from "react-native";

// Must run at module scope, before the first render hides the splash screen.
SplashScreen.preventAutoHideAsync();

export default {
  appVersion: Constants.expoConfig.version,
  platform: Platform.OS,

  getLocale() {
    const [{ languageTag }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return { languageTag, uses24hourClock, firstWeekday };
  },

  hideSplashScreen: () => SplashScreen.hide(),
};
