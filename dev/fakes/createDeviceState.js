const CAMBRIDGE_POSITION = { lat: 42.3671, lng: -71.1058 };

/**
 * Returns the state of a fake phone that outlives its app process: three Maps, which the
 * browser preview replaces with persistent ones.
 */
export default function createDeviceState({
  isConnected = true,
  now = Date.now(),
  position = CAMBRIDGE_POSITION,
  permissionStatus = "granted",
  platform = "android",
  locale = { languageTag: "en-US", uses24hourClock: true, firstWeekday: 2 },
  settings = new Map(),
  storedValues = new Map(),
  storedFiles = new Map(),
} = {}) {
  const initialSettings = {
    isConnected,
    clockOffsetMs: now - Date.now(),
    position,
    permissionStatus,
    platform,
    locale,
    pushToken: `fake-token-${Math.random().toString(36).slice(2)}`,
  };
  for (const [name, value] of Object.entries(initialSettings)) {
    if (!settings.has(name)) {
      settings.set(name, value);
    }
  }
  return { settings, storedValues, storedFiles };
}
