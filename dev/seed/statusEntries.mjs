import { DEFAULT_STATUSES } from "@crewline/functions/domain/company/statuses";

import { PEOPLE } from "./people.mjs";
import { DEPOT } from "./sites.mjs";
import { MINUTE_MS } from "./timeline.mjs";

const STARTED_STATUSES = ["en_route", "in_progress", "done"];

export default function buildStatusEntries(context) {
  return Object.keys(PEOPLE).flatMap((key) =>
    listStatusEntries(context, key).map((entry, index) => ({
      path: `statusEntries/${context.toId(`${key}${index}`)}`,
      data: {
        ...entry,
        userId: context.toId(key),
        receivedAt: new Date(entry.at),
      },
    })),
  );
}

/** Returns the work statuses that follow from the tasks of the person `key`, in time order. */
export function listStatusEntries({ tasks }, key) {
  const startedTasks = tasks.filter(
    ({ assignee, status }) =>
      assignee === key && STARTED_STATUSES.includes(status),
  );

  return startedTasks.flatMap(({ day, site, status, statusTimes }, index) => {
    const previousTask = startedTasks[index - 1];
    const origin = previousTask?.day === day ? previousTask.site : DEPOT;
    const isLastOfDay = startedTasks[index + 1]?.day !== day;
    return [
      buildEntry("travel", origin, statusTimes.en_route),
      status !== "en_route" &&
        buildEntry("work", site, statusTimes.in_progress),
      status === "done" &&
        isLastOfDay &&
        buildEntry(
          day < 0 ? "offDuty" : "break",
          site,
          statusTimes.done + 5 * MINUTE_MS,
        ),
    ].filter(Boolean);
  });
}

function buildEntry(kind, { lat, lng }, at) {
  const { name } = DEFAULT_STATUSES.find((status) => status.kind === kind);
  return { status: name, kind, lat, lng, accuracyM: 10, at };
}
