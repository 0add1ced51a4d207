import { execFileSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Sample values for the variables that app.config.js requires in a production build. */
export const BUILD_VARIABLES = {
  FIREBASE_API_KEY: "sample-api-key",
  FIREBASE_PROJECT_ID: "demo-crewline",
  FIREBASE_APP_ID: "sample-app-id",
  GOOGLE_MAPS_ANDROID_API_KEY: "sample-android-maps-key",
  GOOGLE_MAPS_IOS_API_KEY: "sample-ios-maps-key",
};

/** Runs the Expo CLI offline with a production configuration. Throws on a non-zero exit code. */
export default function runExpo(args, projectDirectory) {
  execFileSync(
    process.execPath,
    [path.join(ROOT_DIRECTORY, "node_modules/expo/bin/cli"), ...args],
    {
      cwd: projectDirectory,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        ...process.env,
        ...BUILD_VARIABLES,
        CI: "1",
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        NODE_ENV: "production",
      },
    },
  );
}
