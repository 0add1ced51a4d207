import { randomUUID } from "node:crypto";

import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore } from "firebase-admin/firestore";

import { buildCompany, buildUser } from "./builders/companyBuilders";
import { buildTag, buildTask, buildTemplate } from "./builders/taskBuilders";

const PASSWORD = "test-password";

const app = getApps()[0] ?? initializeApp();
export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

afterAll(() => adminFirestore.terminate());

/**
 * Creates a company with an admin, a dispatcher and two employees, and returns
 * them with functions that read and write its documents past the rules.
 * `overrides` replaces fields of the company's document.
 */
export async function seedCompany(overrides = {}) {
  const companyId = randomUUID();
  const [admin, dispatcher, employee, colleague] = await Promise.all([
    addUser(companyId, { name: "Alex Morgan", role: "admin" }),
    addUser(companyId, { name: "Dana Okafor", role: "dispatcher" }),
    addUser(companyId, { name: "Maya Reyes" }),
    addUser(companyId, { name: "Tom Berg" }),
    adminFirestore.doc(`companies/${companyId}`).set(buildCompany(overrides)),
  ]);

  async function addDocument(collectionPath, { id = randomUUID(), ...fields }) {
    await adminFirestore
      .doc(`${collectionPath}/${id}`)
      .set({ ...fields, companyId });
    return readDocument(`${collectionPath}/${id}`);
  }

  async function listDocuments(collectionPath) {
    const { docs } = await adminFirestore
      .collection(collectionPath)
      .where("companyId", "==", companyId)
      .get();
    return docs.map(toDocument);
  }

  return {
    id: companyId,
    companyId,
    admin,
    dispatcher,
    employee,
    colleague,
    addDocument,
    listDocuments,
    readDocument,
    updateDocument,
    addUser: (fields) => addUser(companyId, fields),
    addTag: (fields) => addDocument("nfcTags", buildTag(fields)),
    addTemplate: (fields) =>
      addDocument("formTemplates", buildTemplate(fields)),
    addTask: (fields) =>
      addDocument(
        "tasks",
        buildTask({
          assigneeId: employee.id,
          createdBy: dispatcher.id,
          updatedAt: FieldValue.serverTimestamp(),
          ...fields,
        }),
      ),
    readTask: (taskId) => readDocument(`tasks/${taskId}`),
    readHistory: async (taskId) =>
      (await listDocuments(`tasks/${taskId}/history`)).sort(
        (first, second) => first.at - second.at,
      ),
  };
}

export default seedCompany;

async function addUser(companyId, fields = {}) {
  const id = randomUUID();
  const user = buildUser({
    companyId,
    email: `${id}@crewline.example`,
    ...fields,
  });
  await Promise.all([
    adminAuth.createUser({ uid: id, email: user.email, password: PASSWORD }),
    adminFirestore.doc(`users/${id}`).set(user),
  ]);
  return { ...user, id, password: PASSWORD };
}

async function readDocument(path) {
  const snapshot = await adminFirestore.doc(path).get();
  return snapshot.exists ? toDocument(snapshot) : null;
}

function updateDocument(path, fields) {
  return adminFirestore.doc(path).update(fields);
}

function toDocument(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}
