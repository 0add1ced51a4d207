import {
  allowNull,
  createObjectSchema,
  ID_SCHEMA,
  INSTANT_SCHEMA,
  LAT_SCHEMA,
  LNG_SCHEMA,
} from "../schemaParts.js";

const TASK_SUBTYPES = ["general", "address"];
export const MAX_WINDOW_DAYS = 7;
export const MAX_TASKS_PER_CALL = 200;

/** Maximum length of each text field. */
export const MAX_LENGTHS = {
  title: 120,
  description: 4000,
  address: 300,
  contactName: 120,
  contactPhone: 40,
};

/** Every field that a dispatcher edits, with its value in a blank task. */
export const DEFAULT_TASK_FIELDS = {
  assigneeId: null,
  title: "",
  description: null,
  subtype: "general",
  address: null,
  lat: null,
  lng: null,
  scheduledDate: null,
  plannedStart: null,
  plannedEnd: null,
  contactName: null,
  contactPhone: null,
  nfcTagId: null,
  formTemplateId: null,
};

export const EDITABLE_FIELDS = Object.keys(DEFAULT_TASK_FIELDS);

const TEXT_SCHEMA = { type: "string" };

// The schemas check types. findTaskErrors checks what a user can get wrong.
const FIELD_SCHEMAS = {
  assigneeId: allowNull(ID_SCHEMA),
  title: TEXT_SCHEMA,
  description: allowNull(TEXT_SCHEMA),
  subtype: { enum: TASK_SUBTYPES },
  address: allowNull(TEXT_SCHEMA),
  lat: allowNull(LAT_SCHEMA),
  lng: allowNull(LNG_SCHEMA),
  scheduledDate: TEXT_SCHEMA,
  plannedStart: allowNull(INSTANT_SCHEMA),
  plannedEnd: allowNull(INSTANT_SCHEMA),
  contactName: allowNull(TEXT_SCHEMA),
  contactPhone: allowNull(TEXT_SCHEMA),
  nfcTagId: allowNull(ID_SCHEMA),
  formTemplateId: allowNull(ID_SCHEMA),
};

export const NEW_TASK_SCHEMA = createObjectSchema(
  { id: ID_SCHEMA, ...FIELD_SCHEMAS },
  ["id", "title", "scheduledDate"],
);

export const TASK_CHANGES_SCHEMA = createObjectSchema(FIELD_SCHEMAS, []);
