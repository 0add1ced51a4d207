import assertAttachmentCount from "../../domain/attachments/assertAttachmentCount.js";
import { MAX_ATTACHMENT_COUNT } from "../../domain/attachments/limits.js";
import listCommittedIds from "./listCommittedIds.js";
import resolveOwner from "./resolveOwner.js";
import { assertSameUpload, buildAttachment } from "./uploadRecords.js";

/**
 * Creates the attachment record in `context.transaction`, or returns the one
 * that an earlier attempt created. `evictedId` names a record that was deleted
 * to make room, or is null.
 */
export default async function reserveSlot(context) {
  const { firestore, transaction, caller, input } = context;
  const { attachmentId } = input;
  const attachments = firestore.collection("attachments");
  const owner = await resolveOwner(context, input.owner);

  const existing = (
    await transaction.get(attachments.doc(attachmentId))
  ).data();
  if (existing) {
    assertSameUpload(context, owner, existing);
    return { attachment: existing, evictedId: null };
  }

  const siblings = await transaction.get(
    attachments
      .where("ownerPath", "==", owner.ownerPath)
      .where("uploaderId", "==", caller.id),
  );
  const siblingIds = siblings.docs
    .filter((sibling) => sibling.get("uploadState") !== "cancelled")
    .map(({ id }) => id);
  const evictedId = await findOrphanId(context, owner, siblingIds);
  assertAttachmentCount(siblingIds.length + (evictedId ? 0 : 1));

  const attachment = buildAttachment(context, owner);
  if (evictedId) transaction.delete(attachments.doc(evictedId));
  transaction.create(attachments.doc(attachmentId), attachment);
  return { attachment, evictedId };
}

/**
 * A file can outlive its draft, for example when the app is reinstalled. When
 * every slot is taken, returns a file that the stored owner does not refer to,
 * or, before the owner is stored, the caller's draft (`input.retainedIds`).
 */
async function findOrphanId(context, owner, siblingIds) {
  if (siblingIds.length < MAX_ATTACHMENT_COUNT) return null;
  const committedIds = await listCommittedIds(context, owner);
  const usedIds =
    committedIds.length > 0 ? committedIds : context.input.retainedIds;
  if (!usedIds) return null;
  return siblingIds.find((id) => !usedIds.includes(id)) ?? null;
}
