import { createStore } from "zustand/vanilla";

import NetworkError from "~/network/NetworkError";
import { SECTIONS } from "~/storage/storageKeys";
import {
  deleteLocalFile,
  findLocalUri,
  getCachePath,
} from "~/sync/uploads/attachmentFiles";
import stageFile from "~/sync/uploads/stageFile";
import withdrawAttachments from "~/sync/uploads/withdrawAttachments";

const CAPTURE_TARGET_ID = "target";

/** Returns what a form answer or a message stores about a staged file. */
function toDescriptor({ id, kind, fileName, sizeBytes, durationMs }) {
  return { id, kind, fileName, sizeBytes, durationMs };
}

export default function createAttachmentsStore({
  adapters,
  network,
  queue,
  sender,
  storage,
}) {
  const { files, media } = adapters;
  const downloadsById = new Map();

  async function createDownloadUrl({ id }) {
    return (
      await network.callFunction("createDownloadUrl", { attachmentId: id })
    ).url;
  }

  async function downloadFile(attachment) {
    const url = await createDownloadUrl(attachment);
    try {
      return await files.downloadToCache(url, getCachePath(attachment));
    } catch (error) {
      throw new NetworkError(
        "downloadFailed",
        `download of attachment ${attachment.id} failed: ${error.message}`,
      );
    }
  }

  return createStore(() => ({
    createDownloadUrl,
    stageFile: (file) => stageFile(adapters, file),
    findLocalUri: (attachment) => findLocalUri(files, attachment),

    /**
     * Opens the picker `source` of the media adapter. Android may destroy the app
     * behind it, so `target` is stored first, for `recoverCapture`.
     */
    async pickFile(source, target) {
      await storage.writeValue(
        SECTIONS.pendingCapture,
        CAPTURE_TARGET_ID,
        target ?? {},
      );
      try {
        return await media[source]();
      } finally {
        await storage.removeValue(SECTIONS.pendingCapture, CAPTURE_TARGET_ID);
      }
    },

    /** Resolves to `{ target, file }` if the last process died in a picker, else null. `file` is null if the user cancelled. */
    async recoverCapture() {
      const target = await storage.readValue(
        SECTIONS.pendingCapture,
        CAPTURE_TARGET_ID,
      );
      if (!target?.route) return null;
      const result = await media.getPendingResult();
      await storage.removeValue(SECTIONS.pendingCapture, CAPTURE_TARGET_ID);
      return { target, file: result?.file ?? null };
    },

    /** `owner` is that of the createUploadUrl callable. Resolves to the file's descriptor. */
    async queueUpload(owner, stagedFile) {
      await queue.enqueueWrite(
        "uploadAttachment",
        { owner, attachment: stagedFile },
        stagedFile.id,
      );
      return toDescriptor(stagedFile);
    },

    /** Deletes a staged file whose upload was never queued. */
    discardStagedFile: (stagedFile) => deleteLocalFile(files, stagedFile),

    /** Withdraws a file after `queueUpload`: stops its upload, or deletes it from the server. */
    removeAttachment: (attachment) =>
      withdrawAttachments([attachment], { adapters, queue, sender }),

    retryUpload: ({ id }) => sender.retryItem(id),

    /** Resolves to a local URI, downloading the file into the cache if necessary. */
    async loadFile(attachment) {
      const { id } = attachment;
      const localUri = findLocalUri(files, attachment);
      if (localUri) return localUri;
      if (!downloadsById.has(id)) {
        downloadsById.set(
          id,
          downloadFile(attachment).finally(() => downloadsById.delete(id)),
        );
      }
      return downloadsById.get(id);
    },
  }));
}
