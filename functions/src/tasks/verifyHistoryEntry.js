import {
  isSameTagUid,
  normalizeTagUid,
} from "../../domain/nfc/normalizeTagUid.js";
import assessArrival from "../../domain/tasks/assessArrival.js";
import createDocumentOnce from "../createDocumentOnce.js";
import toDocument from "../toDocument.js";
import buildFlag from "./buildFlag.js";

/**
 * Recomputes what the phone reported in a new history entry, corrects the entry
 * and flags the task. The event can be delivered more than once.
 */
export default async function verifyHistoryEntry({ firestore }, snapshot) {
  const entry = snapshot.data();
  const assessEntry = selectAssessment(entry);
  if (!assessEntry) {
    return;
  }
  const task = await readDocument(firestore, `tasks/${entry.taskId}`);
  const { correction = {}, flag } = await assessEntry({
    firestore,
    task,
    entry,
  });

  if (
    Object.entries(correction).some(([name, value]) => entry[name] !== value)
  ) {
    await snapshot.ref.update(correction);
  }
  if (flag) {
    const user = await readDocument(firestore, `users/${entry.userId}`);
    await createDocumentOnce(
      firestore.doc(`flags/${task.id}_${snapshot.id}`),
      buildFlag({ ...flag, task, user, at: entry.at }),
    );
  }
}

function selectAssessment({ event, toStatus, problemKind }) {
  if (event === "nfc") {
    return assessScan;
  }
  if (toStatus === "in_progress") {
    return assessStart;
  }
  return problemKind ? assessProblem : null;
}

async function assessScan({ firestore, task, entry }) {
  if (!task.nfcTagId) {
    return { correction: { nfcMatch: null } };
  }
  const expectedTag = await readDocument(firestore, `nfcTags/${task.nfcTagId}`);
  if (isSameTagUid(entry.nfcUid, expectedTag.uid)) {
    return { correction: { nfcMatch: true } };
  }
  const nfcUid = normalizeTagUid(entry.nfcUid);
  const { docs } = await firestore
    .collection("nfcTags")
    .where("companyId", "==", task.companyId)
    .where("uid", "==", nfcUid)
    .get();
  return {
    correction: { nfcMatch: false },
    flag: {
      kind: "wrongTag",
      detail: {
        nfcUid,
        expectedTagLabel: expectedTag.label,
        scannedTagLabel: docs[0]?.get("label") ?? null,
      },
    },
  };
}

async function assessStart(context) {
  const { verdict, distanceM, isFlagged } = assessArrival(
    context.task,
    context.entry,
    {
      hasMatchingScan: await hasMatchingScan(context),
    },
  );
  return {
    correction: { distanceM },
    flag: isFlagged
      ? { kind: "offSiteStart", detail: { verdict, distanceM } }
      : null,
  };
}

function assessProblem({ entry: { problemKind, note } }) {
  return { flag: { kind: "problem", detail: { problemKind, note } } };
}

// Compares UIDs, because the scan's own `nfcMatch` may not be verified yet.
async function hasMatchingScan({ firestore, task, entry }) {
  if (!task.nfcTagId) {
    return false;
  }
  const expectedTag = await readDocument(firestore, `nfcTags/${task.nfcTagId}`);
  const { docs } = await firestore
    .collection(`tasks/${task.id}/history`)
    .where("userId", "==", entry.userId)
    .where("event", "==", "nfc")
    .get();
  return docs.some((scan) => isSameTagUid(scan.get("nfcUid"), expectedTag.uid));
}

async function readDocument(firestore, path) {
  return toDocument(await firestore.doc(path).get());
}
