import { File, Paths } from "expo-file-system";

import files from "./files";

jest.mock("expo-image", () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock("expo-file-system", () => ({
  File: function File(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join("/");
  },
  Paths: {
    document: { uri: "file:///documents" },
    cache: { uri: "file:///cache" },
  },
}));

const nativeFile = File.prototype;

beforeEach(() => {
  File.downloadFileAsync = jest.fn();
  Object.assign(nativeFile, {
    exists: true,
    parentDirectory: { create: jest.fn() },
    bytes: jest.fn(),
    delete: jest.fn(),
    move: jest.fn(),
    upload: jest.fn(async () => ({ status: 200 })),
  });
});

test("moves a file to a relative path in the document directory", async () => {
  await files.moveToDocuments("file:///cache/a.jpg", "attachments/1.jpg");
  expect(nativeFile.move.mock.contexts[0].uri).toBe("file:///cache/a.jpg");
  expect(nativeFile.move.mock.lastCall[0].uri).toBe(
    "file:///documents/attachments/1.jpg",
  );
});

test("reports the size of a missing file as null", () => {
  Object.assign(nativeFile, { exists: false, size: 0 });
  expect(files.getSizeBytes("file:///cache/a.jpg")).toBeNull();
});

test("ignores the deletion of a missing file", () => {
  nativeFile.exists = false;
  files.deleteFile("file:///cache/a.jpg");
  expect(nativeFile.delete).not.toHaveBeenCalled();
});

test("decodes bytes that are not UTF-8 as U+FFFD", async () => {
  nativeFile.bytes.mockResolvedValue(Uint8Array.of(0x63, 0xe9, 0x2c));
  expect(await files.readText("file:///cache/tasks.csv")).toBe("c\uFFFD,");
});

test("uploads with PUT, the given headers and the abort signal", async () => {
  const options = {
    headers: { "Content-Type": "video/mp4" },
    signal: new AbortController().signal,
  };
  await files.uploadFile("file:///documents/a.mp4", {
    url: "https://bucket.example/a",
    ...options,
  });
  expect(nativeFile.upload).toHaveBeenCalledWith(
    "https://bucket.example/a",
    expect.objectContaining({ httpMethod: "PUT", ...options }),
  );
});

test("reports upload progress as a fraction", async () => {
  const onProgress = jest.fn();
  await files.uploadFile("file:///documents/a.mp4", {
    url: "https://bucket.example/a",
    onProgress,
  });
  nativeFile.upload.mock.lastCall[1].onProgress({
    bytesSent: 50,
    totalBytes: 200,
  });
  expect(onProgress).toHaveBeenCalledWith(0.25);
});

test("writes nothing to the final path when a download fails", async () => {
  File.downloadFileAsync.mockRejectedValue(new Error("Connection reset"));
  await expect(
    files.downloadToCache("https://bucket.example/a", "a.jpg"),
  ).rejects.toThrow("Connection reset");
  expect(File.downloadFileAsync.mock.lastCall[1].uri).not.toBe(
    "file:///cache/a.jpg",
  );
  expect(nativeFile.move).not.toHaveBeenCalled();
});

test("counts only the cache entries that could be deleted", async () => {
  const protectedEntry = {
    delete() {
      throw new Error("Operation not permitted");
    },
  };
  const deletableEntry = { delete: () => (Paths.cache.size -= 700) };
  Object.assign(Paths.cache, {
    size: 1000,
    list: () => [protectedEntry, deletableEntry],
  });
  expect(await files.clearCache()).toBe(700);
});
