import {
  findTagUidError,
  isSameTagUid,
  normalizeTagUid,
} from "./normalizeTagUid.js";

test.each([
  ["04:a2:24:6b:5c:11:80", "04A2246B5C1180"],
  [" 04 A2-24 6B-5C 11-80\n", "04A2246B5C1180"],
  ["0x04a2246b5c1180", "04A2246B5C1180"],
  ["E004010011223344", "E004010011223344"],
  ["44332211000104e0", "E004010011223344"],
  ["04A2246B5C11E0", "04A2246B5C11E0"],
  ["0102030405060708", "0102030405060708"],
  [undefined, ""],
])("normalizes %j to %j", (uid, expectedUid) => {
  expect(normalizeTagUid(uid)).toBe(expectedUid);
});

test("matches both byte orders of a UID with E0 at both ends", () => {
  expect(isSameTagUid("E0040100112233E0", "E0332211000104E0")).toBe(true);
});

test("does not match two empty UIDs", () => {
  expect(isSameTagUid("", null)).toBe(false);
});

test.each([
  ["04A2246B5C1180", null],
  ["08A2246B5C1180", null],
  ["", "emptyUid"],
  ["00:00:00:00", "emptyUid"],
  ["08:1f:2e:3d", "randomUid"],
  ["04A2246B5C118", "invalidUid"],
  ["O4A2246B5C1180", "invalidUid"],
])("findTagUidError(%j) is %s", (uid, expectedReason) => {
  expect(findTagUidError(uid)).toBe(expectedReason);
});
