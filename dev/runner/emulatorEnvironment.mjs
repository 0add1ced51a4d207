import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";

/** Environment variables that point firebase-admin and the rules test library at the emulators. */
export default {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
  // Stops Google's libraries from probing for a metadata server.
  METADATA_SERVER_DETECTION: "none",
};
