import * as Location from "expo-location";

import { LOCATION_TASK_NAME } from "./defineLocationTask";
import location from "./location";

jest.mock("expo-battery", () => ({}));
jest.mock("expo-intent-launcher", () => ({}));
jest.mock("expo-linking", () => ({}));
jest.mock("expo-task-manager", () => ({}));
jest.mock("expo-location", () => ({
  Accuracy: jest.requireActual("expo-location").Accuracy,
  getBackgroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

afterEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
});

async function getStartOptions(options) {
  await location.startBackgroundUpdates({ mode: "high", ...options });
  return Location.startLocationUpdatesAsync.mock.lastCall[1];
}

test.each([
  [{ android: { accuracy: "coarse" } }, true],
  [{ ios: { accuracy: "reduced" } }, true],
  [{ android: { accuracy: "fine" } }, false],
])("reports %j as isApproximate %s", async (details, expectedValue) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: "granted",
    granted: true,
    ...details,
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue({
    status: "denied",
  });
  expect((await location.getPermissions()).isApproximate).toBe(expectedValue);
});

test("resolves to null when the position request hangs", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const pendingFix = location.getCurrentFix({ timeoutMs: 3000 });
  jest.advanceTimersByTime(3000);
  expect(await pendingFix).toBeNull();
});

test("resolves to null when the position request is refused", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error("Not authorized"),
  );
  expect(await location.getCurrentFix()).toBeNull();
});

test("removes a watch that was cancelled before it started", async () => {
  const removal = new Promise((resolve) => {
    Location.watchPositionAsync.mockResolvedValue({
      remove: () => resolve("removed"),
    });
  });
  location.watchFixes({ onFix: jest.fn() })();
  expect(await removal).toBe("removed");
});

test.each(["high", "balanced"])(
  "keeps a stationary phone reporting in %s mode",
  async (mode) => {
    expect(await getStartOptions({ mode })).toMatchObject({
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
    });
  },
);

test("requests GPS accuracy less often in balanced mode", async () => {
  const high = await getStartOptions({ mode: "high" });
  const balanced = await getStartOptions({ mode: "balanced" });
  expect(balanced.accuracy).toBe(Location.Accuracy.High);
  expect(balanced.timeInterval).toBeGreaterThan(high.timeInterval);
});

test("makes a recording visible on both platforms", async () => {
  const notification = {
    notificationTitle: "Recording",
    notificationBody: "Tap to stop",
  };
  expect(await getStartOptions(notification)).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: notification,
  });
});

test.each([
  [true, [[LOCATION_TASK_NAME]]],
  [false, []],
])(
  "stops the task only if it is registered (registered: %s)",
  async (isRegistered, expectedCalls) => {
    Location.hasStartedLocationUpdatesAsync.mockResolvedValue(isRegistered);
    await location.stopBackgroundUpdates();
    expect(Location.stopLocationUpdatesAsync.mock.calls).toEqual(expectedCalls);
  },
);
