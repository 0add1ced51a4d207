import { getRequiredProgress } from "./answers.js";
import validateFormValues from "./validateFormValues.js";

const buildField = (type, overrides) => ({
  key: "answer",
  label: "Answer",
  type,
  required: true,
  options: ["Good", "Worn"],
  ...overrides,
});
const buildPhotos = (count) => Array(count).fill({ kind: "photo" });

test.each([
  ["number", 0],
  ["bool", false],
  ["text", "a".repeat(2000)],
  ["choice", "Worn"],
  ["photo", buildPhotos(10)],
  ["nfc", { uid: "04A1B2C3", tagLabel: null, isMatch: false }],
])("accepts an answer to a required %s field", (type, answer) => {
  expect(validateFormValues([buildField(type)], { answer })).toEqual({});
});

test.each([
  ["text", " \n", "required"],
  ["text", "a".repeat(2001), "tooLong"],
  ["number", null, "required"],
  ["number", NaN, "invalid"],
  ["number", "3", "invalid"],
  ["bool", undefined, "required"],
  ["choice", "Broken", "invalid"],
  ["video", [], "required"],
  ["video", buildPhotos(1), "invalid"],
  ["nfc", "04A1B2C3", "invalid"],
])("refuses %s answer %#", (type, answer, expectedReason) => {
  expect(validateFormValues([buildField(type)], { answer })).toEqual({
    answer: expectedReason,
  });
});

test("accepts an unanswered optional field", () => {
  const fields = [buildField("video", { required: false })];
  expect(validateFormValues(fields, { answer: null })).toEqual({});
});

test("counts attachments across fields", () => {
  const fields = ["before", "after"].map((key) => buildField("photo", { key }));
  const values = { before: buildPhotos(6), after: buildPhotos(5) };
  expect(validateFormValues(fields, values)).toEqual({
    after: "tooManyAttachments",
  });
});

test("progress counts only required fields", () => {
  const fields = [
    buildField("number", { key: "answered" }),
    buildField("text", { key: "unanswered" }),
    buildField("text", { key: "optional", required: false }),
  ];
  expect(getRequiredProgress(fields, { answered: 0, optional: "x" })).toEqual({
    answeredCount: 1,
    requiredCount: 2,
  });
});
