import { setStringAsync } from "expo-clipboard";

import clipboard from "./clipboard";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

test("copyText passes the text to the system clipboard", async () => {
  await clipboard.copyText("gate code 4821#");

  expect(setStringAsync).toHaveBeenCalledWith("gate code 4821#");
});
