// Each column's header spellings, in lower case and without spaces or punctuation.
const HEADERS_BY_COLUMN = {
  title: ["title", "task", "tasktitle", "taskname", "jobtitle"],
  description: ["description", "taskdescription"],
  assignee: [
    "assignee",
    "assignedto",
    "assigneeemail",
    "assigneename",
    "assigneeemailorname",
    "employee",
    "technician",
  ],
  address: ["address"],
  date: ["date", "scheduleddate"],
  startTime: ["start", "starttime", "plannedstart"],
  endTime: ["end", "endtime", "plannedend"],
  contactName: ["contactname", "contact"],
  contactPhone: ["contactphone", "phone", "phonenumber"],
};

export const COLUMNS = Object.keys(HEADERS_BY_COLUMN);
export const REQUIRED_COLUMNS = ["title", "date"];

/** Returns the column of each header cell: null for an unknown one, and for a synonym beside the column's own name. */
export function mapHeaderToColumns(cells) {
  const headers = cells.map((cell) =>
    cell
      .toLowerCase()
      .replace(/\(.{0,40}\)/, "")
      .replace(/[^a-z0-9]/g, ""),
  );
  const columnsByHeader = new Map(
    COLUMNS.map((column) => [
      HEADERS_BY_COLUMN[column].find((header) => headers.includes(header)),
      column,
    ]),
  );
  return headers.map((header) => columnsByHeader.get(header) ?? null);
}
