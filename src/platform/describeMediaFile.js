import { File } from "expo-file-system";

/** Builds a media file record. The size is read from disk: a picker's value can be wrong. */
export default function describeMediaFile({
  uri,
  kind,
  name,
  mimeType,
  durationMs,
}) {
  const file = new File(uri);
  return {
    uri,
    kind,
    name: name ?? file.name,
    mimeType: mimeType || file.type || "application/octet-stream",
    sizeBytes: file.size,
    durationMs: durationMs ? Math.round(durationMs) : null,
  };
}
