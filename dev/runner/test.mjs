// Usage: node dev/runner/test.mjs [--project NAME] [Jest arguments]
import { findChromium } from "./prerequisites.mjs";
import { ensurePreview } from "./preview.mjs";
import runCommand from "./runCommand.mjs";
import runJest from "./runJest.mjs";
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

  return runJest(jestArgs, { addCleanup });
});
