import { MAX_ATTACHMENT_COUNT } from "../attachments/limits.js";
import { isMediaField } from "./fieldTypes.js";
import { MAX_FIELD_COUNT } from "./limits.js";

const isBlank = (text) => text.trim() === "";

/**
 * Returns `{ path, reason, values }` for each rule that the template breaks.
 * `path` is `name`, `fields`, or `fields.INDEX.PROPERTY`.
 */
export default function findTemplateErrors({ name, fields }) {
  const requiredMediaCount = fields.filter(
    (field) => field.required && isMediaField(field),
  ).length;

  return [
    isBlank(name) && createError("name", "templateNameMissing"),
    fields.length === 0 && createError("fields", "noFields"),
    fields.length > MAX_FIELD_COUNT &&
      createError("fields", "tooManyFields", { maxCount: MAX_FIELD_COUNT }),
    requiredMediaCount > MAX_ATTACHMENT_COUNT &&
      createError("fields", "tooManyRequiredAttachments", {
        maxCount: MAX_ATTACHMENT_COUNT,
      }),
    ...fields.flatMap(findFieldErrors),
  ].filter(Boolean);
}

function findFieldErrors({ key, label, type, options }, index, fields) {
  const path = `fields.${index}`;
  const optionsReason = type === "choice" && findOptionsReason(options);
  return [
    fields.findIndex((field) => field.key === key) < index &&
      createError(`${path}.key`, "duplicateKey"),
    isBlank(label) && createError(`${path}.label`, "labelMissing"),
    optionsReason && createError(`${path}.options`, optionsReason),
  ];
}

function findOptionsReason(options) {
  if (options.length === 0) return "noOptions";
  if (options.some(isBlank)) return "blankOption";
  const distinctOptions = new Set(
    options.map((option) => option.trim().toLowerCase()),
  );
  return distinctOptions.size < options.length ? "duplicateOption" : null;
}

function createError(path, reason, values = {}) {
  return { path, reason, values };
}
