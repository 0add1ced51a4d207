import createFakeTransfers from "./createFakeTransfers";

const DOCUMENTS = "documents/";
const CACHE = "cache/";

/** A file system of Blobs, keyed by paths that start with "documents/" or "cache/". */
export default function createFakeFiles({
  settings,
  storedFiles,
  appProcess,
  connectivity,
  host,
}) {
  const { uploadBlob, downloadBlob, ...transferControls } = createFakeTransfers(
    { appProcess, connectivity },
  );
  // A browser can display only object URLs, so the host's URLs are mapped back to paths.
  const pathsByObjectUrl = new Map();

  const getContainerIndex = () => settings.get("containerIndex") ?? 0;
  const getContainerUri = () => `file:///container-${getContainerIndex()}/`;
  const listPaths = (prefix = "") =>
    [...storedFiles.keys()].filter((path) => path.startsWith(prefix));
  const sumSizeBytes = (prefix) =>
    listPaths(prefix).reduce(
      (sum, path) => sum + storedFiles.get(path).size,
      0,
    );

  function toUri(path) {
    if (!host.getObjectUrl || !storedFiles.has(path)) {
      return getContainerUri() + path;
    }
    const objectUrl = host.getObjectUrl(storedFiles.get(path));
    pathsByObjectUrl.set(objectUrl, path);
    return objectUrl;
  }

  const toPath = (uri) =>
    pathsByObjectUrl.get(uri) ?? uri.replace(getContainerUri(), "");

  function readBlob(uri) {
    const blob = storedFiles.get(toPath(uri));
    if (!blob) {
      throw new Error(`File ${uri} does not exist`);
    }
    return blob;
  }

  function writeBlob(path, blob) {
    storedFiles.set(path, blob);
    return toUri(path);
  }

  async function moveFile(uri, path) {
    await appProcess.haltIfKilled();
    const blob = readBlob(uri);
    storedFiles.delete(toPath(uri));
    // slice() yields a distinct Blob, and so an object URL that differs from uri.
    return writeBlob(path, blob.slice(0, blob.size, blob.type));
  }

  return {
    moveToDocuments: (uri, relativePath) =>
      moveFile(uri, DOCUMENTS + relativePath),
    moveToCache: (uri, relativePath) => moveFile(uri, CACHE + relativePath),
    getDocumentUri: (relativePath) => toUri(DOCUMENTS + relativePath),
    getCachedUri: (relativePath) =>
      storedFiles.has(CACHE + relativePath)
        ? toUri(CACHE + relativePath)
        : null,
    getSizeBytes: (uri) => storedFiles.get(toPath(uri))?.size ?? null,
    deleteFile(uri) {
      if (appProcess.isAlive()) {
        storedFiles.delete(toPath(uri));
      }
    },
    readText: async (uri) =>
      new TextDecoder().decode(await readBlob(uri).arrayBuffer()),
    writeCacheText: (relativePath, text) =>
      writeBlob(CACHE + relativePath, new Blob([text])),
    uploadFile: async (uri, options) => uploadBlob(readBlob(uri), options),
    downloadToCache: async (url, relativePath) =>
      writeBlob(CACHE + relativePath, await downloadBlob(url)),
    getCacheSizeBytes: () => sumSizeBytes(CACHE),
    getDocumentSizeBytes: () => sumSizeBytes(DOCUMENTS),
    async clearCache() {
      const freedBytes = sumSizeBytes(CACHE);
      listPaths(CACHE).forEach((path) => storedFiles.delete(path));
      return freedBytes;
    },

    ...transferControls,
    listPaths,
    readBlob,
    getFileName: (uri) => toPath(uri).split("/").at(-1),
    createCacheFile({
      name = "file.bin",
      mimeType,
      sizeBytes = 1024,
      content = new Uint8Array(sizeBytes),
    } = {}) {
      const directoryName = Math.random().toString(36).slice(2);
      return writeBlob(
        `${CACHE}${directoryName}/${name}`,
        new Blob([content], { type: mimeType }),
      );
    },
    /** Simulates an iOS app update, after which earlier URIs no longer resolve. */
    changeContainerPath() {
      settings.set("containerIndex", getContainerIndex() + 1);
    },
  };
}
