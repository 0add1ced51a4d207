import { randomUUID } from "node:crypto";

import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";

import { LOOPBACK_HOST, PORTS } from "../../../dev/ports.mjs";
import { runWrite } from "../../support/seedCompany";

/**
 * A new project in the Firestore emulator, without triggers. The emulator's cost
 * per write grows with a project's documents and listeners, so rounds share none.
 */
export default function createProject() {
  const projectId = `demo-faults-${randomUUID()}`;
  const adminApp = initializeApp({ projectId }, projectId);

  const firestore = getFirestore(adminApp);

  return {
    projectId,
    firestore,

    /**
     * After concurrent commits, or a stream that closes during one, the emulator can
     * leave a listener on an old result until the next write to its collection. This
     * writes an empty document, which no query matches, to each of `collectionPaths`.
     */
    async flushSnapshots(collectionPaths) {
      for (const path of collectionPaths) {
        await runWrite(() => firestore.collection(path).add({}));
      }
    },

    async deleteProject() {
      await deleteApp(adminApp);
      await fetch(
        `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: "DELETE" },
      );
    },
  };
}
