/** The input of the createUploadUrl and cancelUpload callables. */
export default function buildUploadInput({ owner, attachment }) {
  const { id, kind, fileName, contentType, sizeBytes } = attachment;
  return { attachmentId: id, owner, kind, fileName, contentType, sizeBytes };
}
