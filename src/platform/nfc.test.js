import NfcManager, { NfcError } from "react-native-nfc-manager";

import nfc from "./nfc";

jest.mock("expo-linking", () => ({}));
jest.mock("react-native-nfc-manager", () => ({
  __esModule: true,
  default: {},
  NfcAdapter: {},
  NfcError: { UserCancel: class UserCancel extends Error {} },
  NfcTech: { NfcA: "NfcA", NfcV: "NfcV", IsoDep: "IsoDep" },
}));

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

beforeEach(async () => {
  await flushPromises();
  Object.assign(NfcManager, {
    start: jest.fn(),
    isSupported: jest.fn(async () => true),
    isEnabled: jest.fn(async () => true),
    requestTechnology: jest.fn(async () => "NfcA"),
    getTag: jest.fn(async () => ({ id: "04A2246B5C1180" })),
    cancelTechnologyRequest: jest.fn(),
  });
});

test("returns the UID of the scanned tag", async () => {
  expect(await nfc.scanTag()).toEqual({
    status: "scanned",
    uid: "04A2246B5C1180",
  });
});

test("scans in reader mode, so that a tag does not pause the Android activity", async () => {
  await nfc.scanTag();
  const [, options] = NfcManager.requestTechnology.mock.lastCall;
  expect(options.isReaderModeEnabled).toBe(true);
});

test.each([
  ["isSupported", "unsupported"],
  ["isEnabled", "disabled"],
])("does not scan when %s is false", async (methodName, expectedStatus) => {
  NfcManager[methodName].mockResolvedValue(false);
  expect(await nfc.scanTag()).toEqual({ status: expectedStatus });
  expect(NfcManager.requestTechnology).not.toHaveBeenCalled();
});

test.each([
  ["cancelled", new NfcError.UserCancel()],
  ["failed", new Error("Tag connection lost")],
])("translates a library error to status %s", async (expectedStatus, error) => {
  NfcManager.requestTechnology.mockRejectedValue(error);
  expect(await nfc.scanTag()).toEqual({ status: expectedStatus });
});

test("releases the reader when signal is aborted", async () => {
  NfcManager.requestTechnology.mockReturnValue(new Promise(() => {}));
  const controller = new AbortController();
  const pendingResult = nfc.scanTag({ signal: controller.signal });
  await flushPromises();
  controller.abort();
  expect(await pendingResult).toEqual({ status: "cancelled" });
  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalledTimes(1);
});

test("starts a second scan only after the first is released", async () => {
  let finishRelease;
  NfcManager.cancelTechnologyRequest.mockReturnValueOnce(
    new Promise((resolve) => (finishRelease = resolve)),
  );
  await nfc.scanTag();
  const secondResult = nfc.scanTag();
  await flushPromises();
  expect(NfcManager.requestTechnology).toHaveBeenCalledTimes(1);
  finishRelease();
  expect((await secondResult).status).toBe("scanned");
});
