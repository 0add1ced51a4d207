// Usage: node dev/runner/test.mjs [--project NAME] [Jest arguments]
import { findChromium } from "./prerequisites.mjs";
import { ensurePreview } from "./preview.mjs";
import runCommand from "./runCommand.mjs";
import runJest from "./runJest.mjs";
import { ensureBackend } from "./startBackend.mjs";

// The emulator sends an open page a message for every write by anyone, and aborts
// the page's channel when they pile up. So browser tests run alone, after the others.
const PARALLEL_PROJECTS = ["unit", "rules", "functions", "acceptance"];

function planRuns(args) {
  if (args[0] === "--project") {
    return [{ projects: [args[1]], jestArgs: args.slice(2) }];
  }
  const jestArgs = args.length > 0 ? [...args, "--passWithNoTests"] : [];
  return [
    { projects: PARALLEL_PROJECTS, jestArgs },
    { projects: ["browser"], jestArgs },
    // Compares the indexes with every query so far, which needs an unfiltered run.
    ...(args.length === 0 ? [{ projects: ["indexes"], jestArgs }] : []),
  ];
}

await runCommand(async ({ addCleanup }) => {
  const runs = planRuns(process.argv.slice(2));
  const usesBrowser = ({ projects }) => projects.includes("browser");
  const needsPreview = runs.some(usesBrowser);

  if (needsPreview) findChromium();
  await Promise.all([
    ensureBackend({ addCleanup }),
    needsPreview && ensurePreview({ addCleanup }),
  ]);

  const exitCodes = [];
  for (const run of runs) {
    const workerArgs = usesBrowser(run) ? ["--runInBand"] : [];
    exitCodes.push(
      await runJest(
        [...run.jestArgs, ...workerArgs, "--selectProjects", ...run.projects],
        { addCleanup },
      ),
    );
  }
  return Math.max(...exitCodes);
});
