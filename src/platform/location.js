import { isBatteryOptimizationEnabledAsync } from "expo-battery";
import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { openSettings } from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { LOCATION_TASK_NAME } from "./defineLocationTask";
import normalizeFix from "./normalizeFix";
import normalizePermission from "./normalizePermission";

const DEFAULT_TIMEOUT_MS = 10_000;
const BACKGROUND_BATCH_INTERVAL_MS = 10_000;

// Android applies timeInterval AND distanceInterval, so distanceInterval must be 0.
// Accuracy.Balanced yields about 100 m, which exceeds the 50 m limit for a usable fix.
const OPTIONS_BY_MODE = {
  high: {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 2_000,
    distanceInterval: 0,
  },
  balanced: {
    accuracy: Location.Accuracy.High,
    timeInterval: 5_000,
    distanceInterval: 0,
  },
};

// iOS allows a link to the app's own settings page only.
const openSystemSettings = (androidAction) =>
  Platform.OS === "android"
    ? startActivityAsync(androidAction)
    : openSettings();

const resolveFixOrNull = (positionRequest) =>
  positionRequest.then(
    (position) => position && normalizeFix(position),
    () => null,
  );

export default {
  async getPermissions() {
    const foreground = await Location.getForegroundPermissionsAsync();
    const background = await Location.getBackgroundPermissionsAsync();
    return {
      foreground: normalizePermission(foreground),
      background: normalizePermission(background),
      isApproximate:
        foreground.granted &&
        (foreground.android?.accuracy === "coarse" ||
          foreground.ios?.accuracy === "reduced"),
    };
  },

  requestForegroundPermission: async () =>
    normalizePermission(await Location.requestForegroundPermissionsAsync()),

  requestBackgroundPermission: async () =>
    normalizePermission(await Location.requestBackgroundPermissionsAsync()),

  isServiceEnabled: () => Location.hasServicesEnabledAsync(),

  openServiceSettings: () =>
    openSystemSettings(ActivityAction.LOCATION_SOURCE_SETTINGS),

  isBatteryOptimized: () => isBatteryOptimizationEnabledAsync(),

  openBatterySettings: () =>
    openSystemSettings(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS),

  /** Resolves to null after timeoutMs, without permission, or with location services off. */
  getCurrentFix({ timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), timeoutMs);
      resolveFixOrNull(request).then((fix) => {
        clearTimeout(timer);
        resolve(fix);
      });
    });
  },

  getLastKnownFix: ({ maxAgeMs } = {}) =>
    resolveFixOrNull(Location.getLastKnownPositionAsync({ maxAge: maxAgeMs })),

  watchFixes({ mode = "high", onFix, onError }) {
    const pendingSubscription = Location.watchPositionAsync(
      { ...OPTIONS_BY_MODE[mode], mayShowUserSettingsDialog: false },
      (position) => onFix(normalizeFix(position)),
      (reason) => onError?.(new Error(reason)),
    ).catch((error) => {
      onError?.(error);
    });
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },

  /** Rejects on Android while the app is in the background. */
  startBackgroundUpdates: ({
    mode,
    notificationTitle,
    notificationBody,
    notificationColor,
  }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...OPTIONS_BY_MODE[mode],
      deferredUpdatesInterval: BACKGROUND_BATCH_INTERVAL_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle,
        notificationBody,
        notificationColor,
        killServiceOnDestroy: false,
      },
    }),

  async stopBackgroundUpdates() {
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
