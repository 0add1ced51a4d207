const ISO_15693_BYTE_COUNT = 8;
const ISO_15693_PREFIX = "E0";
const UID_BYTE_COUNTS = [4, 7, 8, 10];
// ISO 14443-3: a 4-byte UID that starts with 08 is generated anew for each read.
const RANDOM_UID_PATTERN = /^08.{6}$/;

/** Returns `uid` as upper-case hex without separators, in ISO 15693's printed byte order. */
export function normalizeTagUid(uid) {
  const hex = (uid ?? "").toUpperCase().replace(/0X|[\s:.,-]/g, "");
  if (hex.length !== ISO_15693_BYTE_COUNT * 2) {
    return hex;
  }
  // Android reports these UIDs in reverse. Sorting decides for one with E0 at both ends.
  const reversedHex = hex.match(/../g).reverse().join("");
  const candidates = [hex, reversedHex].filter((candidate) =>
    candidate.startsWith(ISO_15693_PREFIX),
  );
  return candidates.sort()[0] ?? hex;
}

/** Returns why `uid` cannot identify a tag (`emptyUid`, `invalidUid` or `randomUid`), or null. */
export function findTagUidError(uid) {
  const hex = normalizeTagUid(uid);
  if (/^0*$/.test(hex)) {
    return "emptyUid";
  }
  if (/[^0-9A-F]/.test(hex) || !UID_BYTE_COUNTS.includes(hex.length / 2)) {
    return "invalidUid";
  }
  return RANDOM_UID_PATTERN.test(hex) ? "randomUid" : null;
}

export function isSameTagUid(firstUid, secondUid) {
  const hex = normalizeTagUid(firstUid);
  return hex !== "" && hex === normalizeTagUid(secondUid);
}
