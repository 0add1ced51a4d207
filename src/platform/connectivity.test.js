import NetInfo from "@react-native-community/netinfo";

import connectivity from "./connectivity";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("disables the third-party reachability check", () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("reports isConnected %s as %s", (isConnected, expectedValue) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expectedValue);
});
