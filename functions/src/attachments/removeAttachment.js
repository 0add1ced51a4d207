import DomainError from "../../domain/DomainError.js";
import getBucketFile from "./getBucketFile.js";
import listCommittedIds from "./listCommittedIds.js";

/** Deletes a file that its uploader took out of a draft. A repeat succeeds. */
export default async function removeAttachment(context) {
  const { firestore, input } = context;
  await firestore.runTransaction((transaction) =>
    deleteRecord({ ...context, transaction }),
  );
  const file = await getBucketFile(context, input.attachmentId);
  await file.delete({ ignoreNotFound: true });
  return {};
}

async function deleteRecord(context) {
  const { firestore, transaction, caller, input } = context;
  const { attachmentId } = input;
  const attachmentRef = firestore.doc(`attachments/${attachmentId}`);
  const attachment = (await transaction.get(attachmentRef)).data();
  if (!attachment) return;

  if (attachment.uploaderId !== caller.id) {
    throw new DomainError(
      "notAllowed",
      `user ${caller.id} did not upload attachment ${attachmentId}`,
    );
  }
  if ((await listCommittedIds(context, attachment)).includes(attachmentId)) {
    throw new DomainError(
      "attachmentInUse",
      `${attachment.ownerPath} refers to attachment ${attachmentId}`,
    );
  }
  transaction.delete(attachmentRef);
}
