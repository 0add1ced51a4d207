import { LOOPBACK_HOST, PORTS } from "../ports.mjs";

const PUSH_INBOX_URL = `http://${LOOPBACK_HOST}:${PORTS.backend}/pushes`;

/** Passes a push from the Functions emulator to the dev backend, where the preview and the tests read it. */
export async function postPush(push) {
  await fetch(PUSH_INBOX_URL, { method: "POST", body: JSON.stringify(push) });
}

/** Resolves to the pushes that were sent to `token`, oldest first. */
export async function listPushes(token) {
  const pushes = await (await fetch(PUSH_INBOX_URL)).json();
  return pushes.filter(({ to }) => to === token);
}
