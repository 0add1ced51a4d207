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

  // Metro sends no header until the build ends, unless it may stream progress.
  const response = await fetch(PREVIEW_URL + bundlePath, {
    headers: { accept: "multipart/mixed" },
  });
  const body = await response.text();
  if (!/^X-Http-Status: 200/m.test(body) && /^X-Http-Status: /m.test(body)) {
    throw new CommandError(
      "The preview does not compile. See .cache/logs/preview.log",
    );
  }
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
