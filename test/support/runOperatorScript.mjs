import { execFile } from "node:child_process";

import { PROJECT_ID } from "../../dev/ports.mjs";
import emulatorEnvironment from "../../dev/runner/emulatorEnvironment.mjs";

/** Runs scripts/`name`.mjs on the emulators. An option whose value is `true` is a flag. */
export default function runOperatorScript(name, options) {
  const optionArguments = Object.entries({ project: PROJECT_ID, ...options })
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => (value === true ? `--${key}` : `--${key}=${value}`));

  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [`scripts/${name}.mjs`, ...optionArguments],
      { env: { ...process.env, ...emulatorEnvironment } },
      (error, stdout, stderr) =>
        resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

export function buildCompanyOptions(overrides) {
  return {
    name: "Harbour Lifts",
    country: "GB",
    "time-zone": "Europe/London",
    seats: "5",
    "admin-name": "Ada Quinn",
    ...overrides,
  };
}
