import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import createFirebaseClient from "~/network/createFirebaseClient";

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "./ports.mjs";

/** The app's Firebase client, connected to the emulators on `host`. */
export default function createEmulatorClient({
  host = LOOPBACK_HOST,
  ports = PORTS,
  projectId = PROJECT_ID,
  persistence,
  appName,
}) {
  const firebase = createFirebaseClient({
    options: { projectId, apiKey: "emulator-api-key" },
    region: "us-central1",
    // The emulator answers HEAD with 404, which a browser logs as an error.
    pingRequest: { url: `http://${host}:${ports.firestore}`, method: "GET" },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
