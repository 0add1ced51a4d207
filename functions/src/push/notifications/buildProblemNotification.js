import { getExcerpt } from "../../../domain/chat/messages.js";

const PROBLEM_LABELS = {
  noAccess: "No access",
  tagMissing: "Tag missing",
  partsNeeded: "Parts needed",
  other: "Other problem",
};

export default function buildProblemNotification(flag) {
  const { problemKind, note } = flag.detail;
  const problem = `${flag.userName}: ${PROBLEM_LABELS[problemKind]}`;
  return {
    eventId: `problem_${flag.id}`,
    title: `Problem reported · ${flag.taskTitle}`,
    body: getExcerpt(note ? `${problem}. ${note}` : problem),
    priority: "normal",
    data: { type: "task", taskId: flag.taskId },
  };
}
