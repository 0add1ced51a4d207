import AsyncStorage from "@react-native-async-storage/async-storage";

import appState from "./appState";
import audio from "./audio";
import clipboard from "./clipboard";
import connectivity from "./connectivity";
import device from "./device";
import files from "./files";
import haptics from "./haptics";
import links from "./links";
import location from "./location";
import MapView from "./MapView";
import media from "./media";
import nfc from "./nfc";
import notifications from "./notifications";
import sharing from "./sharing";
import VideoPlayer from "./VideoPlayer";

/** Returns the device adapters that an entry point passes to createServices. */
export default function createAdapters() {
  return {
    appState,
    audio,
    clipboard,
    clock: { getNow: () => Date.now() },
    connectivity,
    device,
    files,
    haptics,
    keyValueStorage: AsyncStorage,
    links,
    location,
    media,
    nfc,
    notifications,
    sharing,
    MapView,
    VideoPlayer,
  };
}
