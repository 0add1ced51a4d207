import assertUniqueTagUid from "../../domain/company/assertUniqueTagUid.js";
import DomainError from "../../domain/DomainError.js";
import {
  findTagUidError,
  normalizeTagUid,
} from "../../domain/nfc/normalizeTagUid.js";
import saveCompanyDocument from "./saveCompanyDocument.js";

export default async function saveNfcTag(context) {
  const { tagId, label, lat, lng, archived } = context.input;
  const uid = normalizeTagUid(context.input.uid);
  const uidReason = findTagUidError(uid);
  if (uidReason) {
    throw new DomainError(uidReason, `uid "${uid}" cannot identify a tag`);
  }
  if ((lat === null) !== (lng === null)) {
    throw new DomainError(
      "invalidInput",
      `lat ${lat} and lng ${lng} must both be numbers or both be null`,
    );
  }
  assertUniqueTagUid(await findTagsByUid(context, uid), { tagId, uid });

  await saveCompanyDocument(context, `nfcTags/${tagId}`, {
    uid,
    label: label.trim(),
    lat,
    lng,
    archived,
  });
}

async function findTagsByUid({ firestore, transaction, company }, uid) {
  const { docs } = await transaction.get(
    firestore
      .collection("nfcTags")
      .where("companyId", "==", company.id)
      .where("uid", "==", uid),
  );
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}
