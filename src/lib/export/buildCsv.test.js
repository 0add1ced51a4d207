import Papa from "papaparse";

import buildCsv from "./buildCsv";

const readCells = (cells) =>
  Papa.parse(buildCsv([cells]), { delimiter: "," }).data[0];

test("starts with a byte order mark", () => {
  expect(buildCsv([["Zoë"]])).toBe("\uFEFFZoë\r\n");
});

test.each(["=1+1", "+1 617 555 0142", "-2+3", "@SUM(A1)", " =1", "=1\n+2"])(
  "keeps %j as text",
  (text) => {
    expect(readCells([text])).toEqual([`'${text}`]);
  },
);

test("leaves a negative number a number", () => {
  expect(readCells([-4.5])).toEqual(["-4.5"]);
});

test("preserves commas, quotes and line breaks", () => {
  const cells = ["a, b", 'say "hi"', "one\ntwo"];

  expect(readCells(cells)).toEqual(cells);
});
