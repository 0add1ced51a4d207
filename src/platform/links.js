import * as Linking from "expo-linking";
import { showLocation } from "react-native-map-link";

// The Android chooser is an Alert, which holds Cancel and at most two apps.
const NAVIGATION_APPS = ["apple-maps", "google-maps", "waze"];

export default {
  /** Resolves to false when no app handles tel: URLs. */
  async dialNumber(phoneNumber) {
    // canOpenURL("tel:") is unreliable on Android 11 and later.
    try {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+,]/g, "")}`);
      return true;
    } catch {
      return false;
    }
  },

  openAppSettings: () => Linking.openSettings(),

  /** Navigates to `address` when `lat` is null. */
  async openDirections({
    lat,
    lng,
    address,
    dialogTitle,
    dialogMessage,
    cancelText,
  }) {
    // Strings, because showLocation rejects the number 0 as a missing coordinate.
    const destination =
      lat === null
        ? { address }
        : { latitude: String(lat), longitude: String(lng) };
    await showLocation({
      ...destination,
      directionsMode: "car",
      appsWhiteList: NAVIGATION_APPS,
      alwaysIncludeGoogle: true,
      dialogTitle,
      dialogMessage,
      cancelText,
    });
  },
};
