import { DAY_MS } from "~/lib/time";
import { MAX_TRACK_DURATION_MS } from "~/lib/tracks/limits";

import { getLaterTasksQuery } from "./schedule";
import { getDayQueries } from "./tasks";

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

/** Finds work on tasks of other days. The extra day covers work that reached the server late. */
export function getUpdatedTasksQuery({ companyId, userId, startMs, endMs }) {
  return {
    collection: "tasks",
    where: [
      ["companyId", "==", companyId],
      ["assigneeId", "==", userId],
      ["updatedAt", ">=", startMs],
      ["updatedAt", "<", endMs + DAY_MS],
    ],
  };
}

// Only dispatchers may run the queries below.

/** Every task that can fall on a day from `fromDay` to `toDay`. The results can overlap. */
export function getTasksOfRangeQueries(companyId, fromDay, toDay) {
  const owner = { companyId };
  return [
    ...getDayQueries(owner, fromDay),
    ...(toDay > fromDay
      ? [
          getLaterTasksQuery(owner, fromDay, toDay),
          ...getDayQueries(owner, toDay),
        ]
      : []),
  ];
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
