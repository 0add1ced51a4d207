import findTemplateErrors from "./findTemplateErrors.js";

function buildFields(count, overrides) {
  return Array.from({ length: count }, (_, index) => ({
    key: `field${index}`,
    label: "Label",
    type: "text",
    required: false,
    options: [],
    ...overrides,
  }));
}
const buildChoice = (options) => buildFields(1, { type: "choice", options });
const buildRequiredPhotos = (count) =>
  buildFields(count, { type: "photo", required: true });

test.each([
  ["50 fields", buildFields(50)],
  ["10 required attachments", buildRequiredPhotos(10)],
  ["11 optional attachments", buildFields(11, { type: "photo" })],
])("accepts %s", (_title, fields) => {
  expect(findTemplateErrors({ name: "Inspection", fields })).toEqual([]);
});

test.each([
  ["noFields", "fields", []],
  ["tooManyFields", "fields", buildFields(51)],
  ["tooManyRequiredAttachments", "fields", buildRequiredPhotos(11)],
  ["duplicateKey", "fields.1.key", buildFields(2, { key: "same" })],
  ["labelMissing", "fields.0.label", buildFields(1, { label: " " })],
  ["noOptions", "fields.0.options", buildChoice([])],
  ["blankOption", "fields.0.options", buildChoice(["Good", " "])],
  ["duplicateOption", "fields.0.options", buildChoice(["Good", "good "])],
])("reports %s at %s", (reason, path, fields) => {
  expect(findTemplateErrors({ name: "Inspection", fields })).toMatchObject([
    { reason, path },
  ]);
});

test("reports a blank name", () => {
  expect(findTemplateErrors({ name: " ", fields: buildFields(1) })).toEqual([
    { path: "name", reason: "templateNameMissing", values: {} },
  ]);
});
