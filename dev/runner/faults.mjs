// Usage: npm run test:faults -- --seed N --actions N
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import runCommand, { CommandError } from "./runCommand.mjs";
import runJest from "./runJest.mjs";
import {
  checkBackendPrerequisites,
  isBackendRunning,
  startBackend,
} from "./startBackend.mjs";

const PROGRESS_INTERVAL_MS = 1000;

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: "string", default: "1" },
      actions: { type: "string", default: "1000" },
    },
  });
  for (const [name, value] of Object.entries(values)) {
    if (!/^[1-9]\d*$/.test(value)) {
      throw new CommandError(
        `--${name} must be a positive integer, received "${value}".`,
      );
    }
  }
  return values;
}

function printResult(resultFile) {
  if (fs.existsSync(resultFile)) {
    const { actionCount, faultCount, lostKeys, duplicatedKeys } = JSON.parse(
      fs.readFileSync(resultFile, "utf8"),
    );
    console.log(
      `${actionCount} actions, ${faultCount} faults, ${lostKeys.length} lost, ${duplicatedKeys.length} duplicated`,
    );
  }
}

await runCommand(async ({ addCleanup }) => {
  const { seed, actions } = parseOptions();
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), "crewline-faults-"),
  );
  const resultFile = path.join(outputDirectory, "result.json");
  addCleanup(() => fs.rmSync(outputDirectory, { recursive: true }));
  // Cleanups run in reverse, so the result is the last line.
  addCleanup(() => printResult(resultFile));
  // The test serves the callables itself, so the emulator's need no warm-up.
  if (!(await isBackendRunning())) {
    await checkBackendPrerequisites();
    await startBackend({ addCleanup });
  }

  fs.watchFile(resultFile, { interval: PROGRESS_INTERVAL_MS }, () =>
    printResult(resultFile),
  );
  return runJest(
    ["test/sync/faults", "--runInBand", "--selectProjects", "acceptance"],
    {
      addCleanup,
      env: {
        FAULT_SEED: seed,
        FAULT_ACTION_COUNT: actions,
        FAULT_RESULT_FILE: resultFile,
      },
    },
  );
});
