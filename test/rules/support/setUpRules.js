import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  doc,
  getDoc,
  getDocs,
  setLogLevel,
  writeBatch,
} from "firebase/firestore";

import { PROJECT_ID } from "../../../dev/ports.mjs";
import { MEMBERSHIP_DOCUMENTS } from "./fixtures";

// The SDK logs each denied write as an error.
setLogLevel("silent");

/**
 * Gives the test file a Firestore project of its own, which fires no triggers
 * and holds only MEMBERSHIP_DOCUMENTS at the start of each test. Its functions
 * resolve to "allowed" or "denied", and rethrow any other error.
 */
export default function setUpRules(projectSuffix) {
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-${projectSuffix}`,
      firestore: {
        rules: readFileSync(
          new URL("../../../firestore.rules", import.meta.url),
          "utf8",
        ),
      },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    await storeDocuments(MEMBERSHIP_DOCUMENTS);
  });

  afterAll(() => environment.cleanup());

  function getClient(caller) {
    if (!clients.has(caller)) {
      const context =
        caller === "signedOut"
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(caller);
      clients.set(caller, context.firestore());
    }
    return clients.get(caller);
  }

  /** Writes `{ [path]: data }` past the rules. */
  function storeDocuments(documents) {
    return environment.withSecurityRulesDisabled((context) =>
      commitWrites(context.firestore(), toSets(documents)),
    );
  }

  return {
    storeDocuments,
    /** Commits `writes` (`{ type: set | merge | update | delete, path, data }`) atomically. */
    commit: (caller, writes) =>
      toOutcome(commitWrites(getClient(caller), writes)),
    set: (caller, path, data) =>
      toOutcome(commitWrites(getClient(caller), toSets({ [path]: data }))),
    update: (caller, path, data) =>
      toOutcome(
        commitWrites(getClient(caller), [{ type: "update", path, data }]),
      ),
    get: (caller, path) => toOutcome(getDoc(doc(getClient(caller), path))),
    list: (caller, buildQuery) =>
      toOutcome(getDocs(buildQuery(getClient(caller)))),
  };
}

function toSets(documents) {
  return Object.entries(documents).map(([path, data]) => ({
    type: "set",
    path,
    data,
  }));
}

function commitWrites(firestore, writes) {
  const batch = writeBatch(firestore);
  for (const { type, path, data } of writes) {
    const ref = doc(firestore, path);
    if (type === "delete") {
      batch.delete(ref);
    } else if (type === "update") {
      batch.update(ref, data);
    } else {
      batch.set(ref, data, { merge: type === "merge" });
    }
  }
  return batch.commit();
}

async function toOutcome(request) {
  try {
    await request;
    return "allowed";
  } catch (error) {
    if (error.code !== "permission-denied") {
      throw error;
    }
    return "denied";
  }
}
