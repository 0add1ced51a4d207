import {
  getDayDifference,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toDateKey,
  DAY_MS,
} from "~/lib/time";

function splitDuration(durationMs) {
  const clampedMs = Math.max(0, durationMs);
  return {
    hours: Math.floor(clampedMs / HOUR_MS),
    minutes: Math.floor((clampedMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((clampedMs % MINUTE_MS) / SECOND_MS),
  };
}

function padNumber(value) {
  return String(value).padStart(2, "0");
}

function formatElapsed(durationMs) {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return hours > 0
    ? `${hours}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${minutes}:${padNumber(seconds)}`;
}

export default function createDurationFormatters(t) {
  function formatDuration(durationMs) {
    const { hours, minutes, seconds } = splitDuration(durationMs);
    if (hours > 0 && minutes > 0)
      return t("common.format.hoursAndMinutes", { hours, minutes });
    if (hours > 0) return t("common.format.hours", { hours });
    if (minutes === 0 && seconds > 0)
      return t("common.format.seconds", { seconds });
    return t("common.format.minutes", { minutes });
  }

  function formatAge(timeMs, nowMs) {
    const ageMs = nowMs - timeMs;
    if (ageMs < MINUTE_MS) return t("common.format.justNow");
    if (ageMs < DAY_MS) {
      const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
      return t("common.format.ago", {
        duration: formatDuration(ageMs - (ageMs % unitMs)),
      });
    }

    const days = getDayDifference(toDateKey(timeMs), toDateKey(nowMs));
    return days > 1
      ? t("common.format.daysAgo", { days })
      : t("common.format.yesterday");
  }

  return { formatDuration, formatElapsed, formatAge };
}
