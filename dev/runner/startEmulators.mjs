import fs from "node:fs";
import path from "node:path";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";
import { ROOT_DIRECTORY } from "./paths.mjs";
import startProcess from "./startProcess.mjs";

// Generated on each start, because the CLI takes hosts and ports only from a file.
const CONFIG_FILE_NAME = "firebase.dev.json";

function buildConfig(host, functionsSource) {
  return {
    firestore: { rules: "firestore.rules" },
    functions: { source: functionsSource },
    emulators: {
      auth: { host, port: PORTS.auth },
      firestore: {
        host,
        port: PORTS.firestore,
        websocketPort: PORTS.firestoreWebSocket,
      },
      functions: { host, port: PORTS.functions },
      hub: { host: LOOPBACK_HOST, port: PORTS.hub },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/** Starts the Auth, Firestore and Functions emulators. Returns the handle of startProcess. */
export default function startEmulators({
  host,
  functionsSource = "dev/functions",
}) {
  fs.writeFileSync(
    path.join(ROOT_DIRECTORY, CONFIG_FILE_NAME),
    JSON.stringify(buildConfig(host, functionsSource), null, 2),
  );

  return startProcess({
    name: "emulators",
    command: "firebase",
    args: [
      "emulators:start",
      "--only=auth,firestore,functions",
      `--project=${PROJECT_ID}`,
      `--config=${CONFIG_FILE_NAME}`,
    ],
    env: {
      METADATA_SERVER_DETECTION: "none",
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: "true",
      // One call at a time. Otherwise each concurrent call starts a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: "1",
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
    },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to (load function definition|start functions)/,
  });
}
