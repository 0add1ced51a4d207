import moment from "moment";

export const MINUTE_MS = 60_000;

const QUARTER_HOUR_MS = 15 * MINUTE_MS;
// Today's sample times are written as if the seed ran at this time of day.
const REFERENCE_TIME = "10:45";

/**
 * Converts sample times to instants. Today's times shift so that REFERENCE_TIME
 * is the last quarter hour, which keeps finished work in the past at any hour.
 */
export default function createTimeline(nowMs) {
  const referenceAt = nowMs - (nowMs % QUARTER_HOUR_MS);

  function toDay(dayOffset) {
    return moment(nowMs).add(dayOffset, "days").format("YYYY-MM-DD");
  }

  function toInstant(time, dayOffset = 0) {
    return dayOffset === 0
      ? referenceAt +
          moment.duration(time).subtract(REFERENCE_TIME).asMilliseconds()
      : moment(`${toDay(dayOffset)}T${time}`).valueOf();
  }

  return { nowMs, toDay, toInstant };
}
