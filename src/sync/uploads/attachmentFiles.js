const MAX_STORED_NAME_LENGTH = 60;

/** Another user chose the name of a received file, so it must not act as a path. */
function toPathSegment(text) {
  return Array.from(text.replace(/[^\p{L}\p{N}.-]/gu, "_"))
    .slice(-MAX_STORED_NAME_LENGTH)
    .join("")
    .replace(/^\./, "_");
}

/** In the document directory, which neither the OS nor Clear cache empties. iOS players need the extension. */
export function getStagedPath({ id, fileName }) {
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? "";
  return `uploads/${toPathSegment(id)}${extension}`;
}

/** In the cache directory. The share sheet shows the last segment. */
export function getCachePath({ id, fileName }) {
  return `attachments/${toPathSegment(id)}/${toPathSegment(fileName)}`;
}

export function findStagedUri(files, attachment) {
  const uri = files.getDocumentUri(getStagedPath(attachment));
  return files.getSizeBytes(uri) === null ? null : uri;
}

export function findLocalUri(files, attachment) {
  return (
    findStagedUri(files, attachment) ??
    files.getCachedUri(getCachePath(attachment))
  );
}

export function deleteLocalFile(files, attachment) {
  const uri = findLocalUri(files, attachment);
  if (uri) files.deleteFile(uri);
}
