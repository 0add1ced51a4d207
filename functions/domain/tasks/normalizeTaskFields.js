import { EDITABLE_FIELDS } from "./schema.js";

/** Returns the editable fields that `fields` has, with text trimmed and blank text as null. */
export default function normalizeTaskFields(fields) {
  return Object.fromEntries(
    EDITABLE_FIELDS.filter((name) => fields[name] !== undefined).map((name) => [
      name,
      normalizeValue(fields[name]),
    ]),
  );
}

function normalizeValue(value) {
  return typeof value === "string" ? value.trim() || null : value;
}
