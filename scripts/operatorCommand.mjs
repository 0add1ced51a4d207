import { parseArgs } from "node:util";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

const MAX_SEAT_LIMIT = 100_000;

export function createOptionError(name, value, expectation) {
  return new Error(`--${name} "${value}" is not ${expectation}`);
}

export function parseSeatLimit(text) {
  if (!/^[1-9]\d*$/.test(text) || Number(text) > MAX_SEAT_LIMIT) {
    throw createOptionError(
      "seats",
      text,
      `an integer from 1 to ${MAX_SEAT_LIMIT}`,
    );
  }
  return Number(text);
}

/**
 * Parses the command line, calls `execute(firestore, values)` with the
 * project that `--project` names, and prints the string that it returns.
 */
export async function runOperatorCommand({ usage, execute, ...definition }) {
  try {
    const values = parseOptions(definition);
    if (values.help) {
      console.log(usage);
      return;
    }
    const app = initializeApp({ projectId: values.project });
    try {
      console.log(await execute(getFirestore(app), values));
    } finally {
      await deleteApp(app);
    }
  } catch (error) {
    console.error(`Error: ${error.message}\nRun with --help for usage.`);
    process.exitCode = 1;
  }
}

function parseOptions({ options, requiredNames }) {
  const { values } = parseArgs({
    options: {
      ...options,
      project: { type: "string" },
      help: { type: "boolean" },
    },
  });
  const missingNames = ["project", ...requiredNames].filter(
    (name) => !values[name]?.trim(),
  );
  if (missingNames.length > 0 && !values.help) {
    throw new Error(`missing --${missingNames.join(", --")}`);
  }
  return values;
}
