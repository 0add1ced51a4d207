import parseDecimal from "./parseDecimal";

test.each([
  ["3,5", ",", 3.5],
  ["3.5", ",", 3.5],
  ["3,5", ".", 3.5],
  [" 0 ", ".", 0],
  ["-0", ".", 0],
  ["−12,", ",", -12],
  [".5", ".", 0.5],
  ["1.234", ".", 1.234],
  ["0,125", ".", 0.125],
  ["1.234,5", ",", 1234.5],
  ["1,234,567", ".", 1234567],
  ["1 234,5", ",", 1234.5],
  ["٣٫٥", ".", 3.5],
])("parses %j with separator %j as %d", (text, separator, value) => {
  expect(parseDecimal(text, separator)).toEqual({ value });
});

test.each([
  ["1.234", ",", "ambiguous"],
  ["1,234", ".", "ambiguous"],
  ["-", ".", "invalid"],
  ["1.2.3", ".", "invalid"],
  ["12 kg", ".", "invalid"],
  ["1e3", ".", "invalid"],
  ["1234567890123456", ".", "tooManyDigits"],
])("refuses %j with separator %j as %s", (text, separator, reason) => {
  expect(parseDecimal(text, separator)).toEqual({ reason });
});
