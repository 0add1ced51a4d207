import { HOUR_MS } from "~/lib/time";

// A recording stops by itself after 12 hours.
const MAX_TRACK_DURATION_MS = 12 * HOUR_MS;

/** Every track that can overlap `startMs` to `endMs`: one user's, or the company's without `userId`. */
export function getTracksOfRangeQuery({ companyId, userId, startMs, endMs }) {
  return {
    collection: "tracks",
    where: [
      ["companyId", "==", companyId],
      ...(userId ? [["userId", "==", userId]] : []),
      ["startedAt", ">=", startMs - MAX_TRACK_DURATION_MS],
      ["startedAt", "<", endMs],
    ],
    orderBy: [["startedAt", "desc"]],
  };
}

// Only dispatchers may run the queries below.

export function getTasksByIdsQuery(companyId, taskIds) {
  return {
    collection: "tasks",
    where: [
      ["companyId", "==", companyId],
      ["__name__", "in", taskIds],
    ],
  };
}

export function getHistoryOfTasksQuery(companyId, taskIds) {
  return {
    collection: "history",
    isGroup: true,
    where: [
      ["companyId", "==", companyId],
      ["taskId", "in", taskIds],
    ],
  };
}

export function getResponsesOfTasksQuery(companyId, taskIds) {
  return {
    collection: "formResponses",
    where: [
      ["companyId", "==", companyId],
      ["taskId", "in", taskIds],
    ],
  };
}
