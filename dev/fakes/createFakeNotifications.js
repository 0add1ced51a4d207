export default function createFakeNotifications({
  settings,
  appProcess,
  appState,
  permissions,
}) {
  const taps = appProcess.createEmitter();
  let shouldShowInForeground = () => false;

  const getShownNotifications = () => settings.get("shownNotifications") ?? [];
  const getToken = () => settings.get("pushToken");

  function presentNotification({
    id,
    title,
    body,
    data = {},
    priority = "normal",
  }) {
    const isInForeground = appProcess.isAlive() && appState.isActive();
    if (
      !permissions.isGranted("notifications") ||
      (isInForeground && !shouldShowInForeground(data))
    ) {
      return;
    }
    const others = getShownNotifications().filter(
      (shown) => !id || shown.id !== id,
    );
    settings.set("shownNotifications", [
      ...others,
      { id, title, body, data, priority },
    ]);
  }

  return {
    async createChannels(channelNames) {
      settings.set("channelNames", channelNames);
    },
    getPermission: async () => permissions.getPermission("notifications"),
    // Android shows no prompt until a channel exists.
    requestPermission: async () =>
      settings.has("channelNames")
        ? permissions.requestPermission("notifications")
        : permissions.getPermission("notifications"),
    getDeviceToken: async () =>
      settings.get("isTokenAvailable") === false ? null : getToken(),
    async showNotification(notification) {
      await appProcess.haltIfKilled();
      presentNotification(notification);
    },
    async showPersistentNotification(notification) {
      await appProcess.haltIfKilled();
      presentNotification(notification);
    },
    async dismissNotification(id) {
      settings.set(
        "shownNotifications",
        getShownNotifications().filter((shown) => shown.id !== id),
      );
    },
    async dismissAll() {
      settings.set("shownNotifications", []);
    },
    setForegroundFilter(shouldShow) {
      shouldShowInForeground = shouldShow;
    },
    subscribeToTaps(listener) {
      const launchData = settings.get("launchTapData");
      if (launchData) {
        settings.delete("launchTapData");
        listener(launchData);
      }
      return taps.subscribe(listener);
    },

    getToken,
    getShownNotifications,
    receivePush: presentNotification,
    tapNotification({ data = {} }) {
      if (taps.getListenerCount() > 0) {
        taps.emitValue(data);
      } else {
        settings.set("launchTapData", data);
      }
    },
    setTokenAvailable(isAvailable) {
      settings.set("isTokenAvailable", isAvailable);
    },
  };
}
