import assertAttachmentSize from "./assertAttachmentSize.js";
import { resolveContentType } from "./contentTypes.js";

describe.each([
  ["photo", 20_971_520],
  ["file", 20_971_520],
  ["audio", 52_428_800],
  ["video", 209_715_200],
])("%s", (kind, sizeBytes) => {
  test(`accepts ${sizeBytes} bytes`, () => {
    expect(() => assertAttachmentSize({ kind, sizeBytes })).not.toThrow();
  });

  test("refuses one byte more", () => {
    expect(() =>
      assertAttachmentSize({ kind, sizeBytes: sizeBytes + 1 }),
    ).toThrow(expect.objectContaining({ reason: `${kind}TooLarge` }));
  });
});

test("refuses an empty file", () => {
  expect(() => assertAttachmentSize({ kind: "audio", sizeBytes: 0 })).toThrow(
    expect.objectContaining({ reason: "fileEmpty" }),
  );
});

test.each([
  ["video/quicktime", "video", "video/quicktime"],
  ["audio/webm;codecs=opus", "audio", "audio/webm"],
  ["application/ogg", "audio", "audio/mp4"],
  [undefined, "file", "application/octet-stream"],
])("resolves %s of kind %s to %s", (reportedType, kind, expectedType) => {
  expect(resolveContentType(reportedType, kind)).toBe(expectedType);
});
