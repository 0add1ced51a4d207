import createDeviceState from "./createDeviceState";
import createFakeAppState from "./createFakeAppState";
import createFakeAudio from "./createFakeAudio";
import createFakeClipboard from "./createFakeClipboard";
import createFakeClock from "./createFakeClock";
import createFakeConnectivity from "./createFakeConnectivity";
import createFakeDevice from "./createFakeDevice";
import createFakeFiles from "./createFakeFiles";
import createFakeHaptics from "./createFakeHaptics";
import createFakeKeyValueStorage from "./createFakeKeyValueStorage";
import createFakeLinks from "./createFakeLinks";
import createFakeLocation from "./createFakeLocation";
import createFakeMedia from "./createFakeMedia";
import createFakeNfc from "./createFakeNfc";
import createFakeNotifications from "./createFakeNotifications";
import createFakePermissions from "./createFakePermissions";
import createFakeProcess from "./createFakeProcess";
import createFakeSharing from "./createFakeSharing";
import MapView from "./MapView";
import VideoPlayer from "./VideoPlayer";

function startProcess(deviceState, host) {
  const appProcess = createFakeProcess();
  const base = { ...deviceState, appProcess, host };

  const appState = createFakeAppState(base);
  const clock = createFakeClock(base);
  const connectivity = createFakeConnectivity(base);
  const links = createFakeLinks();
  const permissions = createFakePermissions(base);
  const files = createFakeFiles({ ...base, connectivity });
  const media = createFakeMedia({ ...base, files, permissions });

  function restartProcess() {
    appProcess.killProcess();
    return startProcess(deviceState, host);
  }

  return {
    appState,
    audio: createFakeAudio({ ...base, media, permissions }),
    clipboard: createFakeClipboard(),
    clock,
    connectivity,
    device: createFakeDevice(base),
    files,
    haptics: createFakeHaptics(),
    keyValueStorage: createFakeKeyValueStorage(base),
    links,
    location: createFakeLocation({
      ...base,
      appState,
      clock,
      links,
      permissions,
    }),
    media,
    nfc: createFakeNfc({ ...base, links }),
    notifications: createFakeNotifications({ ...base, appState, permissions }),
    sharing: createFakeSharing({ ...base, files }),
    MapView,
    VideoPlayer,

    permissions,
    killProcess: appProcess.killProcess,
    restartProcess,
    rebootDevice() {
      deviceState.settings.set("isBackgroundRunning", false);
      return restartProcess();
    },
  };
}

/**
 * Returns fakes with the interface of src/platform/createAdapters, plus control methods.
 * `host` supplies what only a browser can do (see createPreviewAdapters); the other options
 * are those of createDeviceState.
 */
export default function createFakeAdapters({
  host = {},
  ...deviceOptions
} = {}) {
  return startProcess(createDeviceState(deviceOptions), host);
}
