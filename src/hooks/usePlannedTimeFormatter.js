import { useTranslation } from "react-i18next";

import { useFormatters } from "~/lib/format";
import { hasTimeWindow } from "~/lib/tasks/dayRules";

/** Returns `formatPlannedTime(task)`, for a task with both planned times, one or none. */
export default function usePlannedTimeFormatter() {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();

  return function formatPlannedTime(task) {
    const { plannedStart, plannedEnd } = task;
    if (hasTimeWindow(task)) {
      return formatTimeRange(plannedStart, plannedEnd);
    }
    if (plannedStart !== null) {
      return t("board.plannedTime.from", { time: formatTime(plannedStart) });
    }
    return plannedEnd === null
      ? t("board.plannedTime.any")
      : t("board.plannedTime.until", { time: formatTime(plannedEnd) });
  };
}
