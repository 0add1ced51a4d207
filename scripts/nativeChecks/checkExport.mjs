import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import runExpo, { ROOT_DIRECTORY } from "./runExpo.mjs";

const PLATFORMS = ["android", "ios"];
const MAX_ANDROID_BYTECODE_BYTES = 10 * 1024 * 1024;
// Source map paths are relative to the project root and start with a slash.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;
// The Hermes compiler in npm has no build for Linux on Arm.
const HAS_HERMES_COMPILER = !(
  process.platform === "linux" && process.arch === "arm64"
);

const readJson = (filePath) => JSON.parse(readFileSync(filePath, "utf8"));

function checkSources(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  assert.ok(
    sources.includes("/src/platform/createAdapters.js"),
    `The ${platform} bundle lacks src/platform/createAdapters.js`,
  );
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(", ")}`,
  );
}

/** Exports the production entry for both platforms and checks the bundles' sources and size. */
export default function checkExport(outputDirectory) {
  runExpo(
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      ...(HAS_HERMES_COMPILER ? [] : ["--no-bytecode"]),
      "--source-maps",
      // Metro's default is a single worker on two cores.
      `--max-workers=${availableParallelism()}`,
      "--output-dir",
      outputDirectory,
    ],
    ROOT_DIRECTORY,
  );
  const { fileMetadata } = readJson(
    path.join(outputDirectory, "metadata.json"),
  );
  const getBundlePath = (platform) =>
    path.join(outputDirectory, fileMetadata[platform].bundle);
  PLATFORMS.forEach((platform) =>
    checkSources(platform, getBundlePath(platform)),
  );

  if (!HAS_HERMES_COMPILER) {
    console.log(
      "Android bytecode size: not checked, because this platform has no Hermes compiler",
    );
    return;
  }
  const sizeBytes = statSync(getBundlePath("android")).size;
  console.log(
    `Android bytecode size: ${(sizeBytes / 1024 / 1024).toFixed(1)} MB`,
  );
  assert.ok(
    sizeBytes < MAX_ANDROID_BYTECODE_BYTES,
    `sizeBytes ${sizeBytes} exceeds MAX_ANDROID_BYTECODE_BYTES ${MAX_ANDROID_BYTECODE_BYTES}`,
  );
}
