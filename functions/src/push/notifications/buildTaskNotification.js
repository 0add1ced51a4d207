const TITLES = {
  assigned: "New task",
  rescheduled: "Task rescheduled",
  reassigned: "Task no longer yours",
  cancelled: "Task cancelled",
};

const DATE_OPTIONS = { weekday: "short", day: "numeric", month: "short" };

/** `type` is one of listTaskEvents. Times are in the company's `timeZone`. */
export default function buildTaskNotification(type, task, timeZone) {
  const canOpenTask = type !== "reassigned" && !task.deletedAt;
  return {
    title: TITLES[type],
    body: `${task.title} · ${formatSchedule(task, timeZone)}`,
    priority: "normal",
    data: canOpenTask
      ? { type: "task", taskId: task.id }
      : { type: "taskList" },
  };
}

function formatSchedule({ scheduledDate, plannedStart, plannedEnd }, timeZone) {
  const formatDate = (date, zone) =>
    new Date(date).toLocaleDateString("en-GB", {
      ...DATE_OPTIONS,
      timeZone: zone,
    });
  const formatTime = (timeMs) =>
    new Date(timeMs).toLocaleTimeString("en-GB", {
      timeStyle: "short",
      timeZone,
    });

  if (plannedStart === null) {
    // A date without a time parses as midnight UTC.
    return formatDate(scheduledDate, "UTC");
  }
  const startDate = formatDate(plannedStart, timeZone);
  const start = `${startDate}, ${formatTime(plannedStart)}`;
  if (plannedEnd === null) {
    return start;
  }
  const endDate = formatDate(plannedEnd, timeZone);
  return endDate === startDate
    ? `${start}–${formatTime(plannedEnd)}`
    : `${start} – ${endDate}, ${formatTime(plannedEnd)}`;
}
