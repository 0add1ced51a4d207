import evaluateQuery from "./evaluateQuery";

const DOCUMENTS = [
  { id: "two", at: 2 },
  { id: "pending" },
  { id: "null", at: null },
  { id: "one", at: 1 },
];

function selectIds(query) {
  return evaluateQuery(DOCUMENTS, query).map(({ id }) => id);
}

test.each([
  ["==", null, ["null"]],
  ["in", [1, 3], ["one"]],
  ["<", 2, ["one"]],
  ["<=", 2, ["one", "two"]],
  [">", 1, ["two"]],
  [">=", 0, ["one", "two"]],
])("filters with %s %p", (operator, operand, expectedIds) => {
  expect(selectIds({ where: [["at", operator, operand]] })).toEqual(
    expectedIds,
  );
});

test("keeps a document that matches one filter of whereAny", () => {
  const whereAny = [
    ["at", "==", null],
    ["at", "==", 2],
  ];

  expect(selectIds({ whereAny })).toEqual(["null", "two"]);
});

test("sorts null first and a missing server time last", () => {
  expect(selectIds({ orderBy: [["at", "asc"]] })).toEqual([
    "null",
    "one",
    "two",
    "pending",
  ]);
});

test("applies the limit after a descending sort", () => {
  expect(selectIds({ orderBy: [["at", "desc"]], limit: 2 })).toEqual([
    "pending",
    "two",
  ]);
});
