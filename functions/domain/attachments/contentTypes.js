const DEFAULT_CONTENT_TYPES = {
  photo: "image/jpeg",
  audio: "audio/mp4",
  video: "video/mp4",
  file: "application/octet-stream",
};

export const CONTENT_TYPE_PATTERN = /^[\w.+-]{1,40}\/[\w.+-]{1,120}$/;

const getTopLevelType = (contentType) => contentType.split("/")[0];

export function isContentTypeOfKind(contentType, kind) {
  return (
    kind === "file" ||
    getTopLevelType(contentType) ===
      getTopLevelType(DEFAULT_CONTENT_TYPES[kind])
  );
}

/** Pickers report no type for some files, and `application/ogg` for some audio. */
export function resolveContentType(reportedType, kind) {
  const contentType = (reportedType ?? "").split(";")[0].toLowerCase();
  const isUsable =
    CONTENT_TYPE_PATTERN.test(contentType) &&
    isContentTypeOfKind(contentType, kind);
  return isUsable ? contentType : DEFAULT_CONTENT_TYPES[kind];
}
