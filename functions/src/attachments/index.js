import {
  ATTACHMENT_ID_SCHEMA,
  CREATE_UPLOAD_URL_SCHEMA,
} from "../../domain/attachments/schemas.js";
import { ROLES } from "../../domain/roles.js";
import defineCallable from "../callable/defineCallable.js";
import cancelUpload from "./cancelUpload.js";
import confirmUpload from "./confirmUpload.js";
import createDownloadUrl from "./createDownloadUrl.js";
import createUploadUrl from "./createUploadUrl.js";
import removeAttachment from "./removeAttachment.js";

/** `dependencies.getBucket()` resolves to the Cloud Storage bucket. */
export default function createAttachmentFunctions(dependencies) {
  const defineMemberCallable = (schema, handleRequest) =>
    defineCallable(dependencies, { roles: ROLES, schema, handleRequest });

  return {
    createUploadUrl: defineMemberCallable(
      CREATE_UPLOAD_URL_SCHEMA,
      createUploadUrl,
    ),
    confirmUpload: defineMemberCallable(ATTACHMENT_ID_SCHEMA, confirmUpload),
    cancelUpload: defineMemberCallable(CREATE_UPLOAD_URL_SCHEMA, cancelUpload),
    createDownloadUrl: defineMemberCallable(
      ATTACHMENT_ID_SCHEMA,
      createDownloadUrl,
    ),
    removeAttachment: defineMemberCallable(
      ATTACHMENT_ID_SCHEMA,
      removeAttachment,
    ),
  };
}
