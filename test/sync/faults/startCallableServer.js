import { fork } from "node:child_process";

/** Starts serveCallables.mjs in a process of its own. Resolves to `{ port, stop }`. */
export default async function startCallableServer() {
  const child = fork(require.resolve("./serveCallables.mjs"), {
    env: process.env,
    // The Functions SDK logs each call to stdout, and unexpected errors to stderr.
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const port = await new Promise((resolve, reject) => {
    child.once("message", resolve);
    child.once("exit", (code) =>
      reject(new Error(`serveCallables.mjs exited with code ${code}`)),
    );
  });
  return { port, stop: () => child.disconnect() };
}
