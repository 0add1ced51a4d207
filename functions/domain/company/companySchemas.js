import { NAME_SCHEMA, PHONE_SCHEMA } from "../accounts/accountSchemas.js";
import { TEMPLATE_SCHEMA } from "../forms/schemas.js";
import {
  allowNull,
  createObjectSchema,
  ID_SCHEMA,
  LAT_SCHEMA,
  LNG_SCHEMA,
} from "../schemaParts.js";
import { STATUS_LIST_SCHEMA } from "./statuses.js";

export const COMPANY_UPDATE_SCHEMA = createObjectSchema({
  changes: {
    ...createObjectSchema(
      {
        name: NAME_SCHEMA,
        dispatchPhone: PHONE_SCHEMA,
        statuses: STATUS_LIST_SCHEMA,
      },
      [],
    ),
    minProperties: 1,
  },
});

export const NFC_TAG_SCHEMA = createObjectSchema({
  tagId: ID_SCHEMA,
  uid: { type: "string", maxLength: 64, pattern: "\\S" },
  label: NAME_SCHEMA,
  lat: allowNull(LAT_SCHEMA),
  lng: allowNull(LNG_SCHEMA),
  archived: { type: "boolean" },
});

export const FORM_TEMPLATE_SCHEMA = createObjectSchema({
  templateId: ID_SCHEMA,
  ...TEMPLATE_SCHEMA.properties,
  archived: { type: "boolean" },
});
