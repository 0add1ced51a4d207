import DomainError from "@crewline/functions/domain/DomainError";
import { listFormAttachments } from "@crewline/functions/domain/forms/answers";

import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

import { findStagedUri, getCachePath } from "./attachmentFiles";
import buildUploadInput from "./buildUploadInput";

const logger = createScopedLogger("uploads");

/** One attempt: signs a new URL, streams the staged file, confirms it, and moves it to the cache. */
export default async function sendUpload(item, context) {
  const { adapters, network, storage, setProgress } = context;
  const { owner, attachment } = item.payload;
  const attachmentId = attachment.id;

  const request = await network.callFunction("createUploadUrl", {
    ...buildUploadInput(item.payload),
    ...(await readRetainedIds(storage, owner)),
  });
  const uri = findStagedUri(adapters.files, attachment);

  if (!request.isUploaded) {
    if (!uri) {
      throw new DomainError(
        "fileMissing",
        `attachment ${attachmentId} has no staged file`,
      );
    }
    try {
      await transferFile(item.id, uri, request, context);
      // The confirmation is the verdict on a failed transfer too: the file arrived
      // after all, or it did not (a try), or the server is unreachable (not a try).
      await network.callFunction("confirmUpload", { attachmentId });
    } finally {
      setProgress(item.id, null);
    }
  }
  if (uri) await adapters.files.moveToCache(uri, getCachePath(attachment));
}

async function transferFile(
  itemId,
  uri,
  { url, headers },
  { adapters, setProgress, signal },
) {
  let reportedPercent = 0;
  function handleProgress(fraction) {
    const percent = Math.floor(fraction * 100);
    if (percent > reportedPercent) {
      reportedPercent = percent;
      setProgress(itemId, fraction);
    }
  }

  setProgress(itemId, 0);
  try {
    const { status } = await adapters.files.uploadFile(uri, {
      url,
      headers,
      signal,
      onProgress: handleProgress,
    });
    if (status >= 300)
      logger.logWarning(`PUT of ${itemId} returned status ${status}`);
  } catch (error) {
    if (signal.aborted) throw error;
    logger.logWarning(`PUT of ${itemId} failed: ${error.message}`);
  }
}

/** Names the draft's files, so that the server can reuse the slots of all others. */
async function readRetainedIds(storage, owner) {
  if (owner.type !== "form") return {};
  const draft = await storage.readValue(SECTIONS.formDrafts, owner.taskId);
  if (!draft) return {};
  const attachments = listFormAttachments(draft.fields, draft.values);
  return { retainedIds: attachments.map(({ id }) => id) };
}
