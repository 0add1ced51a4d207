import { combineDateAndTime } from "~/lib/time";

export const REPORT_DAY = "2027-01-06";
export const SITE = { lat: 42.3665, lng: -71.1032 };

export function getInstant(time, day = REPORT_DAY) {
  return combineDateAndTime(day, time);
}

/**
 * One employee's day: 30 min of travel, 2 h of work and 12.3 km with two stops.
 * Its task is planned for 09:00 and worked on site from 09:30 to 10:15.
 */
export function buildWorkday(userId, day = REPORT_DAY) {
  const at = (time) => getInstant(time, day);
  const taskId = `${userId}-task`;
  const trackId = `${userId}-track`;
  const buildEntry = (time, fields) => ({
    taskId,
    userId,
    at: at(time),
    ...SITE,
    ...fields,
  });

  return {
    task: {
      id: taskId,
      assigneeId: userId,
      title: "Service boiler",
      status: "done",
      subtype: "address",
      address: "45 Prospect St",
      ...SITE,
      scheduledDate: day,
      plannedStart: at("09:00"),
      plannedEnd: at("10:00"),
    },
    history: [
      buildEntry("09:30", { event: "status", toStatus: "in_progress" }),
      buildEntry("10:15", { event: "status", toStatus: "done" }),
    ],
    statusEntries: [
      { userId, status: "On the way", kind: "travel", at: at("09:00") },
      { userId, status: "Working", kind: "work", at: at("09:30") },
      { userId, status: "Off duty", kind: "offDuty", at: at("11:30") },
    ],
    track: {
      id: trackId,
      userId,
      state: "stopped",
      startedAt: at("09:00"),
      endedAt: at("11:30"),
      durationS: 9000,
      distanceM: 12_340,
      stopCount: 2,
    },
    stops: [
      {
        userId,
        trackId,
        index: 0,
        ...SITE,
        from: at("09:28"),
        to: at("10:18"),
      },
      {
        userId,
        trackId,
        index: 1,
        lat: 42.39,
        lng: -71.12,
        from: at("10:40"),
        to: at("10:50"),
      },
    ],
  };
}
