import assessArrival from "@crewline/functions/domain/tasks/assessArrival";

import { hasPin } from "~/lib/tasks/dayRules";

/**
 * Reads what the current assignee did from a task's `history`. Returns:
 * - `visit`: `{ from, to, isOngoing }`, or null before the work starts
 * - `lacksHistory`: the status shows a start that `history` does not have
 * - `startDelayMs`: the actual start minus the planned one, or null
 * - `tag`: "matched", "wrong", "waived" or "missing"; null if the task has no tag
 * - `arrival`: the result of assessArrival; null without a visit or a pin
 * - `form`: "submitted" or "missing"; null if the task has no form
 */
export default function summarizeTaskWork(task, history, nowMs) {
  const entries = [...history].sort((a, b) => a.at - b.at);
  const ownEntries = entries.filter(
    (entry) => entry.userId === task.assigneeId,
  );
  // A reassignment sets the status back, so an earlier start no longer counts.
  const start = hasStartedStatus(task)
    ? ownEntries.findLast((entry) => entry.toStatus === "in_progress")
    : null;
  const visit = start ? getVisit(task, start, entries, nowMs) : null;
  const hasForm = ownEntries.some((entry) => entry.event === "form");

  return {
    visit,
    lacksHistory: !visit && ["in_progress", "done"].includes(task.status),
    startDelayMs:
      visit && task.plannedStart !== null
        ? visit.from - task.plannedStart
        : null,
    tag: task.nfcTagId ? getTagResult(task, ownEntries) : null,
    arrival: start && hasPin(task) ? assessArrival(task, start) : null,
    form: task.formTemplateId ? (hasForm ? "submitted" : "missing") : null,
  };
}

export function hasStartedStatus(task) {
  return ["in_progress", "done", "cancelled"].includes(task.status);
}

function getVisit(task, start, entries, nowMs) {
  const findEnd = (status) =>
    entries.findLast((entry) => entry.toStatus === status);
  const end =
    task.status === "in_progress"
      ? null
      : (findEnd("done") ?? findEnd("cancelled"));
  return {
    from: start.at,
    to: Math.max(start.at, end?.at ?? nowMs),
    isOngoing: !end,
  };
}

function getTagResult(task, entries) {
  const scans = entries.filter((entry) => entry.event === "nfc");
  if (scans.some((scan) => scan.nfcMatch)) {
    return "matched";
  }
  if (scans.length > 0) {
    return "wrong";
  }
  return task.nfcWaivedBy ? "waived" : "missing";
}
