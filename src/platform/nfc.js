import { openSettings } from "expo-linking";
import { Platform } from "react-native";
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from "react-native-nfc-manager";

const TAG_TECHNOLOGIES = [NfcTech.NfcA, NfcTech.NfcV, NfcTech.IsoDep];
// Without reader mode, Android delivers a tag as an intent, which pauses the activity.
// The app then counts as being in the background and aborts the scan.
const ANDROID_READER_OPTIONS = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

let isManagerStarted = false;
// Overlapping technology requests fail, so each scan waits for the previous one's release.
let previousRelease = Promise.resolve();

async function getStatus() {
  if (!(await NfcManager.isSupported())) {
    return "unsupported";
  }
  if (!isManagerStarted) {
    await NfcManager.start();
    isManagerStarted = true;
  }
  return (await NfcManager.isEnabled()) ? "ready" : "disabled";
}

async function readTag({ promptMessage, signal }) {
  const status = await getStatus();
  if (status !== "ready") {
    return { status };
  }
  if (signal?.aborted) {
    return { status: "cancelled" };
  }
  await new Promise((resolve, reject) => {
    signal?.addEventListener("abort", () => reject(new NfcError.UserCancel()));
    NfcManager.requestTechnology(TAG_TECHNOLOGIES, {
      ...ANDROID_READER_OPTIONS,
      alertMessage: promptMessage,
    }).then(resolve, reject);
  });
  const tag = await NfcManager.getTag();
  return { status: "scanned", uid: tag.id ?? "" };
}

export default {
  getStatus,

  /** Resolves to { status, uid } and never rejects. Aborting signal cancels the scan. */
  scanTag(options = {}) {
    const result = previousRelease
      .then(() => readTag(options))
      .catch((error) => ({
        status: error instanceof NfcError.UserCancel ? "cancelled" : "failed",
      }));
    // The release takes 1 s on Android, so the caller receives the result first.
    previousRelease = result.then(() => NfcManager.cancelTechnologyRequest());
    return result;
  },

  openSettings: () =>
    Platform.OS === "android" ? NfcManager.goToNfcSetting() : openSettings(),
};
