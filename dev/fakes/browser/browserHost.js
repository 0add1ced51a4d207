import captureMedia from "./captureMedia";

const AUDIO_EVENT_NAMES = [
  "durationchange",
  "timeupdate",
  "play",
  "pause",
  "error",
];

const objectUrlsByBlob = new WeakMap();

function getObjectUrl(blob) {
  if (!objectUrlsByBlob.has(blob)) {
    objectUrlsByBlob.set(blob, URL.createObjectURL(blob));
  }
  return objectUrlsByBlob.get(blob);
}

/** The browser capabilities that createFakeAdapters accepts as `host`. */
export default {
  captureMedia,
  getObjectUrl,

  /** Opens the file dialog. Resolves to null when it is cancelled. */
  chooseFile: (mimeTypes) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), {
        type: "file",
        accept: mimeTypes.join(","),
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        const mimeType = file.type || "application/octet-stream";
        resolve({ name: file.name, mimeType, content: file, durationMs: null });
      };
      input.click();
    }),

  saveFile({ name, blob }) {
    Object.assign(document.createElement("a"), {
      href: getObjectUrl(blob),
      download: name,
    }).click();
  },

  createAudioElement(uri, onChange) {
    const element = new Audio(uri);
    AUDIO_EVENT_NAMES.forEach((eventName) =>
      element.addEventListener(eventName, onChange),
    );
    return element;
  },
};
