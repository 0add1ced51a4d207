import { createObjectSchema } from "../schemaParts.js";
import { FIELD_TYPES } from "./fieldTypes.js";
import {
  MAX_FIELD_COUNT,
  MAX_LABEL_LENGTH,
  MAX_OPTION_COUNT,
  MAX_OPTION_LENGTH,
  MAX_TEMPLATE_NAME_LENGTH,
} from "./limits.js";

const FIELD_SCHEMA = createObjectSchema({
  // A key is a react-hook-form name, in which a dot would start a nested path.
  key: { type: "string", pattern: "^[A-Za-z0-9][\\w-]{0,63}$" },
  label: { type: "string", maxLength: MAX_LABEL_LENGTH },
  type: { type: "string", enum: FIELD_TYPES },
  required: { type: "boolean" },
  options: {
    type: "array",
    items: { type: "string", maxLength: MAX_OPTION_LENGTH },
    maxItems: MAX_OPTION_COUNT,
  },
});

const FIELDS_SCHEMA = {
  type: "array",
  items: FIELD_SCHEMA,
  maxItems: MAX_FIELD_COUNT,
};

/** Types and upper limits. `findTemplateErrors` holds the rules that an author can break. */
export const TEMPLATE_SCHEMA = createObjectSchema({
  name: { type: "string", maxLength: MAX_TEMPLATE_NAME_LENGTH },
  fields: FIELDS_SCHEMA,
});
