import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import describeMediaFile from "./describeMediaFile";

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

function normalizePickerResult({ canceled, assets }) {
  if (canceled) {
    return { status: "cancelled" };
  }
  const [{ uri, type, fileName, mimeType, duration }] = assets;
  const kind = type === "video" ? "video" : "photo";
  return {
    status: "picked",
    file: describeMediaFile({
      uri,
      kind,
      name: fileName,
      mimeType,
      durationMs: duration,
    }),
  };
}

async function launchCamera(mediaType) {
  const { granted, canAskAgain } =
    await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { status: "denied", canAskAgain };
  }
  return normalizePickerResult(
    await ImagePicker.launchCameraAsync({ mediaTypes: [mediaType] }),
  );
}

// The system photo picker runs out of process and needs no permission.
async function launchLibrary(mediaType) {
  return normalizePickerResult(
    await ImagePicker.launchImageLibraryAsync({ mediaTypes: [mediaType] }),
  );
}

async function launchDocumentPicker(kind, mimeTypes) {
  const { canceled, assets } = await getDocumentAsync({
    type: mimeTypes,
    copyToCacheDirectory: true,
  });
  if (canceled) {
    return { status: "cancelled" };
  }
  const [{ uri, name, mimeType }] = assets;
  return {
    status: "picked",
    file: describeMediaFile({ uri, kind, name, mimeType }),
  };
}

export default {
  takePhoto: () => launchCamera("images"),
  recordVideo: () => launchCamera("videos"),
  pickPhoto: () => launchLibrary("images"),
  pickVideo: () => launchLibrary("videos"),
  pickAudio: () => launchDocumentPicker("audio", ["audio/*"]),
  pickFile: ({ mimeTypes = ["*/*"] } = {}) =>
    launchDocumentPicker("file", mimeTypes),

  /** Re-encodes a photo as a JPEG whose longer edge is at most MAX_EDGE_PX. */
  async resizePhoto(file) {
    const context = ImageManipulator.manipulate(file.uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > MAX_EDGE_PX) {
      context.resize(
        width > height ? { width: MAX_EDGE_PX } : { height: MAX_EDGE_PX },
      );
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    const name = `${file.name.replace(/\.[^.]+$/, "")}.jpg`;
    return describeMediaFile({
      uri,
      kind: "photo",
      name,
      mimeType: "image/jpeg",
    });
  },

  /** Returns, once, the result of a picker during which Android destroyed the app. */
  async getPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result?.assets ? normalizePickerResult(result) : null;
  },
};
