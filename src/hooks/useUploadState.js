import { useStore } from "zustand";

import { getAttachmentQuery } from "~/network/queries/forms";
import { hasItemFailed } from "~/sync/queue/createSyncQueue";

import useDocument from "./useDocument";
import useUserScope from "./useUserScope";

/**
 * Returns `{ phase, progress, error }`. A file in this phone's queue is `queued`,
 * `uploading` or `failed`. Any other is `done`, `cancelled`, `remote` (another
 * phone has yet to upload it) or `unknown` (the server has not answered).
 */
export default function useUploadState({ id }) {
  const { queue } = useUserScope();
  const item = useStore(queue.state, () => queue.getItem(id));
  const progress = useStore(
    queue.state,
    ({ progressById }) => progressById[id],
  );
  const query = getAttachmentQuery(id);
  // `done` is final, so a stored record in that state needs no listener.
  const uploadState = useDocument(query, { isLive: false }).document
    ?.uploadState;
  const isDone = uploadState === "done";
  const { isConfirmed } = useDocument(item || isDone ? null : query);

  if (item && hasItemFailed(item))
    return { phase: "failed", error: item.lastError };
  if (item)
    return progress === undefined
      ? { phase: "queued" }
      : { phase: "uploading", progress };
  if (isDone || uploadState === "cancelled") return { phase: uploadState };
  return { phase: isConfirmed ? "remote" : "unknown" };
}
