export default function createFakeNfc({ settings, appProcess, links }) {
  let resolveScan = null;
  let presentedUid = null;
  // As in the real adapter, a scan starts only after the previous one has ended.
  let previousScan = Promise.resolve();

  const getStatus = async () => settings.get("nfcStatus") ?? "ready";

  function finishScan(result) {
    if (appProcess.isAlive()) {
      resolveScan?.(result);
    }
    resolveScan = null;
  }

  function presentTag(uid) {
    presentedUid = resolveScan ? null : uid;
    finishScan({ status: "scanned", uid });
  }

  async function readTag(signal) {
    const status = await getStatus();
    if (status !== "ready") {
      return { status };
    }
    if (signal?.aborted) {
      return { status: "cancelled" };
    }
    return new Promise((resolve) => {
      resolveScan = resolve;
      signal?.addEventListener("abort", () => {
        if (resolveScan === resolve) {
          finishScan({ status: "cancelled" });
        }
      });
      if (presentedUid !== null) {
        presentTag(presentedUid);
      }
    });
  }

  return {
    getStatus,
    scanTag({ signal } = {}) {
      previousScan = previousScan.then(() => readTag(signal));
      return previousScan;
    },
    openSettings: () => links.openSettingsPage("nfc"),

    presentTag,
    cancelScan: () => finishScan({ status: "cancelled" }),
    failScan: () => finishScan({ status: "failed" }),
    isScanning: () => resolveScan !== null,
    setStatus(status) {
      settings.set("nfcStatus", status);
    },
  };
}
