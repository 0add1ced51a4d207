import { openURL } from "expo-linking";
import { Linking } from "react-native";

import links from "./links";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

test("dials a formatted number without its separators", async () => {
  expect(await links.dialNumber("+1 (617) 555-0142")).toBe(true);
  expect(openURL).toHaveBeenCalledWith("tel:+16175550142");
});

test("resolves to false when no app handles tel: URLs", async () => {
  openURL.mockRejectedValueOnce(
    new Error("No Activity found to handle Intent"),
  );
  expect(await links.dialNumber("+16175550142")).toBe(false);
});

test("opens directions to a point on the prime meridian", async () => {
  Linking.canOpenURL.mockImplementation(async (url) => url.includes("google"));
  Linking.openURL.mockResolvedValue();
  await links.openDirections({ lat: 51.4779, lng: 0 });
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining("destination=51.4779,0"),
  );
});

test("opens directions to the encoded address of a task without a pin", async () => {
  Linking.canOpenURL.mockImplementation(async (url) => url.includes("google"));
  Linking.openURL.mockResolvedValue();
  await links.openDirections({
    lat: null,
    lng: null,
    address: "5 Elm & Oak #2",
  });
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    expect.stringContaining("destination=5%20Elm%20%26%20Oak%20%232"),
  );
});
