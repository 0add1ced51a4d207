import {
  isSameTagUid,
  normalizeTagUid,
} from "@crewline/functions/domain/nfc/normalizeTagUid";

import { getNfcTagsQuery } from "~/network/queries/catalog";

/**
 * Returns `{ uid, tagLabel, isMatch }` from the tags on the phone, so it works
 * offline. `isMatch` is null when `task` names no tag that the phone has.
 */
export default function identifyTag({ view, getUser }, rawUid, task) {
  const tags = view.selectDocuments(getNfcTagsQuery(getUser().companyId));
  const expectedTag = tags.find(({ id }) => id === task?.nfcTagId);
  const scannedTag = [expectedTag, ...tags].find((tag) =>
    isSameTagUid(rawUid, tag?.uid),
  );
  return {
    uid: normalizeTagUid(rawUid),
    tagLabel: scannedTag?.label ?? null,
    isMatch: expectedTag ? scannedTag === expectedTag : null,
  };
}
