import * as Notifications from "expo-notifications";

import normalizePermission from "./normalizePermission";

const DEFAULT_CHANNEL_ID = "default";
const URGENT_CHANNEL_ID = "urgent";

// expo-notifications exposes a remote payload's `body` key as content.data on both platforms.
const getRoutingData = (notification) =>
  notification.request.content.data ?? {};

export default {
  /** Android shows the permission prompt only after a channel exists. */
  async createChannels({ defaultName, urgentName }) {
    await Notifications.setNotificationChannelAsync(DEFAULT_CHANNEL_ID, {
      name: defaultName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    await Notifications.setNotificationChannelAsync(URGENT_CHANNEL_ID, {
      name: urgentName,
      importance: Notifications.AndroidImportance.HIGH,
      vibrationPattern: [0, 400, 200, 400],
    });
  },

  getPermission: async () =>
    normalizePermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () =>
    normalizePermission(await Notifications.requestPermissionsAsync()),

  /** Resolves to the FCM or APNs token, or to null when push registration fails. */
  getDeviceToken: () =>
    Notifications.getDevicePushTokenAsync().then(
      (token) => token.data,
      () => null,
    ),

  async showNotification({ id, title, body, data = {}, priority }) {
    const isUrgent = priority === "high";
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: true,
        interruptionLevel: isUrgent ? "timeSensitive" : "active",
      },
      trigger: { channelId: isUrgent ? URGENT_CHANNEL_ID : DEFAULT_CHANNEL_ID },
    });
  },

  /** Silent. Android keeps it after a tap or a swipe; iOS has no such option. */
  async showPersistentNotification({ id, title, body, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        data,
        sound: false,
        sticky: true,
        autoDismiss: false,
        interruptionLevel: "passive",
      },
      trigger: { channelId: DEFAULT_CHANNEL_ID },
    });
  },

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  setForegroundFilter(shouldShow) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const isShown = shouldShow(getRoutingData(notification));
        return {
          shouldShowBanner: isShown,
          shouldShowList: isShown,
          shouldPlaySound: isShown,
          shouldSetBadge: false,
        };
      },
    });
  },

  /** Calls listener(data) for each tap, including the one that launched the app. */
  subscribeToTaps(listener) {
    function handleResponse(response) {
      // Cleared so that a later subscriber does not receive the same tap.
      Notifications.clearLastNotificationResponse();
      listener(getRoutingData(response.notification));
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return () => subscription.remove();
  },
};
