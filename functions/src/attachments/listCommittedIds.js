import { listFormAttachments } from "../../domain/forms/answers.js";

/** Returns the attachment ids that the submitted response or sent message at `ownerPath` refers to. */
export default async function listCommittedIds(
  { firestore, transaction },
  { ownerType, ownerPath },
) {
  const owner = (await transaction.get(firestore.doc(ownerPath))).data();
  if (!owner) return [];
  if (ownerType === "message") return owner.attachments.map(({ id }) => id);
  return owner.submitted
    ? listFormAttachments(owner.fields, owner.values).map(({ id }) => id)
    : [];
}
