/** Events that the assignee appends. */
export const ASSIGNEE_EVENTS = ["status", "nfc", "form", "note"];

export const PROBLEM_KINDS = ["noAccess", "tagMissing", "partsNeeded", "other"];

export const MAX_NOTE_LENGTH = 2000;
