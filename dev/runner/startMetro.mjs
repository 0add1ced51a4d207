import { LOOPBACK_HOST, PORTS } from "../ports.mjs";
import startProcess from "./startProcess.mjs";

/** Serves the entry in `dev/<entryName>` ("phone" or "preview"). Returns the handle of startProcess. */
export default function startMetro({ entryName, host = LOOPBACK_HOST }) {
  return startProcess({
    name: entryName,
    command: process.execPath,
    args: [
      "node_modules/expo/bin/cli",
      "start",
      `dev/${entryName}`,
      "--port",
      String(PORTS[entryName]),
      host === LOOPBACK_HOST ? "--localhost" : "--lan",
      ...(entryName === "phone" ? ["--dev-client"] : []),
    ],
    env: {
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
    },
    readyPattern: /Waiting on /,
  });
}
