import { MAX_STATUS_DURATION_MS } from "~/lib/workStatus/summarizeStatuses";

/** Every entry that can count from `startMs` to `endMs`: one user's, or the company's without `userId`. */
export function getStatusEntriesQuery({ companyId, userId, startMs, endMs }) {
  return {
    collection: "statusEntries",
    where: [
      ["companyId", "==", companyId],
      ...(userId ? [["userId", "==", userId]] : []),
      ["at", ">=", startMs - MAX_STATUS_DURATION_MS],
      ["at", "<", endMs],
    ],
    orderBy: [["at", "asc"]],
  };
}
