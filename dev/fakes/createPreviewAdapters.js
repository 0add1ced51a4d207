import browserHost from "./browser/browserHost";
import BrowserVideoPlayer from "./browser/BrowserVideoPlayer";
import openPersistentMap from "./browser/openPersistentMap";
import createFakeAdapters from "./createFakeAdapters";

const DEVICE_ID_KEY = "crewline-device-id";
const FIX_INTERVAL_MS = 5000;

// sessionStorage belongs to one tab and survives a reload, so each tab is one phone.
function getDeviceId() {
  if (!sessionStorage.getItem(DEVICE_ID_KEY)) {
    sessionStorage.setItem(DEVICE_ID_KEY, Math.random().toString(36).slice(2));
  }
  return sessionStorage.getItem(DEVICE_ID_KEY);
}

function getBrowserLocale() {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: "numeric",
  }).resolvedOptions();
  return { languageTag: locale, uses24hourClock: !hour12 };
}

// A receiver keeps reporting fixes while the phone is stationary.
async function repeatPosition(location) {
  if (await location.getLastKnownFix()) {
    await location.setPosition({ ...location.getPosition(), speedMps: 0 });
  }
}

/** Resolves to fake adapters for the browser preview. A page reload is a process restart. */
export default async function createPreviewAdapters(options) {
  const [settings, storedValues, storedFiles] = await Promise.all(
    ["settings", "values", "files"].map((name) =>
      openPersistentMap(`crewline-${getDeviceId()}-${name}`),
    ),
  );
  const adapters = createFakeAdapters({
    locale: getBrowserLocale(),
    ...options,
    settings,
    storedValues,
    storedFiles,
    host: browserHost,
  });

  window.addEventListener("online", () =>
    adapters.connectivity.setConnected(true),
  );
  window.addEventListener("offline", () =>
    adapters.connectivity.setConnected(false),
  );
  setInterval(() => repeatPosition(adapters.location), FIX_INTERVAL_MS);

  return { ...adapters, VideoPlayer: BrowserVideoPlayer };
}
