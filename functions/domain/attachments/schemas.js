import { createObjectSchema, ID_SCHEMA } from "../schemaParts.js";
import { CONTENT_TYPE_PATTERN } from "./contentTypes.js";
import {
  ATTACHMENT_KINDS,
  MAX_ATTACHMENT_COUNT,
  MAX_FILE_NAME_LENGTH,
} from "./limits.js";

const FILE_PROPERTIES = {
  kind: { type: "string", enum: ATTACHMENT_KINDS },
  fileName: { type: "string", minLength: 1, maxLength: MAX_FILE_NAME_LENGTH },
  sizeBytes: { type: "integer", minimum: 0 },
};

const OWNER_SCHEMA = {
  oneOf: [
    createObjectSchema({ type: { const: "form" }, taskId: ID_SCHEMA }),
    createObjectSchema({
      type: { const: "message" },
      employeeId: ID_SCHEMA,
      threadId: ID_SCHEMA,
      messageId: ID_SCHEMA,
    }),
  ],
};

const REQUIRED_UPLOAD_PROPERTIES = {
  attachmentId: ID_SCHEMA,
  owner: OWNER_SCHEMA,
  ...FILE_PROPERTIES,
  contentType: { type: "string", pattern: CONTENT_TYPE_PATTERN.source },
};

export const CREATE_UPLOAD_URL_SCHEMA = createObjectSchema(
  {
    ...REQUIRED_UPLOAD_PROPERTIES,
    retainedIds: {
      type: "array",
      items: ID_SCHEMA,
      maxItems: MAX_ATTACHMENT_COUNT,
    },
  },
  Object.keys(REQUIRED_UPLOAD_PROPERTIES),
);

export const ATTACHMENT_ID_SCHEMA = createObjectSchema({
  attachmentId: ID_SCHEMA,
});
