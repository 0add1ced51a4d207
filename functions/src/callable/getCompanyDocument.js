import DomainError from "../../domain/DomainError.js";
import toDocument from "../toDocument.js";

/**
 * Reads the document at `path` in the request's transaction. Another company's
 * document gets the same answer as a missing one.
 */
export default async function getCompanyDocument(
  { firestore, transaction, caller },
  path,
) {
  const snapshot = await transaction.get(firestore.doc(path));
  if (snapshot.get("companyId") !== caller.companyId) {
    throw new DomainError(
      "notFound",
      `${path} does not exist in company ${caller.companyId}`,
    );
  }
  return toDocument(snapshot);
}
