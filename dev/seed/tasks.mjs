import buildNewTask from "@crewline/functions/domain/tasks/buildNewTask";
import moment from "moment";

import { SITES } from "./sites.mjs";
import { MINUTE_MS } from "./timeline.mjs";

/** Adds the id, the planned times and the instant of each status to the rows of `schedule`. */
export function planTasks(schedule, { timeline, toId }) {
  return schedule.map(({ day = 0, time, site, ...row }, index) => {
    const [plannedStart = null, plannedEnd = null] =
      time?.split("-").map((part) => timeline.toInstant(part, day)) ?? [];
    return {
      ...row,
      id: toId(`task${index}`),
      day,
      site: SITES[site],
      scheduledDate: time
        ? moment(plannedStart).format("YYYY-MM-DD")
        : timeline.toDay(day),
      plannedStart,
      plannedEnd,
      statusTimes: {
        new: timeline.toInstant("16:30", Math.min(day, 0) - 1),
        accepted: timeline.toInstant("07:35", day),
        en_route: plannedStart - 11 * MINUTE_MS,
        in_progress: plannedStart + (2 + (index % 4)) * MINUTE_MS,
        done: plannedEnd - (3 + (index % 5)) * MINUTE_MS,
        cancelled: timeline.toInstant("09:20", day),
      },
    };
  });
}

export default function buildTasks({ companyId, tasks, timeline, toId }) {
  const toOptionalId = (key) => (key ? toId(key) : null);

  return tasks.map((task) => ({
    path: `tasks/${task.id}`,
    data: {
      ...buildNewTask({
        fields: {
          ...task,
          ...task.site,
          subtype: task.site ? "address" : "general",
          assigneeId: toOptionalId(task.assignee),
          nfcTagId: toOptionalId(task.tag),
          formTemplateId: toOptionalId(task.template),
        },
        companyId,
        createdBy: toId("dana"),
        updatedAt: new Date(
          Math.min(
            task.statusTimes?.[task.status] || timeline.nowMs,
            timeline.nowMs,
          ),
        ),
      }),
      status: task.status,
      nfcHistoryId: task.scannedTag ? "nfc" : null,
    },
  }));
}
