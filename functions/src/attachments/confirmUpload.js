import DomainError from "../../domain/DomainError.js";
import getAttachment from "./getAttachment.js";
import getBucketFile from "./getBucketFile.js";

const HTTP_NOT_FOUND = 404;

/** Sets `uploadState` to `done` once the stored object has the declared size. */
export default async function confirmUpload(context) {
  const { firestore, caller, input } = context;
  const { attachmentId } = input;
  const { sizeBytes } = await getAttachment(
    context,
    ({ uploaderId }) => uploaderId === caller.id,
  );

  const file = await getBucketFile(context, attachmentId);
  const storedSizeBytes = await getStoredSize(file);
  if (storedSizeBytes !== sizeBytes) {
    // Uploads are create-only, so a wrong object would block the next attempt.
    if (storedSizeBytes !== null) await file.delete({ ignoreNotFound: true });
    throw new DomainError(
      "uploadIncomplete",
      `stored size ${storedSizeBytes} of attachment ${attachmentId} differs from sizeBytes ${sizeBytes}`,
    );
  }
  await firestore
    .doc(`attachments/${attachmentId}`)
    .update({ uploadState: "done" });
  return {};
}

async function getStoredSize(file) {
  try {
    const [metadata] = await file.getMetadata();
    return Number(metadata.size);
  } catch (error) {
    if (error.code === HTTP_NOT_FOUND) return null;
    throw error;
  }
}
