import { getFormResponseId } from "@crewline/functions/domain/forms/answers";

export function getFormResponseQuery(taskId, userId) {
  return { collection: "formResponses", id: getFormResponseId(taskId, userId) };
}

export function getRecentFormResponsesQuery(companyId, userId, sinceMs) {
  return {
    collection: "formResponses",
    where: [
      ["companyId", "==", companyId],
      ["userId", "==", userId],
      ["submittedAt", ">=", sinceMs],
    ],
  };
}

/** One response per assignee that the task has had. Only dispatchers may run it. */
export function getTaskFormResponsesQuery(companyId, taskId) {
  return {
    collection: "formResponses",
    where: [
      ["companyId", "==", companyId],
      ["taskId", "==", taskId],
    ],
  };
}

export function getAttachmentQuery(attachmentId) {
  return { collection: "attachments", id: attachmentId };
}
