import * as Notifications from "expo-notifications";

import notifications from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (data) => ({ request: { content: { data } } });

afterEach(() => jest.resetAllMocks());

test("creates the default channel and a more important urgent one", async () => {
  await notifications.createChannels({
    defaultName: "Updates",
    urgentName: "Urgent",
  });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    [
      "default",
      { name: "Updates", importance: Notifications.AndroidImportance.DEFAULT },
    ],
    [
      "urgent",
      { name: "Urgent", importance: Notifications.AndroidImportance.HIGH },
    ],
  ]);
});

test.each([
  ["high", "urgent"],
  ["normal", "default"],
])(
  "shows priority %s on the %s channel",
  async (priority, expectedChannelId) => {
    await notifications.showNotification({
      title: "Dana",
      body: "Call me",
      priority,
    });
    expect(
      Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger,
    ).toEqual({ channelId: expectedChannelId });
  },
);

test("shows a persistent notification as sticky and silent", async () => {
  await notifications.showPersistentNotification({ id: "recordingNotice" });
  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: "recordingNotice",
      content: { sticky: true, autoDismiss: false, sound: false },
    },
  ]);
});

test("resolves to a null token when push registration fails", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error("FirebaseApp is not initialized"),
  );
  expect(await notifications.getDeviceToken()).toBeNull();
});

test.each([
  ["open-thread", false],
  ["other-thread", true],
])("applies the foreground filter to %s", async (threadId, expectedIsShown) => {
  notifications.setForegroundFilter((data) => data.threadId !== "open-thread");
  const { handleNotification } =
    Notifications.setNotificationHandler.mock.lastCall[0];
  expect(
    (await handleNotification(buildNotification({ threadId })))
      .shouldShowBanner,
  ).toBe(expectedIsShown);
});

test("delivers and clears the tap that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification({ taskId: "t1" }),
  });
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ taskId: "t1" }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("delivers a tap without routing data as an empty object", () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: buildNotification(null),
  });
  expect(listener.mock.calls).toEqual([[{}]]);
});
