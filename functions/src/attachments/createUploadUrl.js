import assertAttachmentSize from "../../domain/attachments/assertAttachmentSize.js";
import { isContentTypeOfKind } from "../../domain/attachments/contentTypes.js";
import DomainError from "../../domain/DomainError.js";
import getBucketFile from "./getBucketFile.js";
import reserveSlot from "./reserveSlot.js";

// Cloud Storage checks the expiry when a request starts, so a slower transfer still completes.
const UPLOAD_URL_LIFETIME_MS = 15 * 60_000;

/** Returns `{ isUploaded: true }`, or the `url` and `headers` of one PUT request. */
export default async function createUploadUrl(context) {
  const { firestore, input } = context;
  assertAttachmentSize(input);
  if (!isContentTypeOfKind(input.contentType, input.kind)) {
    throw new DomainError(
      "invalidInput",
      `contentType ${input.contentType} is not of kind ${input.kind}`,
    );
  }

  const { attachment, evictedId } = await firestore.runTransaction(
    (transaction) => reserveSlot({ ...context, transaction }),
  );
  if (evictedId) {
    const evictedFile = await getBucketFile(context, evictedId);
    await evictedFile.delete({ ignoreNotFound: true });
  }
  if (attachment.uploadState === "done") return { isUploaded: true };
  // A cancelled record holds no slot.
  if (attachment.uploadState === "cancelled") {
    throw new DomainError(
      "notFound",
      `attachment ${input.attachmentId} has uploadState cancelled`,
    );
  }

  const { contentType, sizeBytes } = attachment;
  const extensionHeaders = {
    "x-goog-content-length-range": `${sizeBytes},${sizeBytes}`,
    // Create-only: an unexpired URL cannot replace a confirmed file.
    "x-goog-if-generation-match": "0",
  };
  const file = await getBucketFile(context, input.attachmentId);
  const [url] = await file.getSignedUrl({
    version: "v4",
    action: "write",
    expires: Date.now() + UPLOAD_URL_LIFETIME_MS,
    contentType,
    extensionHeaders,
  });
  return {
    isUploaded: false,
    url,
    headers: { "content-type": contentType, ...extensionHeaders },
  };
}
