import { findPhoneNumbers } from "./findPhoneNumbers.js";

const listMatchedTexts = (text, countryCode = "US") =>
  findPhoneNumbers(text, countryCode).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );

test("returns the indexes and the number in E.164", () => {
  expect(findPhoneNumbers("Call (617) 555-0142 now", "US")).toEqual([
    { startIndex: 5, endIndex: 19, phoneNumber: "+16175550142" },
  ]);
});

test.each([
  ["US", "+44 (0)20 7946 0958", "+442079460958"],
  ["US", "617.555.0142", "+16175550142"],
  ["US", "6175550142", "+16175550142"],
  ["US", "011 44 20 7946 0958", "+442079460958"],
  ["US", "617-555-0142 ext. 12", "+16175550142"],
  ["US", "\u202a+1 (617) 555\u20110142\u202c", "+16175550142"],
  ["US", "٦١٧٥٥٥٠١٤٢", "+16175550142"],
  ["GB", "020 7946 0958", "+442079460958"],
  ["GB", "0800 1111", "+448001111"],
  ["DE", "030/12345678", "+493012345678"],
  ["DE", "04321-1234", "+4943211234"],
  ["FR", "01.23.45.67.89", "+33123456789"],
  ["IN", "98765 43210", "+919876543210"],
])("in %s reads %j as %s", (countryCode, text, phoneNumber) => {
  expect(findPhoneNumbers(text, countryCode)).toMatchObject([{ phoneNumber }]);
});

test.each([
  "😀617-555-0142",
  "(617-555-0142)",
  "at 10:00 617-555-0142",
  "617-555-0142, 2nd floor",
  "Unit 4 617-555-0142.",
])("marks only the number in %j", (text) => {
  expect(listMatchedTexts(text)).toEqual(["617-555-0142"]);
});

test.each([", ", ",", "; ", "/", " ", "\n"])(
  "finds two numbers separated by %j",
  (separator) => {
    expect(listMatchedTexts(`617-555-0142${separator}617-555-0143`)).toEqual([
      "617-555-0142",
      "617-555-0143",
    ]);
  },
);

test.each([
  "2027-01-12 10:00",
  "gate code 4821#",
  "42.373611, -71.110558",
  "01.02.2027",
  "0800-1700",
  "192.168.10.254",
  "Order #6175550142",
  "https://example.com/6175550142",
  "4111 1111 1111 1111",
  "DE89 3704 0044 0532 0130 00",
  "1 250 000 €",
  "10 Main St 02139",
  "Cambridge, MA 02139-4307",
  "ZIP 02139-4307",
  "12345678",
  "1.250.000",
  "4006381333931",
  "",
])("finds no number in %j", (text) => {
  expect(
    ["US", "GB", "DE", "FR"].flatMap((code) => listMatchedTexts(text, code)),
  ).toEqual([]);
});
