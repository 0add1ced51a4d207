import { deleteLocalFile } from "./attachmentFiles";

/** Takes back files that no sent form or message refers to: stops their uploads, or deletes them from the server. */
export default async function withdrawAttachments(
  attachments,
  { adapters, queue, sender },
) {
  for (const attachment of attachments) {
    if (queue.getItem(attachment.id)) {
      await sender.cancelItem(attachment.id);
    } else {
      await queue.enqueueWrite("removeAttachment", { attachment });
    }
    deleteLocalFile(adapters.files, attachment);
  }
}
