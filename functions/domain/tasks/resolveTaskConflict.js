import normalizeTaskFields from "./normalizeTaskFields.js";

// Half of one edit's address or time window with half of another's is meaningless.
const FIELD_GROUPS = [
  ["subtype", "address", "lat", "lng"],
  ["scheduledDate", "plannedStart", "plannedEnd"],
];

/**
 * Returns the part of `changes`, made at `updatedAt`, that no later edit of
 * the same field supersedes. A superseded field takes the rest of its group along.
 */
export default function resolveTaskConflict(task, changes, updatedAt) {
  const fields = normalizeTaskFields(changes);
  const supersededNames = Object.keys(fields).filter(
    (name) => task.fieldUpdatedAt[name] > updatedAt,
  );
  return omitFieldGroups(fields, supersededNames);
}

/** Returns `fields` without `names` and the other fields of their groups. */
export function omitFieldGroups(fields, names) {
  const omittedNames = names.flatMap(
    (name) => FIELD_GROUPS.find((group) => group.includes(name)) ?? name,
  );
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => !omittedNames.includes(name)),
  );
}
