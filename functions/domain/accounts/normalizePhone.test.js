import normalizePhone from "./normalizePhone.js";

it.each([
  ["(617) 555-0142", "US", "+1 617 555 0142"],
  ["020 7946 0018", "GB", "+44 20 7946 0018"],
  ["0044 20 7946 0018", "DE", "+44 20 7946 0018"],
  ["+44 (0)20 7946 0018", "US", "+44 20 7946 0018"],
  ["\u202a+1 617 555 0142\u202c", "US", "+1 617 555 0142"],
  ["  ", "US", null],
  [null, "US", null],
])("reads %j in %s as %j", (text, countryCode, expectedPhone) => {
  expect(normalizePhone(text, countryCode)).toBe(expectedPhone);
});

it.each(["555", "call Dana", "617 555 0142 or 617 555 0143"])(
  "refuses %j",
  (text) => {
    expect(() => normalizePhone(text, "US")).toThrow(
      expect.objectContaining({ reason: "invalidPhone" }),
    );
  },
);
