import { DISPATCH_ROLES } from "../../domain/roles.js";

export async function listActiveDispatcherIds({ firestore }, companyId) {
  const { docs } = await firestore
    .collection("users")
    .where("companyId", "==", companyId)
    .where("role", "in", DISPATCH_ROLES)
    .where("active", "==", true)
    .select()
    .get();
  return docs.map(({ id }) => id);
}

export async function isActiveMember({ firestore }, companyId, userId) {
  const user = (await firestore.doc(`users/${userId}`).get()).data();
  return user?.companyId === companyId && user.active;
}
