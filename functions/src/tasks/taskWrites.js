import { FieldValue } from "firebase-admin/firestore";

import buildHistoryEntry from "../../domain/tasks/buildHistoryEntry.js";

/** Writes `patch` and sets `updatedAt`, also for an empty patch, so that listeners see every accepted call. */
export function patchTask({ firestore, transaction }, taskId, patch) {
  transaction.update(firestore.doc(`tasks/${taskId}`), {
    ...patch,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Appends an event by the caller to the task's history. */
export function appendHistory(
  { firestore, transaction, caller },
  taskId,
  { id, ...fields },
) {
  const history = firestore.collection(`tasks/${taskId}/history`);
  transaction.create(id ? history.doc(id) : history.doc(), {
    ...buildHistoryEntry({
      ...fields,
      companyId: caller.companyId,
      taskId,
      userId: caller.id,
      userName: caller.name,
    }),
    receivedAt: FieldValue.serverTimestamp(),
  });
}

/** A phone clock that runs ahead must not win the conflicts that follow. */
export function clampToServerTime(updatedAt) {
  return Math.min(updatedAt, Date.now());
}
