import assessArrival from "@crewline/functions/domain/tasks/assessArrival";
import buildHistoryEntry from "@crewline/functions/domain/tasks/buildHistoryEntry";
import {
  getStatusRank,
  WORKFLOW_STATUSES,
} from "@crewline/functions/domain/tasks/statuses";

import { getSubmittedAt, hasSubmittedForm } from "./forms.mjs";
import { PEOPLE } from "./people.mjs";
import { DEPOT } from "./sites.mjs";
import { TAGS } from "./tags.mjs";
import { MINUTE_MS } from "./timeline.mjs";

export default function buildHistory({ tasks, toId }) {
  return tasks.flatMap((task) =>
    listEvents(task).map(({ author = task.assignee, ...event }) => ({
      path: `tasks/${task.id}/history/${event.toStatus ?? event.event}`,
      data: {
        ...buildHistoryEntry({
          ...event,
          taskId: task.id,
          userId: toId(author),
          userName: PEOPLE[author].name,
        }),
        receivedAt: new Date(event.at),
      },
    })),
  );
}

function listEvents(task) {
  const { assignee, status, statusTimes, scannedTag, problem } = task;
  const fix = buildFix(task.site);
  // Each entry runs a trigger in the emulator, so only Maya's day has its whole history.
  const isComplete = assignee === "maya" && task.day === 0;

  return [
    isComplete && {
      event: "created",
      author: "dana",
      assigneeName: PEOPLE[assignee].name,
      at: statusTimes.new,
    },
    ...listStatusEvents(task).slice(isComplete ? 0 : -2),
    scannedTag && {
      event: "nfc",
      nfcUid: TAGS[scannedTag].uid,
      nfcMatch: scannedTag === task.tag,
      ...fix,
      at: statusTimes.in_progress - MINUTE_MS,
    },
    hasSubmittedForm(task) && {
      event: "form",
      ...fix,
      at: getSubmittedAt(task),
    },
    problem && { event: "note", ...problem, ...fix, at: task.plannedStart },
    status === "cancelled" && {
      event: "status",
      author: "dana",
      fromStatus: "new",
      toStatus: status,
      at: statusTimes.cancelled,
    },
  ].filter(Boolean);
}

function listStatusEvents({ status, statusTimes, site }) {
  if (status === "cancelled") {
    return [];
  }
  const fix = buildFix(site);
  const fixesByStatus = {
    en_route: buildFix(DEPOT),
    in_progress: { ...fix, distanceM: assessArrival(site, fix).distanceM },
    done: fix,
  };
  return WORKFLOW_STATUSES.slice(1, getStatusRank(status) + 1).map(
    (toStatus, index) => ({
      event: "status",
      fromStatus: WORKFLOW_STATUSES[index],
      toStatus,
      ...fixesByStatus[toStatus],
      at: statusTimes[toStatus],
    }),
  );
}

/** A fix about 12 m from `position`. */
function buildFix(position = DEPOT) {
  return {
    lat: position.lat + 0.0001,
    lng: position.lng - 0.00005,
    accuracyM: 8,
    isMocked: false,
  };
}
