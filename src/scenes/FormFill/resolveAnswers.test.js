import parseDecimal from "~/lib/format/parseDecimal";

import resolveAnswers from "./resolveAnswers";

function resolveAnswer(type, answer, { required = true } = {}) {
  return resolveAnswers(
    { answer },
    {
      fields: [{ key: "answer", type, required, options: [] }],
      parseDecimal: (text) => parseDecimal(text, ","),
    },
  );
}

test.each([
  ["number", "0", 0],
  ["number", "-3,5", -3.5],
  ["bool", false, false],
  ["text", " No leaks\n", "No leaks"],
])("accepts required %s answer %j as %j", (type, draftValue, answer) => {
  expect(resolveAnswer(type, draftValue)).toEqual({
    values: { answer },
    errors: {},
  });
});

test.each([
  ["1.234", "ambiguous"],
  ["-", "invalid"],
  [" ", "required"],
])("reports number %j as %s", (text, type) => {
  expect(resolveAnswer("number", text).errors).toEqual({ answer: { type } });
});

test("reports an optional number that does not parse", () => {
  expect(resolveAnswer("number", "12 kg", { required: false }).errors).toEqual({
    answer: { type: "invalid" },
  });
});

test("stores an emptied optional answer as null", () => {
  expect(resolveAnswer("photo", [], { required: false }).values).toEqual({
    answer: null,
  });
});
