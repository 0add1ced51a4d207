import assertUniqueTagUid from "../../domain/company/assertUniqueTagUid.js";
import parseTagUid from "../../domain/company/parseTagUid.js";
import DomainError from "../../domain/DomainError.js";
import toDocument from "../toDocument.js";
import saveCompanyDocument from "./saveCompanyDocument.js";

export default async function saveNfcTag(context) {
  const { tagId, label, lat, lng, archived } = context.input;
  const uid = parseTagUid(context.input.uid);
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
  return docs.map(toDocument);
}
