import assertAttachmentSize from "@crewline/functions/domain/attachments/assertAttachmentSize";
import { resolveContentType } from "@crewline/functions/domain/attachments/contentTypes";
import { MAX_FILE_NAME_LENGTH } from "@crewline/functions/domain/attachments/limits";
import DomainError from "@crewline/functions/domain/DomainError";

import createId from "~/lib/createId";

import { getStagedPath } from "./attachmentFiles";

/**
 * Moves a picked or recorded file from the cache into the document directory,
 * resizing a photo first. Resolves to its descriptor plus `contentType`.
 */
export default async function stageFile({ files, media }, pickedFile) {
  let file = pickedFile;
  try {
    if (file.kind === "photo" && file.sizeBytes > 0) {
      file = await media.resizePhoto(pickedFile);
    }
    assertAttachmentSize(file);
    const stagedFile = {
      id: createId(),
      kind: file.kind,
      fileName: Array.from(file.name).slice(-MAX_FILE_NAME_LENGTH).join(""),
      sizeBytes: file.sizeBytes,
      durationMs: file.durationMs,
      contentType: resolveContentType(file.mimeType, file.kind),
    };
    await files.moveToDocuments(file.uri, getStagedPath(stagedFile));
    return stagedFile;
  } catch (error) {
    throw error instanceof DomainError
      ? error
      : new DomainError(
          "fileUnreadable",
          `staging ${file.uri} failed: ${error.message}`,
        );
  } finally {
    // Both are the app's own copies in the cache, never the user's originals.
    files.deleteFile(pickedFile.uri);
    files.deleteFile(file.uri);
  }
}
