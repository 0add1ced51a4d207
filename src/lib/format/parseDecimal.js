const PLAIN_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
// Captures the integer part, its group separator and the fraction, whose separator must differ.
const GROUPED_PATTERN =
  /^([+-]?[1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
// Arabic-Indic, Persian, Devanagari and Bengali digits, by the code point of their zero.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6];

function convertDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    (candidate) => codePoint >= candidate && codePoint <= candidate + 9,
  );
  return zero ? String(codePoint - zero) : character;
}

function normalizeInput(text) {
  return Array.from(text.normalize("NFKC"), convertDigit)
    .join("")
    .replace(/[\u061c\u200e\u200f]/g, "") // Direction marks
    .replace(/\u2212/g, "-")
    .replace(/\u2019/g, "'")
    .replace(/\u066b/g, ".")
    .trim();
}

function createResult(numberText) {
  const value = Number(numberText);
  return Number.isFinite(value) ? { value } : { error: "invalid" };
}

/**
 * Returns `{ value }`, null for blank text, or `{ error }`. Either "." or "," is a decimal separator, except
 * that "1,234" is "ambiguous" when "," is not the locale's `decimalSeparator`, and likewise "1.234".
 */
export default function parseDecimal(text, decimalSeparator) {
  const input = normalizeInput(text);
  if (input === "") return { value: null };

  const singleGroupMatch = input.match(SINGLE_GROUP_PATTERN);
  if (singleGroupMatch && singleGroupMatch[1] !== decimalSeparator)
    return { error: "ambiguous" };
  if (PLAIN_PATTERN.test(input)) return createResult(input.replace(",", "."));

  const groupedMatch = input.match(GROUPED_PATTERN);
  if (!groupedMatch) return { error: "invalid" };

  const [, integerPart, groupSeparator, fraction = "0"] = groupedMatch;
  return createResult(
    `${integerPart.replaceAll(groupSeparator, "")}.${fraction}`,
  );
}
