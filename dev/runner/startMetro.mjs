import { PORTS } from "../ports.mjs";
import startProcess from "./startProcess.mjs";

/** Serves the entry in `dev/<entryName>` ("phone" or "preview"). Returns the handle of startProcess. */
export default function startMetro({ entryName, isLan = false }) {
  return startProcess({
    name: entryName,
    command: process.execPath,
    args: [
      "node_modules/expo/bin/cli",
      "start",
      `dev/${entryName}`,
      "--port",
      String(PORTS[entryName]),
      isLan ? "--lan" : "--localhost",
      ...(entryName === "phone" ? ["--dev-client"] : []),
    ],
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    readyPattern: /Waiting on /,
  });
}
