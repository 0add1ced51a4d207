import DomainError from "../DomainError.js";
import { findTagUidError, normalizeTagUid } from "../nfc/normalizeTagUid.js";

/** Returns the normalized UID, or throws when `text` cannot identify a tag. */
export default function parseTagUid(text) {
  const reason = findTagUidError(text);
  if (reason) {
    throw new DomainError(reason, `uid "${text}" cannot identify a tag`);
  }
  return normalizeTagUid(text);
}

/** Returns `uid` as it is printed on tags: bytes separated by colons. */
export function formatTagUid(uid) {
  return normalizeTagUid(uid).replace(/..(?!$)/g, "$&:");
}
