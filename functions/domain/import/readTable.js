import Papa from "papaparse";

import DomainError from "../DomainError.js";
import { COLUMNS, mapHeaderToColumns, REQUIRED_COLUMNS } from "./columns.js";
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_BYTES } from "./limits.js";

const DELIMITERS = [",", ";", "\t", "|"];
const MAX_HEADER_ROW_NUMBER = 50;

export function assertImportSize(sizeBytes) {
  if (sizeBytes > MAX_IMPORT_SIZE_BYTES) {
    throw new DomainError(
      "fileTooLarge",
      `sizeBytes ${sizeBytes} exceeds MAX_IMPORT_SIZE_BYTES ${MAX_IMPORT_SIZE_BYTES}`,
    );
  }
}

/**
 * Returns `{ records, ignoredColumns }` for the rows below the header. A record
 * has `rowNumber` (as a spreadsheet counts), `cells` by column and
 * `hasExtraCells`. Throws a DomainError for a file that cannot be read.
 */
export default function readTable(rawText) {
  assertImportSize(new TextEncoder().encode(rawText).length);
  // A decoder turns other encodings' bytes into U+FFFD, and UTF-16 leaves NUL characters.
  if (rawText.includes("\uFFFD") || rawText.includes("\0")) {
    throw new DomainError(
      "notUtf8",
      "text is not UTF-8; save the file as CSV UTF-8",
    );
  }
  const text = rawText.replace(/\r\n?/g, "\n");
  const header = findHeader(text);

  return {
    records: readRecords(text, header),
    ignoredColumns: header.cells.filter(
      (cell, index) => cell && !header.columns[index],
    ),
  };
}

// A title above the header misleads delimiter detection, so the header itself decides.
function findHeader(text) {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse(text, {
      delimiter,
      newline: "\n",
      preview: MAX_HEADER_ROW_NUMBER,
    }).data.map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      cells: cells.map(cleanCell),
      columns: mapHeaderToColumns(cells),
    })),
  );
  const countColumns = (candidate) => candidate?.columns.filter(Boolean).length;
  const [header] = candidates.sort((a, b) => countColumns(b) - countColumns(a));

  const missingColumns = REQUIRED_COLUMNS.filter(
    (column) => !header?.columns.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new DomainError(
      "missingColumns",
      `header lacks the columns ${missingColumns.join(", ")}`,
      {
        rowNumber: header?.rowNumber,
        columns: missingColumns,
      },
    );
  }
  const repeatedIndex = header.columns.findIndex(
    (column, index) => column && header.columns.indexOf(column) < index,
  );
  if (repeatedIndex !== -1) {
    const value = header.cells[repeatedIndex];
    throw new DomainError(
      "repeatedColumn",
      `header has the column ${value} twice`,
      { rowNumber: header.rowNumber, value },
    );
  }
  return header;
}

function readRecords(text, header) {
  const records = [];
  const headerLength = header.cells.findLastIndex(Boolean) + 1;
  let rowNumber = 0;

  Papa.parse(text, {
    delimiter: header.delimiter,
    newline: "\n",
    step: ({ data, errors }) => {
      rowNumber += 1;
      if (
        errors.some(({ code }) => code === "MissingQuotes") ||
        (errors.length > 0 && data.join().includes("\n"))
      ) {
        throw new DomainError(
          "unclosedQuote",
          `row ${rowNumber} has a quote that is not closed`,
          { rowNumber },
        );
      }
      const cells = data.map(cleanCell);
      const isRepeatedHeader = cells.join() === header.cells.join();
      if (
        rowNumber <= header.rowNumber ||
        isRepeatedHeader ||
        !cells.some(Boolean)
      ) {
        return;
      }
      if (records.length === MAX_IMPORT_ROW_COUNT) {
        throw new DomainError(
          "tooManyRows",
          `row count exceeds MAX_IMPORT_ROW_COUNT ${MAX_IMPORT_ROW_COUNT}`,
          { rowNumber },
        );
      }
      records.push({
        rowNumber,
        cells: Object.fromEntries(
          COLUMNS.map((column) => [
            column,
            cells[header.columns.indexOf(column)] ?? "",
          ]),
        ),
        hasExtraCells: cells.slice(headerLength).some(Boolean),
      });
    },
  });
  if (records.length === 0) {
    throw new DomainError("noRows", "file has no row below its header", {
      rowNumber: header.rowNumber,
    });
  }
  return records;
}

function cleanCell(cell) {
  return (
    cell
      .normalize("NFC")
      .replace(/[\u200B\uFEFF]/g, "")
      .replace(/[\u00A0\u202F]/g, " ")
      .trim()
      // Exports, Crewline's included, put an apostrophe before text that looks like a formula.
      .replace(/^'(?=[=+\-@])/, "")
  );
}
