// Usage: npm run check:native [-- prebuild|export]
// Checks the generated native projects and the production bundles. Needs no native SDK.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import checkExport from "./nativeChecks/checkExport.mjs";
import checkPrebuild from "./nativeChecks/checkPrebuild.mjs";

const CHECKS = { prebuild: checkPrebuild, export: checkExport };

const requestedNames = process.argv.slice(2);
const unknownName = requestedNames.find((name) => !(name in CHECKS));
if (unknownName) {
  console.error(`Unknown check "${unknownName}". Expected prebuild or export.`);
  process.exit(1);
}

for (const name of requestedNames.length > 0
  ? requestedNames
  : Object.keys(CHECKS)) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `crewline-${name}-`));
  try {
    console.log(`Checking expo ${name}...`);
    CHECKS[name](outputDirectory);
    console.log(`expo ${name}: passed`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
