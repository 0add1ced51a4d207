const DEFAULT_ACCURACY_M = 8;
const APPROXIMATE_ACCURACY_M = 2000;

export default function createFakeLocation({
  settings,
  appProcess,
  appState,
  clock,
  links,
  permissions,
}) {
  const watchers = appProcess.createEmitter();
  let handleBackgroundFixes = null;

  const createSetter = (name) => (value) => {
    settings.set(name, value);
  };
  const isServiceEnabled = () =>
    settings.get("isLocationServiceEnabled") ?? true;
  const isAvailable = () =>
    isServiceEnabled() && permissions.isGranted("foregroundLocation");
  const isHanging = () => settings.get("isLocationHanging") ?? false;
  const getBackgroundOptions = () => settings.get("backgroundOptions") ?? null;

  function buildFix(position) {
    const defaults = {
      at: clock.getNow(),
      accuracyM: DEFAULT_ACCURACY_M,
      speedMps: 0,
      isMocked: false,
    };
    const fix = { ...defaults, ...position };
    return settings.get("isApproximate")
      ? { ...fix, accuracyM: APPROXIMATE_ACCURACY_M }
      : fix;
  }

  const readFix = () =>
    isAvailable() && !isHanging() ? buildFix(settings.get("position")) : null;

  async function deliverBackgroundFixes(fixes) {
    if (appProcess.isAlive()) {
      await handleBackgroundFixes?.(fixes.map(buildFix));
    }
  }

  async function deliverFixes(fixes) {
    const { at, ...position } = fixes.at(-1);
    settings.set("position", position);
    if (at > clock.getNow()) {
      clock.setNow(at);
    }
    if (!isAvailable()) {
      return;
    }
    if (appState.isActive()) {
      fixes.map(buildFix).forEach(watchers.emitValue);
    }
    if (settings.get("isBackgroundRunning")) {
      await deliverBackgroundFixes(fixes);
    }
  }

  return {
    getPermissions: async () => ({
      foreground: permissions.getPermission("foregroundLocation"),
      background: permissions.getPermission("backgroundLocation"),
      isApproximate:
        permissions.isGranted("foregroundLocation") &&
        settings.get("isApproximate") === true,
    }),
    requestForegroundPermission: () =>
      permissions.requestPermission("foregroundLocation"),
    requestBackgroundPermission: async () =>
      permissions.isGranted("foregroundLocation")
        ? permissions.requestPermission("backgroundLocation")
        : { status: "denied", canAskAgain: true },
    isServiceEnabled: async () => isServiceEnabled(),
    openServiceSettings: () => links.openSettingsPage("location"),
    isBatteryOptimized: async () => settings.get("isBatteryOptimized") ?? false,
    openBatterySettings: () => links.openSettingsPage("battery"),

    async getCurrentFix({ timeoutMs = 10_000 } = {}) {
      if (isHanging()) {
        return new Promise((resolve) =>
          setTimeout(() => resolve(null), timeoutMs),
        );
      }
      return readFix();
    },
    getLastKnownFix: async () => readFix(),

    watchFixes({ onFix, onError }) {
      if (!isAvailable()) {
        Promise.resolve().then(() =>
          onError?.(new Error("Location is not available")),
        );
        return () => {};
      }
      let isSubscribed = true;
      const unsubscribe = watchers.subscribe((fix) => onFix(fix));
      const initialFix = readFix();
      Promise.resolve().then(
        () => isSubscribed && initialFix && onFix(initialFix),
      );
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    async startBackgroundUpdates(options) {
      if (!appState.isActive()) {
        throw new Error(
          "A foreground service cannot start while the app is in the background",
        );
      }
      if (!isAvailable()) {
        throw new Error("Not authorized to use location services");
      }
      settings.set("backgroundOptions", options);
      settings.set("isBackgroundRunning", true);
    },
    async stopBackgroundUpdates() {
      settings.set("backgroundOptions", null);
      settings.set("isBackgroundRunning", false);
    },

    setBackgroundHandler(handler) {
      handleBackgroundFixes = handler;
    },
    deliverBackgroundFixes,
    setPosition: (position) => deliverFixes([position]),
    /** Delivers dated fixes in batches and advances the clock to each batch's last fix. */
    async playRoute(fixes, { batchSize = 10 } = {}) {
      for (let index = 0; index < fixes.length; index += batchSize) {
        await deliverFixes(fixes.slice(index, index + batchSize));
      }
    },
    getPosition: () => settings.get("position"),
    getBackgroundOptions,
    getWatcherCount: watchers.getListenerCount,
    setHanging: createSetter("isLocationHanging"),
    setApproximate: createSetter("isApproximate"),
    setServiceEnabled: createSetter("isLocationServiceEnabled"),
    setBatteryOptimized: createSetter("isBatteryOptimized"),
  };
}
