import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import Banner from "~/components/Banner";
import useNow from "~/hooks/useNow";
import useTasksOfDays from "~/hooks/useTasksOfDays";
import findOverlaps from "~/lib/dispatch/findOverlaps";
import { getEndDay } from "~/lib/dispatch/schedule";
import { listSchedules } from "~/lib/dispatch/taskForm";
import { useFormatters } from "~/lib/format";
import { compareTasks } from "~/lib/tasks/dayRules";

/** Checks every occurrence against the assignee's open tasks. It never blocks saving. */
export default function OverlapWarning({ taskId, assignee, schedule, repeat }) {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useFormatters();
  const nowMs = useNow();
  const schedules = useMemo(
    () => listSchedules({ schedule, repeat }),
    [schedule, repeat],
  );
  const { tasks } = useTasksOfDays({
    firstDay: schedule.scheduledDate,
    lastDay: getEndDay(schedules.at(-1) ?? schedule),
    assigneeId: assignee.id,
  });
  const overlaps = schedules.flatMap((occurrence) =>
    findOverlaps({ id: taskId, ...occurrence }, tasks),
  );
  const [first, ...others] = [...new Set(overlaps)].sort(compareTasks);
  if (!first) return null;

  const range = formatTimeRange(first.plannedStart, first.plannedEnd);
  const time =
    first.scheduledDate === schedule.scheduledDate
      ? range
      : t("common.format.dateTime", {
          day: formatDay(first.plannedStart, nowMs),
          time: range,
        });

  return (
    <Banner
      isRounded
      tone="warning"
      message={t(
        `editor.assignee.${others.length > 0 ? "overlapMore" : "overlap"}`,
        { name: assignee.name, title: first.title, time, count: others.length },
      )}
      testID="overlap-warning"
    />
  );
}
