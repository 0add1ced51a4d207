import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
} from "libphonenumber-js";

import { DIRECTION_MARK_PATTERN } from "../directionMarks.js";
import DomainError from "../DomainError.js";

/**
 * Returns `text` in international format, or null when it is blank. A number
 * without a calling code belongs to `countryCode`.
 */
export default function normalizePhone(text, countryCode) {
  if (!text?.trim()) {
    return null;
  }
  const visibleText = text.replace(DIRECTION_MARK_PATTERN, "").trim();
  const phoneNumber = parsePhoneNumberFromString(visibleText, {
    defaultCountry: countryCode,
    extract: false,
  });
  if (!phoneNumber?.isPossible()) {
    throw new DomainError(
      "invalidPhone",
      `phone "${text}" is not a possible number with countryCode ${countryCode}`,
    );
  }
  return phoneNumber.formatInternational();
}

export function getCallingCode(countryCode) {
  return `+${getCountryCallingCode(countryCode)}`;
}
