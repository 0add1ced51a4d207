const { version } = require("./package.json");

const BRAND_COLOR = "#1864ab";
const DARK_BACKGROUND_COLOR = "#0f151c";
const NOTIFICATION_ICON = "./src/assets/notification-icon.png";

const PRODUCTION_VARIABLES = [
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "FIREBASE_APP_ID",
  "GOOGLE_MAPS_ANDROID_API_KEY",
];

// The Maps SDK for Android crashes when the manifest has no key; an invalid key only hides tiles.
const INVALID_MAPS_KEY = "not-configured";

const PERMISSION_TEXTS = {
  foregroundLocation:
    "Crewline shows you on the map and adds your position to the status and task updates you send to your company.",
  backgroundLocation:
    "Crewline keeps recording your route while your phone is locked, only between your taps on Start and Stop.",
  camera:
    "Crewline uses the camera for the photos and videos you add to forms and messages.",
  microphone: "Crewline uses the microphone for your voice notes and videos.",
  photos:
    "Crewline attaches the photos and videos you choose to forms and messages.",
  nfc: "Crewline reads the tag at a job site to confirm that you have arrived.",
  // App Store Connect rejects a build without it, because expo-location links Core Motion.
  motion: "Crewline does not read your motion or fitness activity.",
};

// Libraries declare these for features that the app does not use.
const BLOCKED_ANDROID_PERMISSIONS = [
  // React Native's debug overlay.
  "android.permission.SYSTEM_ALERT_WINDOW",
  // NetInfo's Wi-Fi details.
  "android.permission.ACCESS_WIFI_STATE",
  // expo-application's install referrer.
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // expo-notifications' setBadgeCountAsync.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function assertProductionVariables(env) {
  const isProduction =
    env.NODE_ENV === "production" || env.EAS_BUILD_PROFILE === "production";
  const missingNames = PRODUCTION_VARIABLES.filter(
    (name) => !env[name]?.trim(),
  );
  if (isProduction && missingNames.length > 0) {
    throw new Error(
      `A production build requires ${missingNames.join(", ")}. See .env.example.`,
    );
  }
}

function buildPlugins(env) {
  return [
    ["./plugins/withAsyncStorageSize", { sizeMb: 64 }],
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.foregroundLocation,
        locationAlwaysAndWhenInUsePermission:
          PERMISSION_TEXTS.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
        photosPermission: PERMISSION_TEXTS.photos,
      },
    ],
    [
      "expo-audio",
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        enableBackgroundPlayback: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: NOTIFICATION_ICON,
        color: BRAND_COLOR,
        defaultChannel: "default",
      },
    ],
    [
      "react-native-nfc-manager",
      {
        nfcPermission: PERMISSION_TEXTS.nfc,
        includeNdefEntitlement: false,
        // iOS detects an ISO 7816 tag only by a listed application id; this one is NDEF.
        selectIdentifiers: ["D2760000850101"],
      },
    ],
    [
      "react-native-maps",
      {
        androidGoogleMapsApiKey:
          env.GOOGLE_MAPS_ANDROID_API_KEY || INVALID_MAPS_KEY,
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_API_KEY || undefined,
      },
    ],
    "react-native-map-link",
    // The interface is English only, so a right-to-left phone must not mirror it.
    ["expo-localization", { supportsRTL: false }],
  ];
}

module.exports = function createAppConfig() {
  const { env } = process;
  assertProductionVariables(env);
  const appIdentifier = env.APP_IDENTIFIER || "app.crewline.mobile";
  const buildNumber = env.APP_BUILD_NUMBER || "1";

  return {
    name: "Crewline",
    slug: "crewline",
    scheme: "crewline",
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./src/assets/icon.png",
    ios: {
      bundleIdentifier: appIdentifier,
      buildNumber,
      config: { usesNonExemptEncryption: false },
      entitlements: {
        "com.apple.developer.usernotifications.time-sensitive": true,
      },
    },
    android: {
      package: appIdentifier,
      versionCode: Number(buildNumber),
      googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined,
      // A restored backup would copy the session and replay the sync queue on another phone.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: "./src/assets/adaptive-icon.png",
        monochromeImage: "./src/assets/monochrome-icon.png",
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: buildPlugins(env),
    extra: {
      firebaseOptions: {
        apiKey: env.FIREBASE_API_KEY,
        projectId: env.FIREBASE_PROJECT_ID,
        appId: env.FIREBASE_APP_ID,
      },
      functionsRegion: env.FIREBASE_FUNCTIONS_REGION || "us-central1",
      // Android always uses Google Maps; iOS links its SDK only when it has a key.
      mapProvider: env.GOOGLE_MAPS_IOS_API_KEY ? "google" : undefined,
    },
  };
};
