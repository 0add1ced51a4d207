// Usage: node dev/runner/test.mjs [--project NAME] [Jest arguments]
import { spawn } from "node:child_process";
import { once } from "node:events";

import { ROOT_DIRECTORY } from "./paths.mjs";
import { findChromium } from "./prerequisites.mjs";
import { ensurePreview } from "./preview.mjs";
import runCommand from "./runCommand.mjs";
import { ensureBackend } from "./startBackend.mjs";

function parseArguments(args) {
  return args[0] === "--project"
    ? {
        projectName: args[1],
        jestArgs: [...args.slice(2), "--selectProjects", args[1]],
      }
    : { jestArgs: args };
}

await runCommand(async ({ addCleanup }) => {
  const { projectName, jestArgs } = parseArguments(process.argv.slice(2));
  const needsBrowser = !projectName || projectName === "browser";

  if (needsBrowser) findChromium();
  await ensureBackend({ addCleanup });
  if (needsBrowser) await ensurePreview({ addCleanup });

  const jest = spawn(
    process.execPath,
    ["node_modules/jest/bin/jest.js", ...jestArgs],
    {
      cwd: ROOT_DIRECTORY,
      stdio: "inherit",
    },
  );
  addCleanup(() => jest.kill());
  const [exitCode] = await once(jest, "exit");
  return exitCode ?? 1;
});
