import { getCachePath, getStagedPath } from "./attachmentFiles";

test.each([
  ["Prüfbericht März.pdf", "attachments/id/Prüfbericht_März.pdf"],
  ["../../queue", "attachments/id/_._.._queue"],
  ["..", "attachments/id/_."],
  [`${"a".repeat(200)}.pdf`, `attachments/id/${"a".repeat(56)}.pdf`],
])(
  "caches a file named %s inside its own directory",
  (fileName, expectedPath) => {
    expect(getCachePath({ id: "id", fileName })).toBe(expectedPath);
  },
);

test("stages a file under its id and extension", () => {
  expect(getStagedPath({ id: "id", fileName: "My clip.MOV" })).toBe(
    "uploads/id.MOV",
  );
});
