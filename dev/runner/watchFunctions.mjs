import fs from "node:fs";
import path from "node:path";

import { watch } from "chokidar";

import { ROOT_DIRECTORY } from "./paths.mjs";

/**
 * Reloads the emulated functions after an edit under functions/, and returns a
 * function that stops watching. The emulator itself watches only dev/functions.
 */
export default function watchFunctions() {
  const entryPath = path.join(ROOT_DIRECTORY, "dev/functions/index.js");
  const watcher = watch(path.join(ROOT_DIRECTORY, "functions"), {
    ignoreInitial: true,
    ignored: /node_modules|\.test\.js$/,
  });
  watcher.on("all", () => fs.utimesSync(entryPath, new Date(), new Date()));
  return () => watcher.close();
}
