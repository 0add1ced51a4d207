import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import readline from "node:readline";
import { stripVTControlCharacters } from "node:util";

import { LOG_DIRECTORY, ROOT_DIRECTORY } from "./paths.mjs";
import { CommandError } from "./runCommand.mjs";

// The Firebase CLI waits up to 60 s for running functions, and only then stops Java.
const STOP_TIMEOUT_MS = 90_000;

/**
 * Starts a server process whose output goes to `.cache/logs/<name>.log`.
 * `ready` resolves at the first line that matches `readyPattern`, and rejects
 * at one that matches `failurePattern`. `failure` rejects when the process ends.
 */
export default function startProcess({
  name,
  command,
  args,
  env,
  readyPattern,
  failurePattern,
}) {
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const logStream = fs.createWriteStream(logPath);

  // A process group of its own receives Ctrl-C once, from stop(). A second
  // signal makes the Firebase CLI exit without stopping its Java process.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ["ignore", "pipe", "pipe"],
    detached: true,
  });
  const exit = new Promise((resolve) => child.once("exit", resolve));
  const failure = exit.then(() => {
    throw new CommandError(`The ${name} process stopped. See ${logPath}`);
  });

  const ready = new Promise((resolve, reject) => {
    failure.catch(reject);
    for (const input of [child.stdout, child.stderr]) {
      readline.createInterface({ input }).on("line", (coloredLine) => {
        const line = stripVTControlCharacters(coloredLine);
        logStream.write(`${line}\n`);
        if (readyPattern.test(line)) resolve();
        if (failurePattern?.test(line)) {
          reject(
            new CommandError(
              `The ${name} process failed to start. See ${logPath}`,
            ),
          );
        }
      });
    }
  });

  async function stopProcess() {
    if (child.exitCode !== null || child.signalCode !== null) return;
    process.kill(-child.pid, "SIGINT");
    const timer = setTimeout(
      () => process.kill(-child.pid, "SIGKILL"),
      STOP_TIMEOUT_MS,
    );
    await exit;
    clearTimeout(timer);
  }

  return { ready, failure, stop: stopProcess };
}
