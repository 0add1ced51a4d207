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
     * When one listener's stream closes during a commit, the emulator withholds that
     * snapshot from the others until the next commit. No phone reads this collection.
     */
    flushSnapshots: () =>
      runWrite(() => firestore.collection("flushes").add({})),

    async deleteProject() {
      await deleteApp(adminApp);
      await fetch(
        `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
        { method: "DELETE" },
      );
    },
  };
}
