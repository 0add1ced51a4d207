import { findPhoneNumbersInText, parseDigits } from "libphonenumber-js";

import { DIRECTION_MARK_PATTERN } from "../directionMarks.js";

const MIN_DIGIT_COUNT = 7;
const MIN_UNPREFIXED_DIGIT_COUNT = 10;
const MAX_UNPREFIXED_DIGIT_COUNT = 12;

// Digit groups that the library would accept in a country with numbers of many lengths.
const NON_PHONE_PATTERNS = [
  // Links and e-mail addresses.
  /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.\S+/gi,
  // 2027-01-12, 12.01.2027 and 1/12/27, unless they are part of a longer group.
  /(?<![\d+][./-]?)(?:(?:19|20)\d\d([./-])[01]?\d\1[0-3]?\d|[0-3]?\d([./-])[0-3]?\d\2(?:19|20)?\d\d)(?![./-]?\d)/g,
  // 10:00 and 10:00:30.
  /(?<!\d)[0-2]?\d:[0-5]\d(?::[0-5]\d)?(?!\d)/g,
  // 0800-1700 and 08.00-17.00.
  /(?<![\d+][ ./-]?)(?:[01]\d|2[0-3])\.?[0-5][05] ?[-–] ?(?:[01]\d|2[0-4])\.?[0-5][05](?![ ./-]?\d)/g,
  // A pair of coordinates.
  /(?<![\d.])[+-]?\d{1,2}\.\d{3,}°? ?[NS]?[,; ] ?[+-]?\d{1,3}\.\d{3,}(?!\.?\d)/g,
  // A decimal figure, a range of years, and an amount before its currency.
  /(?<![\d+][ .-]?)(?:\d{1,6}\.\d+|(?:19|20)\d\d[-–/]20\d\d)(?![ .-]?\d)/g,
  /(?<!\d)\d{1,3}(?:[ .,]\d{3}){1,4}(?:[.,]\d\d)? ?[€$£](?!\d)/g,
  // A ZIP+4 code after its state. On its own, it is also how German numbers are written.
  /\b[A-Z]{2},? {1,2}\d{5}-\d{4}(?![\d-])/g,
  // An IPv4 address.
  /(?<![\d+]\.?)(?:(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)\.){3}(?:25[0-5]|2[0-4]\d|1\d\d|[1-9]?\d)(?!\.?\d)/g,
  // A card or account number in four or more groups of four.
  /(?<![\d+] ?)\d{4}(?:[ -]\d{4}){3,}(?: \d{1,3}\b)?/g,
  // A number that its label calls something else.
  /\b(?:account|acct|code|ean|id|invoice|meter|model|order|part|pin|po|ref|reference|s\/n|serial|sku|sn|ticket|tracking|wo|zip)\b\.?(?: (?:no|nr|number)\b\.?)?(?: is)?[ :#-]{0,3}\d[\d-]*/gi,
];

// Before a second number, these separate; the library would read them as an extension or join both.
const SEPARATOR_PATTERN = /[,;](?= ?[+(]?\d)/g;
const NON_BREAKING_HYPHEN_PATTERN = /\u2011/g;

/** Blanks out what cannot be part of a number. The length stays the same, and so does every index. */
function maskText(text) {
  return [...NON_PHONE_PATTERNS, SEPARATOR_PATTERN].reduce(
    (masked, pattern) =>
      masked.replace(pattern, (match) => "\n".repeat(match.length)),
    text
      .replace(DIRECTION_MARK_PATTERN, " ")
      .replace(NON_BREAKING_HYPHEN_PATTERN, "-"),
  );
}

/** Rejects what is valid only in theory: a postcode, or a short or long figure without the country's trunk prefix. */
function isPlausible(rawText, number) {
  const digitCount = parseDigits(rawText).length;
  // A number in none of the country's ranges is formatted as bare digits, without the prefix.
  const needsTrunkPrefix = /^\(?0|^\d+$/.test(number.formatNational());
  if (needsTrunkPrefix && /^\(?[1-9]/.test(rawText)) {
    return (
      digitCount >= MIN_UNPREFIXED_DIGIT_COUNT &&
      digitCount <= MAX_UNPREFIXED_DIGIT_COUNT
    );
  }
  return digitCount >= MIN_DIGIT_COUNT;
}

/**
 * Returns `[{ startIndex, endIndex, phoneNumber }]` for the numbers in `text`.
 * `endIndex` is exclusive and `phoneNumber` is in E.164. A number without a
 * calling code belongs to `countryCode`.
 */
export function findPhoneNumbers(text, countryCode) {
  return findPhoneNumbersInText(maskText(text), countryCode).flatMap(
    ({ startsAt, endsAt, number }) => {
      const rawText = text.slice(startsAt, endsAt);
      // The library includes the opening bracket of "(617-555-0142)".
      const startIndex = /^\([^)]*$/.test(rawText) ? startsAt + 1 : startsAt;
      return isPlausible(rawText, number)
        ? [{ startIndex, endIndex: endsAt, phoneNumber: number.number }]
        : [];
    },
  );
}
