import { getApps, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

export const LONG_TITLE =
  "Replace the variable-frequency drive on air handler 3 and recommission the whole east wing with the building's engineers";
export const LONG_ADDRESS =
  "Massachusetts General Research Annex, 1400 Commonwealth Avenue, Building 12, Loading Dock C, Cambridge";

export function getDatabase() {
  return getFirestore(
    getApps()[0] ?? initializeApp({ projectId: process.env.GCLOUD_PROJECT }),
  );
}

/** Changes a document on the server, as another user's action would. */
export function updateDocument(path, fields) {
  return getDatabase().doc(path).update(fields);
}

export async function findTaskId({ companyId }, title) {
  const { docs } = await getDatabase()
    .collection("tasks")
    .where("companyId", "==", companyId)
    .where("title", "==", title)
    .get();
  return docs[0].id;
}
