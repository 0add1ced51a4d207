import buildHistoryEntry from "./buildHistoryEntry.js";

test("fills absent fields with null and keeps false and 0", () => {
  expect(
    buildHistoryEntry({
      event: "nfc",
      nfcMatch: false,
      lat: 0,
      note: undefined,
    }),
  ).toMatchObject({
    nfcMatch: false,
    lat: 0,
    note: null,
    toStatus: null,
    isLate: false,
  });
});

test("drops keys that are not history fields", () => {
  expect(buildHistoryEntry({ speedMps: 3 })).not.toHaveProperty("speedMps");
});
