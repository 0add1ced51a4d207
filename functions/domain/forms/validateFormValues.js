import { MAX_ATTACHMENT_COUNT } from "../attachments/limits.js";
import { isAnswered } from "./answers.js";
import { isMediaField } from "./fieldTypes.js";
import { MAX_TEXT_ANSWER_LENGTH } from "./limits.js";

const isMediaValue = (value, field) =>
  Array.isArray(value) &&
  value.every((attachment) => attachment?.kind === field.type);

const TYPE_CHECKS = {
  text: (value) => typeof value === "string",
  number: (value) => Number.isFinite(value),
  bool: (value) => typeof value === "boolean",
  choice: (value, field) => field.options.includes(value),
  photo: isMediaValue,
  audio: isMediaValue,
  video: isMediaValue,
  nfc: (value) => typeof value.uid === "string",
};

/**
 * Returns the reason of each invalid answer by field key, in field order:
 * `required`, `invalid`, `tooLong` or `tooManyAttachments`. A valid form gives `{}`.
 */
export default function validateFormValues(fields, values) {
  const reasonsByKey = {};
  let attachmentCount = 0;

  for (const field of fields) {
    const value = values[field.key];
    const reason = findValueReason(field, value);
    if (reason) {
      reasonsByKey[field.key] = reason;
    } else if (isMediaField(field) && isAnswered(value)) {
      attachmentCount += value.length;
      if (attachmentCount > MAX_ATTACHMENT_COUNT) {
        reasonsByKey[field.key] = "tooManyAttachments";
      }
    }
  }
  return reasonsByKey;
}

function findValueReason(field, value) {
  if (!isAnswered(value)) return field.required ? "required" : null;
  if (!TYPE_CHECKS[field.type](value, field)) return "invalid";
  const isTooLong =
    field.type === "text" && value.length > MAX_TEXT_ANSWER_LENGTH;
  return isTooLong ? "tooLong" : null;
}
