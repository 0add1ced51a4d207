import Papa from "papaparse";

export const CSV_MIME_TYPE = "text/csv";

// Without a byte order mark, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = "\uFEFF";
// papaparse's default pattern misses a formula that has a line break in it.
const FORMULA_PATTERN = /^(?:\s*[=+\-@]|[\t\r])/;

/** Returns `rows` (arrays of strings, numbers and nulls) as CSV. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export default function buildCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
