import fs from "node:fs";
import path from "node:path";

import startDevBackend from "../backend/startDevBackend.mjs";
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";
import { checkEmulatorPrograms, checkPortsAreFree } from "./prerequisites.mjs";
import reportProgress from "./reportProgress.mjs";
import { CommandError } from "./runCommand.mjs";
import startEmulators from "./startEmulators.mjs";
import warmCallables, { listCallableNames } from "./warmCallables.mjs";

const PORT_NAMES = [
  "auth",
  "firestore",
  "firestoreWebSocket",
  "functions",
  "hub",
  "backend",
  "smtp",
];

// The emulator runs functions in dev/functions, where a relative path would not resolve.
function resolveGazetteerFile() {
  const { GAZETTEER_FILE, INIT_CWD = "." } = process.env;
  if (!GAZETTEER_FILE) return;
  const filePath = path.resolve(INIT_CWD, GAZETTEER_FILE);
  if (!fs.existsSync(filePath)) {
    throw new CommandError(`GAZETTEER_FILE ${filePath} does not exist.`);
  }
  process.env.GAZETTEER_FILE = filePath;
}

export async function checkBackendPrerequisites() {
  checkEmulatorPrograms();
  resolveGazetteerFile();
  await checkPortsAreFree(PORT_NAMES);
}

/** Starts the emulators and the local mail, bucket and push servers. Returns the emulators' handle. */
export async function startBackend({
  addCleanup,
  host = LOOPBACK_HOST,
  functionsSource,
  onMail,
}) {
  const devBackend = await startDevBackend({ host, onMail });
  addCleanup(devBackend.stop);

  const emulators = startEmulators({ host, functionsSource });
  addCleanup(emulators.stop);
  await reportProgress("Starting the Firebase emulators", emulators.ready);
  return emulators;
}

export async function isBackendRunning() {
  try {
    const response = await fetch(
      `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/config`,
      {
        signal: AbortSignal.timeout(10_000),
      },
    );
    return response.ok;
  } catch {
    return false;
  }
}

/** Uses the backend of a running `npm run dev`, or else starts one, and warms its callables. */
export async function ensureBackend({ addCleanup }) {
  if (await isBackendRunning()) {
    console.log("Using the emulators that are already running.");
  } else {
    await checkBackendPrerequisites();
    await startBackend({ addCleanup });
  }
  await reportProgress(
    "Starting the functions",
    warmCallables(await listCallableNames()),
  );
}
