import { getLastSegment } from "./paths";

/** Returns what `write` makes of `document`; undefined stands for a missing document. */
export default function applyWrite(document, write) {
  if (write.applyTo) {
    return write.applyTo(document);
  }
  if (write.type === "create" && document) {
    return document;
  }
  if (write.type === "update" && !document) {
    return undefined;
  }
  return { ...document, ...write.data, id: getLastSegment(write.path) };
}
