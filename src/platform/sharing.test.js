import { shareAsync } from "expo-sharing";

import sharing from "./sharing";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

test("opens the share sheet with the file's MIME type", async () => {
  const options = { mimeType: "text/csv", dialogTitle: "Timesheet" };
  await sharing.shareFile("file:///cache/timesheet.csv", options);
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///cache/timesheet.csv",
    options,
  );
});
