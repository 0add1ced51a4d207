import DomainError from "../../domain/DomainError.js";

/** `owner` is a result of resolveOwner. */
export function buildAttachment({ caller, input }, owner) {
  const { kind, fileName, contentType, sizeBytes } = input;
  return {
    ...owner,
    companyId: caller.companyId,
    uploaderId: caller.id,
    kind,
    fileName,
    contentType,
    sizeBytes,
    uploadState: "uploading",
    createdAt: Date.now(),
  };
}

/** Throws unless the stored `attachment` is the caller's and belongs to `owner`. */
export function assertSameUpload({ caller, input }, owner, attachment) {
  if (
    attachment.uploaderId !== caller.id ||
    attachment.ownerPath !== owner.ownerPath
  ) {
    throw new DomainError(
      "notAllowed",
      `attachment ${input.attachmentId} has another uploader or owner`,
    );
  }
}
