import { fork } from "node:child_process";
import { once } from "node:events";

/** Starts serveCallables.mjs in a process of its own. Resolves to `{ port, stop }`. */
export default async function startCallableServer() {
  const child = fork(require.resolve("./serveCallables.mjs"), {
    env: process.env,
    // The Functions SDK logs each call to stdout, and unexpected errors to stderr.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const [port] = await once(child, "message");
  return { port, stop: () => child.disconnect() };
}
