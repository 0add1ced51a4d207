import { isMediaField } from "./fieldTypes.js";

/** The number 0 and the answer No are answers; blank text and no files are not. */
export function isAnswered(value) {
  if (typeof value === "string") return value.trim() !== "";
  if (Array.isArray(value)) return value.length > 0;
  return value !== null && value !== undefined;
}

/** Returns `{ answeredCount, requiredCount }`, both of required fields only. */
export function getRequiredProgress(fields, values) {
  const requiredFields = fields.filter((field) => field.required);
  return {
    answeredCount: requiredFields.filter(({ key }) => isAnswered(values[key]))
      .length,
    requiredCount: requiredFields.length,
  };
}

/** Returns the descriptors of every media answer, in field order. */
export function listFormAttachments(fields, values) {
  return fields.filter(isMediaField).flatMap(({ key }) => values[key] ?? []);
}

export function getFormResponseId(taskId, userId) {
  return `${taskId}_${userId}`;
}
