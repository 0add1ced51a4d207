import { PORTS } from "../ports.mjs";
import { isPortInUse } from "./prerequisites.mjs";
import reportProgress from "./reportProgress.mjs";
import { CommandError } from "./runCommand.mjs";
import startMetro from "./startMetro.mjs";

export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;

/** Requests the preview's bundle, so that the first page load does not wait for Metro. */
export async function buildPreviewBundle() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) {
    throw new CommandError(
      `Port ${PORTS.preview} (preview) is in use by another program.`,
    );
  }

  // A multipart response streams progress, so a cold build cannot exceed fetch's header timeout.
  const bundleUrl = PREVIEW_URL + bundlePath;
  await (
    await fetch(bundleUrl, { headers: { accept: "multipart/mixed" } })
  ).arrayBuffer();

  const response = await fetch(bundleUrl);
  if (!response.ok) {
    const { message } = await response.json();
    throw new CommandError(
      `The preview does not compile: ${message.split("\n")[0]}`,
    );
  }
  await response.arrayBuffer();
}

/** Uses the preview of a running `npm run dev`, or else starts one. */
export async function ensurePreview({ addCleanup }) {
  if (!(await isPortInUse(PORTS.preview))) {
    const metro = startMetro({ entryName: "preview" });
    addCleanup(metro.stop);
    await metro.ready;
  }
  await reportProgress("Building the browser preview", buildPreviewBundle());
}
