import { spawn } from "node:child_process";
import { once } from "node:events";

import { ROOT_DIRECTORY } from "./paths.mjs";

/** Resolves to Jest's exit code. */
export default async function runJest(args, { addCleanup, env }) {
  const jest = spawn(
    process.execPath,
    ["node_modules/jest/bin/jest.js", ...args],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: "inherit",
    },
  );
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, "exit");
  return exitCode ?? 1;
}
