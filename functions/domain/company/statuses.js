import DomainError from "../DomainError.js";
import { createObjectSchema } from "../schemaParts.js";

export const STATUS_KINDS = ["travel", "work", "break", "offDuty"];
export const MAX_STATUS_COUNT = 12;

export const DEFAULT_STATUSES = [
  { name: "On the way", kind: "travel" },
  { name: "Lunch", kind: "break" },
  { name: "Working", kind: "work" },
  { name: "Off duty", kind: "offDuty" },
];

export const STATUS_SCHEMA = createObjectSchema({
  // The name becomes a map key, and Firestore reserves keys of the form __name__.
  name: { type: "string", maxLength: 30, pattern: "^\\s*(?!__)\\S" },
  kind: { type: "string", enum: STATUS_KINDS },
});

export const STATUS_LIST_SCHEMA = {
  type: "array",
  minItems: 1,
  maxItems: MAX_STATUS_COUNT,
  items: STATUS_SCHEMA,
};

export function listStatuses({ statuses, statusKinds }) {
  return statuses.map((name) => ({ name, kind: statusKinds[name] }));
}

/**
 * Returns the company fields for `statusList`. `previousKinds` are kept, since
 * a user's currentStatus can name a status that was renamed or removed.
 */
export function toStatusFields(statusList, previousKinds = {}) {
  const entries = statusList.map(({ name, kind }) => [name.trim(), kind]);
  const statuses = entries.map(([name]) => name);
  assertUniqueNames(statuses);
  return {
    statuses,
    statusKinds: { ...previousKinds, ...Object.fromEntries(entries) },
  };
}

function assertUniqueNames(names) {
  const keys = names.map((name) => name.toLowerCase());
  const name = names.find((_, index) => keys.indexOf(keys[index]) < index);
  if (name) {
    throw new DomainError("duplicateStatus", `status "${name}" is repeated`, {
      name,
    });
  }
}
