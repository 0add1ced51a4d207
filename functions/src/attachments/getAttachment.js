import DomainError from "../../domain/DomainError.js";

/** Reads the record of `input.attachmentId` if `isPermitted(record)`; a refusal reveals nothing about it. */
export default async function getAttachment(
  { firestore, caller, input },
  isPermitted,
) {
  const snapshot = await firestore
    .doc(`attachments/${input.attachmentId}`)
    .get();
  const attachment = snapshot.data();
  if (attachment?.companyId !== caller.companyId || !isPermitted(attachment)) {
    throw new DomainError(
      "notFound",
      `attachment ${input.attachmentId} does not exist for user ${caller.id}`,
    );
  }
  return attachment;
}
