// A double holds 15 decimal digits exactly.
const MAX_DIGIT_COUNT = 15;

const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** Maps Arabic-Indic and Persian digits, and their decimal separator, to ASCII. */
const toAsciiDigits = (text) =>
  text
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace("٫", ".");

/**
 * Parses a typed number into `{ value }` or `{ reason }`. Keypads do not always
 * follow the locale, so both "." and "," are accepted as the decimal separator.
 * The reason is `ambiguous` when the other separator than `decimalSeparator`
 * could mean either decimals or thousands, else `invalid` or `tooManyDigits`.
 */
export default function parseDecimal(text, decimalSeparator) {
  const [, sign, magnitude] = /^([-−+]?)\s*([^]*)$/.exec(text.trim());
  const digits = toAsciiDigits(magnitude);
  const isPlain = PLAIN_PATTERN.test(digits);
  const [, integerPart, groupSeparator, fraction = ""] =
    GROUPED_PATTERN.exec(digits) ?? [];

  if (!isPlain && !integerPart) return { reason: "invalid" };
  if (isPlain && integerPart && groupSeparator !== decimalSeparator) {
    return { reason: "ambiguous" };
  }
  if (digits.replace(/\D/g, "").length > MAX_DIGIT_COUNT) {
    return { reason: "tooManyDigits" };
  }
  const value = Number(
    isPlain
      ? digits.replace(",", ".")
      : `${integerPart.replace(/\D/g, "")}.${fraction}`,
  );
  const isNegative = (sign === "-" || sign === "−") && value !== 0;
  return { value: isNegative ? -value : value };
}
