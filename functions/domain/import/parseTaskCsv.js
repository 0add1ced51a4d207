import DomainError from "../DomainError.js";
import findTaskErrors from "../tasks/findTaskErrors.js";
import parseTime from "./parseTime.js";
import readTable from "./readTable.js";
import resolveDates from "./resolveDates.js";

const MINUTES_PER_DAY = 24 * 60;
const MAX_OVERNIGHT_MINUTES = 12 * 60;

/**
 * Parses a CSV of tasks into `{ rows, errors }`. A row with a problem is left out
 * of `rows`; an error has `rowNumber`, `reason`, `message` and `values`, and
 * `isFatal` when no row could be read.
 *
 * `dateOrder` ("dayFirst" or "monthFirst") answers an `ambiguousDateOrder` error.
 * `includeSource` adds `rowNumber` to each row and `ignoredColumns` to the result.
 */
export function parseTaskCsv(text, { dateOrder, includeSource = false } = {}) {
  try {
    const { records, ignoredColumns } = readTable(text);
    const days = readDays(records, dateOrder);
    const rows = [];
    const errors = [];

    records.forEach((record, index) => {
      const row = buildRow(record.cells, days[index]);
      const rowErrors = findRowErrors(record, row);
      errors.push(...rowErrors);
      if (rowErrors.length === 0) {
        rows.push(
          includeSource ? { ...row, rowNumber: record.rowNumber } : row,
        );
      }
    });
    return includeSource ? { rows, errors, ignoredColumns } : { rows, errors };
  } catch (error) {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    const { reason, message } = error;
    const { rowNumber = 1, ...values } = error.values;
    return {
      rows: [],
      errors: [{ rowNumber, reason, message, values, isFatal: true }],
    };
  }
}

function readDays(records, dateOrder) {
  const dates = resolveDates(
    records.map(({ cells }) => cells.date),
    dateOrder,
  );
  const ambiguousIndex = dates.findIndex(({ alternatives }) => alternatives);
  if (ambiguousIndex !== -1) {
    const { rowNumber, cells } = records[ambiguousIndex];
    throw new DomainError(
      "ambiguousDateOrder",
      `date "${cells.date}" is ambiguous: is it day-first or month-first? Set dateOrder`,
      { rowNumber, value: cells.date, ...dates[ambiguousIndex].alternatives },
    );
  }
  return dates.map(({ day }) => day);
}

function buildRow(cells, day) {
  const toLine = (text) => text.replace(/\s+/g, " ") || null;
  return {
    title: toLine(cells.title),
    description: cells.description || null,
    assignee: toLine(cells.assignee),
    address: toLine(cells.address),
    date: day,
    startTime: parseTime(cells.startTime),
    endTime: parseTime(cells.endTime),
    contactName: toLine(cells.contactName),
    contactPhone: toLine(cells.contactPhone),
  };
}

function findRowErrors({ rowNumber, cells, hasExtraCells }, row) {
  const createError = (reason, message, value) => ({
    rowNumber,
    reason,
    message,
    values: { title: row.title, value },
    isFatal: false,
  });
  if (hasExtraCells) {
    return [
      createError(
        "extraCells",
        "row has more cells than the header; quote cells that contain the delimiter",
        null,
      ),
    ];
  }

  const { scheduledDate: dateReason, ...textReasons } = findTaskErrors({
    ...row,
    scheduledDate: row.date,
  });
  const reasonsByColumn = {
    ...textReasons,
    date: dateReason && (cells.date ? "invalidDate" : "dateRequired"),
    startTime: cells.startTime && !row.startTime && "invalidStartTime",
    endTime: cells.endTime && findEndTimeError(row),
    // A spreadsheet that treats a phone number as a number drops digits: 1.61756E+10.
    ...(/^\d[.,]\d+e\+\d+$/i.test(cells.contactPhone) && {
      contactPhone: "invalidContactPhone",
    }),
  };
  return Object.entries(reasonsByColumn)
    .filter(([, reason]) => reason)
    .map(([column, reason]) =>
      createError(
        reason,
        `${column} "${cells[column].slice(0, 60)}": ${reason}`,
        cells[column],
      ),
    );
}

// 22:00 to 02:00 ends on the next day, while 9:00 to 5:00 is a mistake.
function findEndTimeError({ startTime, endTime }) {
  if (!endTime) {
    return "invalidEndTime";
  }
  if (!startTime || endTime > startTime) {
    return null;
  }
  const overnightMinutes =
    MINUTES_PER_DAY - toMinutes(startTime) + toMinutes(endTime);
  return overnightMinutes > MAX_OVERNIGHT_MINUTES ? "endBeforeStart" : null;
}

function toMinutes(time) {
  const [hour, minute] = time.split(":").map(Number);
  return hour * 60 + minute;
}
