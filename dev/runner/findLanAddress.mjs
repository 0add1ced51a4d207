import os from "node:os";

import { CommandError } from "./runCommand.mjs";

/** This computer's address on the local network. REACT_NATIVE_PACKAGER_HOSTNAME chooses among several. */
export default function findLanAddress() {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(os.networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  if (!address) {
    throw new CommandError(
      "--lan needs a network, and this computer is not connected to one.",
    );
  }
  return address;
}
