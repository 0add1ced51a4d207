import { File, Paths } from "expo-file-system";
import { Image } from "expo-image";

function prepareDestination(directory, relativePath) {
  const file = new File(directory, relativePath);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function moveFile(uri, directory, relativePath) {
  const destination = prepareDestination(directory, relativePath);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

const getCacheSizeBytes = () => Paths.cache.size ?? 0;

// The iOS container path changes on update, so callers store relative paths, not URIs.
export default {
  moveToDocuments: (uri, relativePath) =>
    moveFile(uri, Paths.document, relativePath),

  moveToCache: (uri, relativePath) => moveFile(uri, Paths.cache, relativePath),

  getDocumentUri: (relativePath) => new File(Paths.document, relativePath).uri,

  getCachedUri(relativePath) {
    const file = new File(Paths.cache, relativePath);
    return file.exists ? file.uri : null;
  },

  getSizeBytes(uri) {
    const file = new File(uri);
    return file.exists ? file.size : null;
  },

  deleteFile(uri) {
    const file = new File(uri);
    if (file.exists) {
      file.delete();
    }
  },

  // TextDecoder yields U+FFFD for invalid UTF-8 on both platforms, unlike File.text().
  readText: async (uri) =>
    new TextDecoder().decode(await new File(uri).bytes()),

  writeCacheText(relativePath, text) {
    const file = prepareDestination(Paths.cache, relativePath);
    file.create({ overwrite: true });
    file.write(text);
    return file.uri;
  },

  /** Streams the file natively in a PUT request. Resolves for every HTTP status. */
  async uploadFile(uri, { url, headers, onProgress, signal }) {
    const { status } = await new File(uri).upload(url, {
      httpMethod: "PUT",
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
    return { status };
  },

  async downloadToCache(url, relativePath) {
    // Android leaves a partial file after a failure, which getCachedUri must not return.
    const partialFile = prepareDestination(
      Paths.cache,
      `${relativePath}.partial`,
    );
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    return moveFile(partialFile.uri, Paths.cache, relativePath);
  },

  getCacheSizeBytes,

  getDocumentSizeBytes: () => Paths.document.size ?? 0,

  /** Empties the cache directory and resolves to the number of bytes freed. */
  async clearCache() {
    const initialSizeBytes = getCacheSizeBytes();
    await Image.clearDiskCache();
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // The OS protects some entries. They remain and are not counted as freed.
      }
    }
    return Math.max(0, initialSizeBytes - getCacheSizeBytes());
  },
};
