import { deleteLocalFile } from "../uploads/attachmentFiles";
import sendUpload from "../uploads/sendUpload";

// One group per file, so a failed video does not hold up the photo after it.
const getGroupKeys = ({ attachment }) => [`attachment:${attachment.id}`];

export default {
  /** The item's id is the attachment's. */
  uploadAttachment: {
    lane: "uploads",
    getGroupKeys,
    sendItem: sendUpload,
    handleDiscarded: ({ payload }, { adapters }) =>
      deleteLocalFile(adapters.files, payload.attachment),
    describeItem: ({ attachment }, t) => ({
      icon: "cloud-upload-outline",
      title: attachment.fileName,
      detail: t(`attachments.queue.upload.${attachment.kind}`),
    }),
  },

  removeAttachment: {
    lane: "uploads",
    getGroupKeys,
    sendItem: ({ payload }, { network }) =>
      network.callFunction("removeAttachment", {
        attachmentId: payload.attachment.id,
      }),
    describeItem: ({ attachment }, t) => ({
      icon: "delete-outline",
      title: attachment.fileName,
      detail: t("attachments.queue.remove"),
    }),
  },
};
