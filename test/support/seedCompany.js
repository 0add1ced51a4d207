import { randomUUID } from "node:crypto";

import { getApps, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { FieldValue, getFirestore, GrpcStatus } from "firebase-admin/firestore";

import { buildCompany, buildUser } from "./builders/companyBuilders";
import { buildTag, buildTask, buildTemplate } from "./builders/taskBuilders";

const PASSWORD = "test-password";
// The emulator fails a commit when a listener closes during it, or at a lock timeout.
const TRANSIENT_CODES = [
  GrpcStatus.UNKNOWN,
  GrpcStatus.CANCELLED,
  GrpcStatus.ABORTED,
];
const MAX_WRITE_ATTEMPT_COUNT = 5;

const app = getApps()[0] ?? initializeApp();
export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);

afterAll(() => adminFirestore.terminate());

/**
 * Creates a company with an admin, a dispatcher and two employees, and returns
 * them with functions that read and write its documents past the rules.
 * `overrides` replaces fields of the company's document, and `firestore` selects another project.
 */
export async function seedCompany(overrides = {}, firestore = adminFirestore) {
  const companyId = randomUUID();
  const addUser = (fields) => createUser(firestore, { companyId, ...fields });
  const [admin, dispatcher, employee, colleague] = await Promise.all([
    addUser({ name: "Alex Morgan", role: "admin" }),
    addUser({ name: "Dana Okafor", role: "dispatcher" }),
    addUser({ name: "Maya Reyes" }),
    addUser({ name: "Tom Berg" }),
    runWrite(() =>
      firestore.doc(`companies/${companyId}`).set(buildCompany(overrides)),
    ),
  ]);

  async function readDocument(path) {
    const snapshot = await firestore.doc(path).get();
    return snapshot.exists ? toDocument(snapshot) : null;
  }

  async function addDocument(collectionPath, { id = randomUUID(), ...fields }) {
    await runWrite(() =>
      firestore.doc(`${collectionPath}/${id}`).set({ ...fields, companyId }),
    );
    return readDocument(`${collectionPath}/${id}`);
  }

  async function listDocuments(collectionPath) {
    const { docs } = await firestore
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
    updateDocument: (path, fields) =>
      runWrite(() => firestore.doc(path).update(fields)),
    addUser,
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

async function createUser(firestore, fields) {
  const id = randomUUID();
  const user = buildUser({
    email: `${id}@crewline.example`,
    ...fields,
  });
  await Promise.all([
    adminAuth.createUser({ uid: id, email: user.email, password: PASSWORD }),
    runWrite(() => firestore.doc(`users/${id}`).set(user)),
  ]);
  return { ...user, id, password: PASSWORD };
}

/** Calls `sendWrite`, which must be safe to repeat, again after one of TRANSIENT_CODES. */
export function runWrite(sendWrite, attemptCount = 1) {
  return sendWrite().catch((error) => {
    if (
      !TRANSIENT_CODES.includes(error.code) ||
      attemptCount === MAX_WRITE_ATTEMPT_COUNT
    ) {
      throw error;
    }
    return runWrite(sendWrite, attemptCount + 1);
  });
}

function toDocument(snapshot) {
  return { ...snapshot.data(), id: snapshot.id };
}
