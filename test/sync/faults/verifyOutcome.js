import { listFormAttachments } from "@crewline/functions/domain/forms/answers";

import groupBy from "~/lib/groupBy";

function getHistoryKey({ event, taskId, userId, toStatus, note, nfcUid }) {
  if (event === "nfc") {
    return `scan/${taskId}/${userId}/${nfcUid}`;
  }
  if (event === "note") {
    return `note/${note}`;
  }
  if (event === "form") {
    return `form/${taskId}/${userId}`;
  }
  return event === "status" && toStatus !== "cancelled"
    ? `status/${taskId}/${userId}/${toStatus}`
    : null;
}

const listUploadedFiles = ({ attachments }) =>
  attachments.filter(({ uploadState }) => uploadState === "done");

/**
 * One key per effect on the server. A dispatcher's call can rightly change nothing,
 * so its evidence is its record in `operations`.
 */
export function listEvidenceKeys(server, callsByOperationId) {
  return [
    ...server.history.map(getHistoryKey),
    ...server.messages.map(({ text }) => `message/${text}`),
    ...server.statusEntries.map(
      ({ userId, status }) => `workStatus/${userId}/${status}`,
    ),
    ...server.markedPoints.map(({ label }) => `markedPoint/${label}`),
    ...server.tasks.map(({ title }) => `task/${title}`),
    ...listUploadedFiles(server)
      .filter(({ ownerType }) => ownerType === "form")
      .map(({ fileName }) => `formFile/${fileName}`),
    ...server.operations
      .map(({ id }) => callsByOperationId.get(id))
      .map((call) => call && `call/${call.taskId}`),
  ].filter(Boolean);
}

/** Files that a message or a form refers to, and that the bucket has not confirmed. */
export function findMissingFiles(server) {
  const uploadedIds = new Set(listUploadedFiles(server).map(({ id }) => id));
  return [
    ...server.messages.flatMap(({ attachments }) => attachments),
    ...server.formResponses.flatMap(({ fields, values }) =>
      listFormAttachments(fields, values),
    ),
  ]
    .filter(({ id }) => !uploadedIds.has(id))
    .map(({ fileName }) => `file/${fileName}`);
}

/** Each file has a name of its own, so one message at most may carry it. */
export function findRepeatedFiles({ messages }) {
  const files = messages.flatMap(({ attachments }) => attachments);
  return [...groupBy(files, ({ fileName }) => fileName)]
    .filter(([, copies]) => copies.length > 1)
    .map(([fileName]) => `file/${fileName}`);
}

/** Dispatcher events beyond the number of calls on their task. */
export function findRepeatedCalls(server, callsByOperationId, dispatcherId) {
  const callsByTaskId = groupBy(
    [...callsByOperationId.values()],
    ({ taskId }) => taskId,
  );
  const events = server.history.filter(
    ({ userId, event }) => userId === dispatcherId && event !== "created",
  );
  return [...groupBy(events, ({ taskId }) => taskId)]
    .filter(
      ([taskId, taskEvents]) =>
        taskEvents.length > (callsByTaskId.get(taskId)?.length ?? 0),
    )
    .map(([taskId]) => `events/${taskId}`);
}

function compareArrival(left, right) {
  return (
    left.receivedAt.toMillis() - right.receivedAt.toMillis() ||
    left.sentAt - right.sentAt
  );
}

/** Markers are ascending step numbers, so each author's must ascend in arrival order. */
function findDisorder(documents, getGroupKey, markerField) {
  return [...groupBy([...documents].sort(compareArrival), getGroupKey)]
    .filter(([, group]) =>
      group.some(
        (document, index) =>
          index > 0 &&
          Number(document[markerField]) < Number(group[index - 1][markerField]),
      ),
    )
    .map(([groupKey]) => `order of ${groupKey}`);
}

/** Chunks are numbered from 0 without a hole, and their points ascend in time. */
function findBrokenTracks({ tracks, points: chunks }) {
  const chunksByTrackId = groupBy(chunks, ({ trackId }) => trackId);
  return tracks
    .filter(({ id }) => {
      const trackChunks = [...(chunksByTrackId.get(id) ?? [])].sort(
        (left, right) => left.index - right.index,
      );
      const times = trackChunks.flatMap(({ points }) =>
        points.map(({ at }) => at),
      );
      return (
        trackChunks.some(({ index }, position) => index !== position) ||
        times.some((at, index) => at <= times[index - 1])
      );
    })
    .map(({ id }) => `track ${id}`);
}

function findRevivedTasks({ tasks, history }) {
  const cancelledIds = new Set(
    history
      .filter(({ toStatus }) => toStatus === "cancelled")
      .map(({ taskId }) => taskId),
  );
  return tasks
    .filter(({ id, status }) => cancelledIds.has(id) && status !== "cancelled")
    .map(({ id }) => `revived task ${id}`);
}

export function findViolations(server) {
  const notes = server.history.filter(({ event }) => event === "note");
  return [
    ...findDisorder(
      server.messages,
      ({ threadId, senderId }) => `${threadId}/${senderId}`,
      "text",
    ),
    ...findDisorder(
      notes,
      ({ taskId, userId }) => `${taskId}/${userId}`,
      "note",
    ),
    ...findBrokenTracks(server),
    ...findRevivedTasks(server),
  ];
}
