import { getExcerpt, normalizeMessageText } from "./messages.js";

test.each(["", "   ", "\n\t", "\u00a0\u200b"])("treats %j as blank", (text) => {
  expect(normalizeMessageText(text)).toBe("");
});

test("keeps inner white space as typed", () => {
  expect(normalizeMessageText(" a  b\n\nc\n")).toBe("a  b\n\nc");
});

test("cuts an excerpt between whole characters", () => {
  expect(getExcerpt(`a${"🙂".repeat(200)}`)).toBe(`a${"🙂".repeat(159)}…`);
});
