import { parseTaskCsv } from "./parseTaskCsv.js";

const HEADER =
  "title,description,assignee,address,date,start,end,contact name,contact phone";
const ROW =
  "Fix boiler,No heat,maya@northside.example,45 Prospect St,2027-01-13,09:00,10:30,Zoë Adams,+1 617 555 0142";
const CLEAN_TEXT = `${HEADER}\n${ROW}\n`;
const EXPECTED_RESULT = {
  rows: [
    {
      title: "Fix boiler",
      description: "No heat",
      assignee: "maya@northside.example",
      address: "45 Prospect St",
      date: "2027-01-13",
      startTime: "09:00",
      endTime: "10:30",
      contactName: "Zoë Adams",
      contactPhone: "+1 617 555 0142",
    },
  ],
  errors: [],
};

const reverseCells = (line) => line.split(",").reverse().join(",");
const listDates = (text, options) =>
  parseTaskCsv(text, options).rows.map(({ date }) => date);

describe("layout", () => {
  test.each([
    ["commas", CLEAN_TEXT],
    ["semicolons", CLEAN_TEXT.replaceAll(",", ";")],
    ["tabs", CLEAN_TEXT.replaceAll(",", "\t")],
    ["a BOM", `\uFEFF${CLEAN_TEXT}`],
    ["CRLF", CLEAN_TEXT.replaceAll("\n", "\r\n")],
    ["an upper-case header", `${HEADER.toUpperCase()}\n${ROW}`],
    ["spaces around cells", CLEAN_TEXT.replaceAll(",", " , ")],
    ["another column order", `${reverseCells(HEADER)}\n${reverseCells(ROW)}`],
    [
      "a title with commas above semicolons",
      `Jobs, week 2, north\n\n${CLEAN_TEXT.replaceAll(",", ";")}`,
    ],
    ["empty rows", `${HEADER}\n\n,,,,\n${ROW}\n\n`],
    ["a repeated header", `${CLEAN_TEXT}${HEADER}`],
    ["a formula guard", CLEAN_TEXT.replace("+1", "'+1")],
  ])("reads a file with %s", (_name, text) => {
    expect(parseTaskCsv(text)).toEqual(EXPECTED_RESULT);
  });

  test("needs only title and date", () => {
    expect(
      parseTaskCsv("title,date\nFix boiler,2027-01-13").rows,
    ).toMatchObject([{ title: "Fix boiler", assignee: null, startTime: null }]);
  });

  test("reports row numbers and unknown columns with includeSource", () => {
    const result = parseTaskCsv(
      "title,date,price\n\nFix boiler,2027-01-13,80",
      { includeSource: true },
    );

    expect(result).toMatchObject({
      rows: [{ rowNumber: 3 }],
      ignoredColumns: ["price"],
    });
  });
});

describe("times", () => {
  test.each(["9:00", "9:00 AM", "09:00:00", "9am", "9.00", "9:00\u202Fa.m."])(
    "reads %j as 09:00",
    (time) => {
      expect(parseTaskCsv(CLEAN_TEXT.replace("09:00", time))).toEqual(
        EXPECTED_RESULT,
      );
    },
  );

  test.each([
    ["12:15 AM", "00:15"],
    ["12:15 PM", "12:15"],
    ["1:05 pm", "13:05"],
  ])("reads %j as %s", (time, expectedTime) => {
    expect(
      parseTaskCsv(`title,date,start\nA,2027-01-13,${time}`).rows[0].startTime,
    ).toBe(expectedTime);
  });

  test("accepts a window that ends after midnight", () => {
    expect(
      parseTaskCsv("title,date,start,end\nA,2027-01-13,22:00,02:00").errors,
    ).toEqual([]);
  });
});

describe("dates", () => {
  test.each([
    "13.01.2027",
    "1/13/2027",
    "13/1/27",
    "2027/1/13",
    "13-Jan-27",
    '"Wed, January 13th, 2027"',
    "2027-01-13 00:00:00",
    "46400",
  ])("reads %s as 2027-01-13", (date) => {
    expect(parseTaskCsv(CLEAN_TEXT.replace("2027-01-13", date))).toEqual(
      EXPECTED_RESULT,
    );
  });

  test("asks for the order when every date reads both ways", () => {
    expect(parseTaskCsv("title,date\nA,01/02/2027")).toMatchObject({
      rows: [],
      errors: [
        {
          rowNumber: 2,
          reason: "ambiguousDateOrder",
          values: { dayFirst: "2027-02-01", monthFirst: "2027-01-02" },
        },
      ],
    });
  });

  test("asks for the order when the file proves both", () => {
    const { errors } = parseTaskCsv(
      "title,date\nA,13/01/2027\nB,01/13/2027\nC,01/02/2027",
    );

    expect(errors).toMatchObject([
      { rowNumber: 4, reason: "ambiguousDateOrder" },
    ]);
  });

  test("takes the order from another row", () => {
    expect(listDates("title,date\nA,01/02/2027\nB,13/02/2027")).toEqual([
      "2027-02-01",
      "2027-02-13",
    ]);
  });

  test("takes the order from dateOrder", () => {
    expect(
      listDates("title,date\nA,01/02/2027", { dateOrder: "monthFirst" }),
    ).toEqual(["2027-01-02"]);
  });
});

describe("errors", () => {
  test.each([
    [",2027-01-13,,", "titleRequired"],
    [`${"a".repeat(121)},2027-01-13,,`, "titleTooLong"],
    ["B,,,", "dateRequired"],
    ["B,2027-02-30,,", "invalidDate"],
    ["B,2027-01-13,25:00,", "invalidStartTime"],
    ["B,2027-01-13,0.25,", "invalidStartTime"],
    ["B,2027-01-13,9:00,soon", "invalidEndTime"],
    ["B,2027-01-13,9:00,5:00", "endBeforeStart"],
    ["B,2027-01-13,9:00,10:00,extra", "extraCells"],
  ])("leaves out only the row %j, with %s", (line, reason) => {
    expect(
      parseTaskCsv(`title,date,start,end\nA,2027-01-13,,\n\n${line}`),
    ).toMatchObject({
      rows: [{ title: "A" }],
      errors: [{ rowNumber: 4, reason }],
    });
  });

  test.each([
    ["missingColumns", ""],
    ["missingColumns", "title,start\nA,9:00"],
    ["repeatedColumn", "title,date,Date\nA,2027-01-13,2027-01-14"],
    ["noRows", HEADER],
    ["unclosedQuote", 'title,date\n"A,2027-01-13\nB,2027-01-13'],
    ["notUtf8", Buffer.from(CLEAN_TEXT, "latin1").toString()],
    ["notUtf8", Buffer.from(CLEAN_TEXT, "utf16le").toString()],
    ["tooManyRows", `title,date\n${"A,2027-01-13\n".repeat(2001)}`],
    ["fileTooLarge", "é".repeat(3 * 1024 * 1024)],
  ])("refuses the file with %s", (reason, text) => {
    expect(parseTaskCsv(text)).toMatchObject({
      rows: [],
      errors: [{ reason, isFatal: true }],
    });
  });

  test("accepts exactly 2,000 rows", () => {
    expect(
      parseTaskCsv(`title,date\n${"A,2027-01-13\n".repeat(2000)}`).rows,
    ).toHaveLength(2000);
  });
});
