// Usage: npm run android|ios [-- --lan] [arguments of `expo run`]
// Builds and installs the development build, which loads dev/phone from `npm run dev`.
import { spawnSync } from "node:child_process";

import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import findLanAddress from "./findLanAddress.mjs";
import { ROOT_DIRECTORY } from "./paths.mjs";
import { isPortInUse } from "./prerequisites.mjs";
import runCommand, { CommandError } from "./runCommand.mjs";

const FORWARDED_PORTS = [
  PORTS.auth,
  PORTS.firestore,
  PORTS.functions,
  PORTS.backend,
];

/** Makes this computer's loopback ports reachable on the Android device's own loopback. */
function forwardAndroidPorts() {
  for (const port of FORWARDED_PORTS) {
    const { status } = spawnSync(
      "adb",
      ["reverse", `tcp:${port}`, `tcp:${port}`],
      { stdio: ["ignore", "ignore", "inherit"] },
    );
    if (status !== 0) {
      throw new CommandError(
        `adb could not forward port ${port}. Put adb on PATH and attach one device, or choose one with ANDROID_SERIAL.`,
      );
    }
  }
}

await runCommand(async () => {
  const [platform, ...args] = process.argv.slice(2);
  const isLan = args.includes("--lan");
  if (!(await isPortInUse(PORTS.phone))) {
    throw new CommandError("Start `npm run dev` in another terminal first.");
  }

  const { status } = spawnSync(
    process.execPath,
    [
      "node_modules/expo/bin/cli",
      `run:${platform}`,
      "--no-bundler",
      ...args.filter((arg) => arg !== "--lan"),
    ],
    {
      cwd: ROOT_DIRECTORY,
      stdio: "inherit",
      env: {
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: isLan
          ? findLanAddress()
          : LOOPBACK_HOST,
      },
    },
  );
  if (status === 0 && platform === "android" && !isLan) forwardAndroidPorts();
  return status ?? 1;
});
