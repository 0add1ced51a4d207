import { isAnswered } from "@crewline/functions/domain/forms/answers";
import validateFormValues from "@crewline/functions/domain/forms/validateFormValues";

/** Returns `{ value }` as a response stores it, or `{ error }` for a number that does not parse. */
function convertAnswer({ type }, draftValue, parseDecimal) {
  if (!isAnswered(draftValue)) return { value: null };
  if (type === "number") return parseDecimal(draftValue);
  return { value: type === "text" ? draftValue.trim() : draftValue };
}

/** A react-hook-form resolver. An error's `type` is the reason from `parseDecimal` or `validateFormValues`. */
export default function resolveAnswers(draftValues, { fields, parseDecimal }) {
  const values = {};
  const parseReasons = {};
  for (const field of fields) {
    const { value = null, error } = convertAnswer(
      field,
      draftValues[field.key],
      parseDecimal,
    );
    values[field.key] = value;
    if (error) parseReasons[field.key] = error;
  }

  const reasons = Object.entries({
    ...validateFormValues(fields, values),
    ...parseReasons,
  });
  return {
    values,
    errors: Object.fromEntries(reasons.map(([key, type]) => [key, { type }])),
  };
}
