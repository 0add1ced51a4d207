import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { ROOT_DIRECTORY } from "./runExpo.mjs";

const EXPECTED_PERMISSIONS = [
  "ACCESS_BACKGROUND_LOCATION",
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "NFC",
  "POST_NOTIFICATIONS",
  // The camera needs the two storage permissions on Android 9 and earlier.
  "READ_EXTERNAL_STORAGE",
  // expo-task-manager schedules persisted jobs, which throw without it.
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

// One permission of each Maven library, whose manifest only Gradle downloads.
const BLOCKED_MAVEN_PERMISSIONS = [
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.sec.android.provider.badge.permission.WRITE",
];

function parsePermissions(manifest) {
  return [
    ...manifest.matchAll(
      /<uses-permission\s[^>]*?android:name="([^"]+)"[^>]*>/g,
    ),
  ].map(([element, name]) => ({
    name,
    isBlocked: element.includes('tools:node="remove"'),
  }));
}

function readLibraryManifests() {
  const { packages } = JSON.parse(
    readFileSync(path.join(ROOT_DIRECTORY, "package-lock.json"), "utf8"),
  );
  return Object.keys(packages)
    .map((directory) =>
      path.join(
        ROOT_DIRECTORY,
        directory,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

/** Checks the permissions that remain when `appManifest` is merged with those of the npm packages. */
export default function checkAndroidPermissions(appManifest) {
  const blockedNames = parsePermissions(appManifest)
    .filter(({ isBlocked }) => isBlocked)
    .map(({ name }) => name);
  const declaredNames = new Set([
    ...[appManifest, ...readLibraryManifests()]
      .flatMap(parsePermissions)
      .map(({ name }) => name),
    ...BLOCKED_MAVEN_PERMISSIONS,
  ]);
  assert.deepEqual(
    [...declaredNames].filter((name) => !blockedNames.includes(name)).sort(),
    EXPECTED_PERMISSIONS,
  );
}
