import DomainError from "../../domain/DomainError.js";

/** Returns `{ caller, company }` for an active member who has one of `roles`. */
export default async function authorizeCaller(firestore, auth, roles) {
  if (!auth) {
    throw new DomainError("signedOut", "request has no auth token");
  }
  const user = (await firestore.doc(`users/${auth.uid}`).get()).data();
  if (!user?.active || !user.companyId) {
    throw new DomainError(
      "accountNotEnabled",
      `user ${auth.uid} has no active membership`,
    );
  }
  const company = (
    await firestore.doc(`companies/${user.companyId}`).get()
  ).data();
  if (!company?.active) {
    throw new DomainError(
      "accountNotEnabled",
      `company ${user.companyId} is not active`,
    );
  }
  if (!roles.includes(user.role)) {
    throw new DomainError(
      "notAllowed",
      `role ${user.role} is not one of ${roles.join(", ")}`,
    );
  }
  return {
    caller: { ...user, id: auth.uid },
    company: { ...company, id: user.companyId },
  };
}
