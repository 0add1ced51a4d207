import { getDayDifference, getDayRange, toDateKey } from "~/lib/time";

const RELATIVE_DAY_KEYS = {
  "-1": "common.yesterday",
  0: "common.today",
  1: "common.tomorrow",
};

/** `day` is a dateKey or epoch milliseconds. */
function toTimeMs(day) {
  return typeof day === "string" ? getDayRange(day).startMs : day;
}

export default function createDateFormatters(
  { languageTag, uses24hourClock },
  t,
) {
  function createFormatter(options) {
    const dateTimeFormat = new Intl.DateTimeFormat(languageTag, options);
    return (day) => dateTimeFormat.format(toTimeMs(day));
  }

  const hourOptions = uses24hourClock
    ? { hour: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", hourCycle: "h12" };
  const dateOptions = { day: "numeric", month: "short" };
  const formatHourAndMinute = createFormatter({
    ...hourOptions,
    minute: "2-digit",
  });
  // A no-break space keeps AM or PM on the line of its time.
  const formatTime = (timeMs) =>
    formatHourAndMinute(timeMs).replace(/\s/g, "\u00a0");
  const formatDayAndMonth = createFormatter(dateOptions);
  const formatDayInCurrentYear = createFormatter({
    ...dateOptions,
    weekday: "short",
  });
  const formatDate = createFormatter({ ...dateOptions, year: "numeric" });

  function formatDay(day, nowMs) {
    const timeMs = toTimeMs(day);
    const relativeKey =
      RELATIVE_DAY_KEYS[getDayDifference(toDateKey(nowMs), toDateKey(timeMs))];
    if (relativeKey) return t(relativeKey);

    const isCurrentYear =
      new Date(timeMs).getFullYear() === new Date(nowMs).getFullYear();
    return isCurrentYear ? formatDayInCurrentYear(timeMs) : formatDate(timeMs);
  }

  /** Names the end's date when the range continues past midnight. */
  function formatTimeRange(startMs, endMs) {
    if (endMs <= getDayRange(toDateKey(startMs)).endMs) {
      return `${formatTime(startMs)}–${formatTime(endMs)}`;
    }
    const end = t("common.format.dateTime", {
      day: formatDayAndMonth(endMs),
      time: formatTime(endMs),
    });
    return `${formatTime(startMs)} – ${end}`;
  }

  function formatDateTime(timeMs, nowMs) {
    return t("common.format.dateTime", {
      day: formatDay(timeMs, nowMs),
      time: formatTime(timeMs),
    });
  }

  /** As formatDateTime, without the day when that is today. */
  function formatRecentTime(timeMs, nowMs) {
    return toDateKey(timeMs) === toDateKey(nowMs)
      ? formatTime(timeMs)
      : formatDateTime(timeMs, nowMs);
  }

  return {
    formatTime,
    formatHour: uses24hourClock ? formatTime : createFormatter(hourOptions),
    formatTimeRange,
    formatDay,
    formatDate,
    formatFullDate: createFormatter({
      weekday: "long",
      day: "numeric",
      month: "long",
    }),
    formatWeekday: createFormatter({ weekday: "short" }),
    formatDateTime,
    formatRecentTime,
  };
}
