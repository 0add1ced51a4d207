import assert from "node:assert/strict";
import { cpSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";

import checkAndroidPermissions from "./checkAndroidPermissions.mjs";
import runExpo, { BUILD_VARIABLES, ROOT_DIRECTORY } from "./runExpo.mjs";

const PREBUILD_INPUTS = [
  "app.config.js",
  "package.json",
  "plugins",
  "src/assets",
];

const EXPECTED_IOS_USAGE_KEYS = [
  "NFCReaderUsageDescription",
  "NSCameraUsageDescription",
  "NSLocationAlwaysAndWhenInUseUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMicrophoneUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryUsageDescription",
];

const listCaptures = (text, pattern) =>
  [...text.matchAll(pattern)].map((match) => match[1]);

function readPlistArray(plist, key) {
  const [items = ""] = listCaptures(
    plist,
    new RegExp(`<key>${key}</key>\\s*<array>(.*?)</array>`, "gs"),
  );
  return listCaptures(items, /<string>(.*?)<\/string>/g);
}

function checkAndroidProject(readOutput) {
  const manifest = readOutput("android/app/src/main/AndroidManifest.xml");
  checkAndroidPermissions(manifest);
  assert.ok(
    manifest.includes(BUILD_VARIABLES.GOOGLE_MAPS_ANDROID_API_KEY),
    "The manifest lacks the Maps key",
  );
  assert.match(manifest, /android:scheme="crewline"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    readOutput("android/app/src/main/res/values/strings.xml"),
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
  assert.match(
    readOutput("android/gradle.properties"),
    /^AsyncStorage_db_size_in_MB=64$/m,
  );
}

function checkIosProject(readOutput) {
  const infoPlist = readOutput("ios/Crewline/Info.plist");
  const usageKeys = listCaptures(
    infoPlist,
    /<key>(\w+UsageDescription)<\/key>\s*<string>Crewline /g,
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.doesNotMatch(
    infoPlist,
    /Allow \$\(PRODUCT_NAME\)/,
    "Info.plist has a default permission text",
  );
  // expo-task-manager adds "fetch".
  assert.deepEqual(readPlistArray(infoPlist, "UIBackgroundModes").sort(), [
    "fetch",
    "location",
  ]);
  assert.ok(
    infoPlist.includes(BUILD_VARIABLES.GOOGLE_MAPS_IOS_API_KEY),
    "Info.plist lacks the Maps key",
  );

  const entitlements = readOutput("ios/Crewline/Crewline.entitlements");
  assert.deepEqual(
    readPlistArray(
      entitlements,
      "com.apple.developer.nfc.readersession.formats",
    ),
    ["TAG"],
  );
  assert.match(entitlements, /aps-environment/);
}

/** Runs expo prebuild on a copy of its inputs, because it writes to the project directory. */
export default function checkPrebuild(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(
      path.join(ROOT_DIRECTORY, input),
      path.join(projectDirectory, input),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
    "junction",
  );
  runExpo(["prebuild", "--no-install"], projectDirectory);

  const readOutput = (relativePath) =>
    readFileSync(path.join(projectDirectory, relativePath), "utf8");
  checkAndroidProject(readOutput);
  checkIosProject(readOutput);
}
