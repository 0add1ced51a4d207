import { GrpcStatus } from "firebase-admin/firestore";

/** Creates the document unless an earlier delivery of the event did. Resolves to whether it is new. */
export default async function createDocumentOnce(ref, data) {
  try {
    await ref.create(data);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}
