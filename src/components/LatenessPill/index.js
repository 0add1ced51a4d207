import { useTranslation } from "react-i18next";

import Pill from "~/components/Pill";
import { useFormatters } from "~/lib/format";
import { getLatenessMs } from "~/lib/tasks/dayRules";
import { DAY_MS } from "~/lib/time";

/** Renders nothing for a task that is on time. */
export default function LatenessPill({ task, nowMs }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const latenessMs = getLatenessMs(task, nowMs);
  if (latenessMs === 0) return null;

  const duration =
    latenessMs >= DAY_MS
      ? t("tasks.dayCount", { count: Math.floor(latenessMs / DAY_MS) })
      : formatDuration(latenessMs);
  return (
    <Pill
      tone="danger"
      label={t(task.status === "in_progress" ? "tasks.over" : "tasks.late", {
        duration,
      })}
    />
  );
}
