import {
  allowNull,
  createObjectSchema,
  ID_SCHEMA,
  LAT_SCHEMA,
  LNG_SCHEMA,
} from "../../domain/schemaParts.js";
import { ASSIGNEE_EVENTS, PROBLEM_KINDS } from "../../domain/tasks/history.js";
import { WORKFLOW_STATUSES } from "../../domain/tasks/statuses.js";

const MAX_ENTRY_COUNT = 50;

// Types only, and looser than firestore.rules: work that fails this schema too cannot be stored at all.
const TEXT = { type: "string" };
const NUMBER = { type: "number" };
const BOOLEAN = { type: "boolean" };
const STATUS = { enum: [...WORKFLOW_STATUSES, null] };

const HISTORY_ENTRY_SCHEMA = {
  type: "object",
  properties: {
    id: ID_SCHEMA,
    event: { enum: ASSIGNEE_EVENTS },
    fromStatus: STATUS,
    toStatus: STATUS,
    nfcUid: allowNull(TEXT),
    nfcMatch: allowNull(BOOLEAN),
    problemKind: { enum: [...PROBLEM_KINDS, null] },
    note: allowNull(TEXT),
    assigneeName: { type: "null" },
    changedFields: { type: "null" },
    lat: allowNull(LAT_SCHEMA),
    lng: allowNull(LNG_SCHEMA),
    accuracyM: allowNull(NUMBER),
    isMocked: allowNull(BOOLEAN),
    distanceM: allowNull(NUMBER),
    at: NUMBER,
  },
  required: ["id", "event", "at"],
};

const FORM_RESPONSE_SCHEMA = {
  type: ["object", "null"],
  properties: {
    templateId: TEXT,
    templateName: TEXT,
    fields: { type: "array", items: { type: "object" } },
    values: { type: "object" },
    submitted: BOOLEAN,
    submittedAt: allowNull(NUMBER),
    revision: { type: "integer", minimum: 0 },
  },
  required: [
    "templateId",
    "templateName",
    "fields",
    "values",
    "submitted",
    "revision",
  ],
};

export default createObjectSchema(
  {
    taskId: ID_SCHEMA,
    historyEntries: {
      type: "array",
      items: HISTORY_ENTRY_SCHEMA,
      maxItems: MAX_ENTRY_COUNT,
    },
    formResponse: FORM_RESPONSE_SCHEMA,
  },
  ["taskId", "historyEntries"],
);
