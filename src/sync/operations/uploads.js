import { deleteLocalFile } from "../uploads/attachmentFiles";
import buildUploadInput from "../uploads/buildUploadInput";
import sendUpload from "../uploads/sendUpload";

// One group per file, so a failed video does not hold up the photo after it.
const getGroupKeys = ({ attachment }) => [`attachment:${attachment.id}`];

export default {
  /** The item's id is the attachment's. */
  uploadAttachment: {
    lane: "uploads",
    getGroupKeys,
    sendItem: sendUpload,
    async handleDiscarded({ payload }, { adapters, queue }) {
      deleteLocalFile(adapters.files, payload.attachment);
      await queue.enqueueWrite("cancelUpload", payload);
    },
    describeItem: ({ attachment }, t) => ({
      icon: "cloud-upload-outline",
      title: attachment.fileName,
      detail: t(`attachments.queue.upload.${attachment.kind}`),
    }),
  },

  /** Tells the readers of a form or message that its file will not arrive. */
  cancelUpload: {
    lane: "uploads",
    isAutomatic: true,
    getGroupKeys,
    sendItem: ({ payload }, { network }) =>
      network.callFunction("cancelUpload", buildUploadInput(payload)),
    describeItem: ({ attachment }, t) => ({
      icon: "cloud-cancel-outline",
      title: attachment.fileName,
      detail: t("attachments.queue.cancel"),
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
