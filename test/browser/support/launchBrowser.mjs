import { chromium } from "playwright-core";

import { findChromium } from "../../../dev/runner/prerequisites.mjs";

export default function launchBrowser(extraArgs = []) {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      "--disable-quic",
      ...extraArgs,
    ],
  });
}
