import { parseTaskCsv } from "@crewline/functions/domain/import/parseTaskCsv";

import buildImportPreview from "./buildImportPreview";
import getImportedTaskId from "./getImportedTaskId";

const USERS = [
  {
    id: "ines",
    name: "Inés Duarte",
    email: "ines@northside.example",
    active: true,
  },
  {
    id: "sam1",
    name: "Sam Park",
    email: "sam1@northside.example",
    active: true,
  },
  {
    id: "sam2",
    name: "Sam Park",
    email: "sam2@northside.example",
    active: true,
  },
  {
    id: "lena",
    name: "Lena Costa",
    email: "lena@northside.example",
    active: false,
  },
].map((user) => ({ role: "employee", ...user }));
const MATCHES = new Map([
  [
    "45 Prospect St",
    { lat: 42.1, lng: -71.1, precision: "address", isExact: true },
  ],
  [
    "999 Prospect St",
    { lat: 42.2, lng: -71.2, precision: "street", isExact: false },
  ],
]);

function previewCsv(
  text,
  { existingIds = [], assigneeIds = [], pins = [] } = {},
) {
  const { rows, errors } = parseTaskCsv(text, { includeSource: true });
  return buildImportPreview(
    {
      rows: rows.map((row) => ({
        ...row,
        id: getImportedTaskId("company", row),
      })),
      errors,
      existingIds: new Set(existingIds),
      matchesByAddress: MATCHES,
    },
    USERS,
    { assigneeIds: new Map(assigneeIds), pins: new Map(pins) },
  );
}

const previewCell = (column, value, options) =>
  previewCsv(`title,date,${column}\nA,2027-01-13,"${value}"`, options)[0];

describe("assignees", () => {
  test.each([
    "INES@northside.example",
    "Inés <ines@northside.example>",
    "ines duarte",
    "Duarte, Inés",
  ])("assigns %j", (text) => {
    expect(previewCell("assignee", text)).toMatchObject({
      state: "ready",
      task: { assigneeId: "ines" },
    });
  });

  test.each(["Sam Park", "Inés", "Lena Costa", "nobody@northside.example"])(
    "asks about %j",
    (text) => {
      expect(previewCell("assignee", text)).toMatchObject({
        state: "check",
        task: { assigneeId: null },
      });
    },
  );

  test("applies the answer", () => {
    expect(
      previewCell("assignee", "Sam Park", {
        assigneeIds: [["Sam Park", "sam2"]],
      }),
    ).toMatchObject({ state: "ready", task: { assigneeId: "sam2" } });
  });
});

describe("pins", () => {
  test("uses an exact match", () => {
    expect(previewCell("address", "45 Prospect St").task).toMatchObject({
      subtype: "address",
      lat: 42.1,
    });
  });

  test("keeps the address but sets no pin for an inexact match", () => {
    expect(previewCell("address", "999 Prospect St")).toMatchObject({
      state: "check",
      task: { address: "999 Prospect St", lat: null },
    });
  });

  test("applies the confirmed pin", () => {
    const pins = [["999 Prospect St", { lat: 42.3, lng: -71.3 }]];

    expect(previewCell("address", "999 Prospect St", { pins })).toMatchObject({
      state: "ready",
      task: { lat: 42.3 },
    });
  });
});

describe("repeats", () => {
  test("marks a row that repeats an earlier one", () => {
    expect(
      previewCsv("title,date\nA,2027-01-13\nA,13.01.2027")[1],
    ).toMatchObject({ state: "duplicate", firstRowNumber: 2 });
  });

  test("recognizes an imported row in another layout", () => {
    const [{ task }] = previewCsv("title,date\nA,2027-01-13");

    expect(
      previewCsv("Date;Title\n\n1/13/2027;A", { existingIds: [task.id] })[0]
        .state,
    ).toBe("imported");
  });

  // react-native-uuid's v5 differs from RFC 9562, so an upgrade of it can change the ids.
  test("keeps the id that earlier releases gave a row", () => {
    expect(
      getImportedTaskId("a", { title: "Fix boiler", date: "2027-01-13" }),
    ).toBe("a-37356432-6435-5335-b631-363638323064");
  });

  test("gives the same row another id in another company", () => {
    expect(getImportedTaskId("a", { title: "A" })).not.toBe(
      getImportedTaskId("b", { title: "A" }),
    );
  });
});

describe("times", () => {
  test("ends an overnight window on the next day", () => {
    const [{ task }] = previewCsv(
      "title,date,start,end\nA,2027-01-13,22:00,02:00",
    );

    expect(task.plannedEnd).toBe(new Date(2027, 0, 14, 2).getTime());
  });

  test("refuses a window that a clock change inverts", () => {
    expect(
      previewCsv("title,date,start,end\nA,2027-03-14,2:30,3:00")[0].state,
    ).toBe("invalid");
  });
});
