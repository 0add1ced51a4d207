import { getDocumentAsync } from "expo-document-picker";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import media from "./media";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => ({ name: "on-disk.mp4", type: "video/mp4", size: 900 })),
}));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const VIDEO_RESULT = {
  canceled: false,
  assets: [
    {
      uri: "file:///cache/a.mp4",
      type: "video",
      fileName: null,
      fileSize: 5,
      duration: 1500.2,
    },
  ],
};

function mockImage(size) {
  const image = {
    ...size,
    saveAsync: async () => ({ uri: "file:///cache/resized.jpg" }),
  };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test("reads a picked file's size and missing metadata from disk", async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(VIDEO_RESULT);
  expect((await media.pickVideo()).file).toEqual({
    uri: "file:///cache/a.mp4",
    kind: "video",
    name: "on-disk.mp4",
    mimeType: "video/mp4",
    sizeBytes: 900,
    durationMs: 1500,
  });
});

test("returns a camera denial as a result", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });
  expect(await media.takePhoto()).toEqual({
    status: "denied",
    canAskAgain: false,
  });
});

test("returns a dismissed document picker as cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await media.pickAudio()).toEqual({ status: "cancelled" });
});

test("recovers the result that was pending when Android destroyed the app", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(VIDEO_RESULT);
  expect((await media.getPendingResult()).file.uri).toBe("file:///cache/a.mp4");
});

test("treats a pending error as no result", async () => {
  ImagePicker.getPendingResultAsync.mockResolvedValue({
    code: "E_FAILED",
    message: "Failed",
  });
  expect(await media.getPendingResult()).toBeNull();
});

test.each([
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])(
  "limits the longer edge of a %j photo without enlarging it",
  async (size, expectedCalls) => {
    const context = mockImage(size);
    await media.resizePhoto({ uri: "file:///cache/a.jpg", name: "a.jpg" });
    expect(context.resize.mock.calls).toEqual(expectedCalls);
  },
);

test("renames a resized HEIC photo to JPEG", async () => {
  mockImage({ width: 800, height: 600 });
  expect(
    await media.resizePhoto({
      uri: "file:///cache/a.heic",
      name: "IMG_1.HEIC",
    }),
  ).toMatchObject({
    name: "IMG_1.jpg",
    mimeType: "image/jpeg",
  });
});
