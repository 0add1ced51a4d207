import { spawnSync } from "node:child_process";
import net from "node:net";

import which from "which";

import { PORTS } from "../ports.mjs";
import { CommandError } from "./runCommand.mjs";

export function checkEmulatorPrograms() {
  if (!which.sync("firebase", { nothrow: true })) {
    throw new CommandError(
      "The Firebase CLI is not on PATH. Install it with: npm install --global firebase-tools",
    );
  }
  // macOS ships a `java` placeholder, so its presence on PATH proves nothing.
  if (spawnSync("java", ["-version"]).status !== 0) {
    throw new CommandError(
      "Java is not installed. The Firestore emulator needs it: install JDK 21 or later.",
    );
  }
}

export function isPortInUse(port) {
  return new Promise((resolve) => {
    const socket = net.connect({ port, host: "localhost" });
    socket.once("error", () => resolve(false));
    socket.once("connect", () => {
      socket.destroy();
      resolve(true);
    });
  });
}

/** `portNames` are keys of PORTS. */
export async function checkPortsAreFree(portNames) {
  for (const name of portNames) {
    if (await isPortInUse(PORTS[name])) {
      throw new CommandError(
        `Port ${PORTS[name]} (${name}) is in use. Stop the program that listens on it and try again.`,
      );
    }
  }
}

/** Returns the path of the browser for tests: CHROMIUM_PATH, or Chromium or Chrome on PATH. */
export function findChromium() {
  const executablePath = [
    process.env.CHROMIUM_PATH,
    "chromium",
    "chromium-browser",
    "google-chrome",
  ]
    .map((name) => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new CommandError(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.",
    );
  }
  return executablePath;
}
