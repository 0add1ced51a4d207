import DomainError from "../../domain/DomainError.js";

/** Creates or replaces the document at `path`, unless another company owns it. */
export default async function saveCompanyDocument(context, path, fields) {
  const { firestore, transaction, company } = context;
  const snapshot = await transaction.get(firestore.doc(path));
  if (snapshot.exists && snapshot.get("companyId") !== company.id) {
    throw new DomainError(
      "notFound",
      `${path} does not exist in company ${company.id}`,
    );
  }
  transaction.set(snapshot.ref, { ...fields, companyId: company.id });
}
