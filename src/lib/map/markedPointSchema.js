export const MAX_POINT_COUNT = 500;
export const MAX_LABEL_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;

/** The text of a marked point. firestore.rules has the same limits. */
export const MARKED_POINT_SCHEMA = {
  type: "object",
  required: ["label", "note"],
  properties: {
    label: { type: "string", pattern: "\\S", maxLength: MAX_LABEL_LENGTH },
    note: { type: "string", maxLength: MAX_NOTE_LENGTH },
  },
};
