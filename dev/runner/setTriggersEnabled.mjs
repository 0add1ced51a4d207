import { LOOPBACK_HOST, PORTS } from "../ports.mjs";

/** Turns the emulated Firestore triggers on or off. Callables keep working. */
export default async function setTriggersEnabled(isEnabled) {
  const action = isEnabled
    ? "enableBackgroundTriggers"
    : "disableBackgroundTriggers";
  await fetch(`http://${LOOPBACK_HOST}:${PORTS.hub}/functions/${action}`, {
    method: "PUT",
  });
}
