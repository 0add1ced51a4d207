const DEFAULTS_BY_KIND = {
  photo: { name: "photo.jpg", mimeType: "image/jpeg", durationMs: null },
  video: { name: "video.mp4", mimeType: "video/mp4", durationMs: 4000 },
  audio: { name: "audio.m4a", mimeType: "audio/mp4", durationMs: 4000 },
  file: { name: "document.pdf", mimeType: "application/pdf", durationMs: null },
};

export default function createFakeMedia({
  settings,
  appProcess,
  files,
  permissions,
  host,
}) {
  // Each element is { fileOptions, onKill }; null fileOptions means that the user cancels.
  const queuedOutcomes = [];

  function createMediaFile(kind, fileOptions) {
    const options = { ...DEFAULTS_BY_KIND[kind], ...fileOptions };
    const uri = files.createCacheFile(options);
    const { name, mimeType, durationMs } = options;
    return {
      uri,
      kind,
      name,
      mimeType,
      sizeBytes: files.getSizeBytes(uri),
      durationMs,
    };
  }

  /** Resolves with the next queued outcome, else with the file options from requestFile. */
  async function runPicker(kind, requestFile) {
    const { fileOptions, onKill } = queuedOutcomes.shift() ?? {
      fileOptions: await requestFile(),
    };
    if (fileOptions === null) {
      return { status: "cancelled" };
    }
    const result = {
      status: "picked",
      file: createMediaFile(kind, fileOptions),
    };
    if (onKill) {
      settings.set("pendingPickerResult", result);
      appProcess.killProcess();
      onKill();
    }
    await appProcess.haltIfKilled();
    return result;
  }

  const captureMedia = (kind, options) =>
    runPicker(kind, () => host.captureMedia?.(kind, options));
  const chooseFile = (kind, mimeTypes) =>
    runPicker(kind, () => host.chooseFile?.(mimeTypes));

  async function launchCamera(kind) {
    const { status, canAskAgain } =
      await permissions.requestPermission("camera");
    return status === "granted"
      ? captureMedia(kind)
      : { status: "denied", canAskAgain };
  }

  return {
    takePhoto: () => launchCamera("photo"),
    recordVideo: () => launchCamera("video"),
    pickPhoto: () => chooseFile("photo", ["image/*"]),
    pickVideo: () => chooseFile("video", ["video/*"]),
    pickAudio: () => chooseFile("audio", ["audio/*"]),
    pickFile: ({ mimeTypes = [] } = {}) => chooseFile("file", mimeTypes),
    resizePhoto: async ({ uri, name, mimeType }) =>
      createMediaFile("photo", {
        name,
        mimeType,
        content: files.readBlob(uri),
      }),
    async getPendingResult() {
      const result = settings.get("pendingPickerResult") ?? null;
      settings.delete("pendingPickerResult");
      return result;
    },

    captureMedia,
    queueFile(fileOptions = {}) {
      queuedOutcomes.push({ fileOptions });
    },
    queueCancellation() {
      queuedOutcomes.push({ fileOptions: null });
    },
    /** Makes the next picker kill the process, and resolves at that moment. */
    queueProcessDeath: (fileOptions = {}) =>
      new Promise((onKill) => queuedOutcomes.push({ fileOptions, onKill })),
  };
}
