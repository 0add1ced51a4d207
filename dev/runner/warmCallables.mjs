import { LOOPBACK_HOST, PORTS, PROJECT_ID } from "../ports.mjs";

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}`;

export async function listCallableNames() {
  const { backends } = await (await fetch(`${FUNCTIONS_URL}/backends`)).json();
  return backends[0].functionTriggers
    .filter(({ eventTrigger }) => !eventTrigger)
    .map(({ name }) => name);
}

/** The emulator starts a function's process at its first call. An empty call is refused, and changes nothing. */
export default async function warmCallables(names) {
  for (const name of names) {
    await fetch(`${FUNCTIONS_URL}/${PROJECT_ID}/us-central1/${name}`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ data: {} }),
    });
  }
}
