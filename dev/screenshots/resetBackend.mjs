import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import resetFirestore from "../runner/resetFirestore.mjs";

async function sendHubCommand(commandName) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${commandName}`;
  const response = await fetch(url, { method: "PUT" });
  if (!response.ok) {
    throw new Error(`PUT ${url} returned status ${response.status}`);
  }
}

/** Resets Firestore, which also removes its triggers. Disabling and enabling them registers them again. */
export default async function resetBackend() {
  await sendHubCommand("disableBackgroundTriggers");
  await resetFirestore();
  await sendHubCommand("enableBackgroundTriggers");
}
