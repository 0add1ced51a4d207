import DomainError from "../DomainError.js";
import { BYTES_PER_MB, MAX_SIZE_BYTES_BY_KIND } from "./limits.js";

/** Throws `fileEmpty`, or `photoTooLarge`, `audioTooLarge`, `videoTooLarge` or `fileTooLarge`. */
export default function assertAttachmentSize({ kind, sizeBytes }) {
  const maxSizeBytes = MAX_SIZE_BYTES_BY_KIND[kind];
  if (sizeBytes === 0) {
    throw new DomainError("fileEmpty", `sizeBytes of the ${kind} is 0`);
  }
  if (sizeBytes > maxSizeBytes) {
    throw new DomainError(
      `${kind}TooLarge`,
      `sizeBytes ${sizeBytes} exceeds the ${kind} limit ${maxSizeBytes}`,
      { maxSizeMb: maxSizeBytes / BYTES_PER_MB },
    );
  }
}
