import { HOUR_MS, MINUTE_MS } from "~/lib/time";

const DEFAULT_HOUR_WIDTH = 56;
// Space before the first and after the last tick, for their centred labels.
const EDGE_PADDING = 32;
const WORKDAY_START_HOUR = 8;
const VISIBLE_PAST_HOURS = 2;

/** Maps a day linearly by elapsed time, so a 23 or 25 hour day is narrower or wider. */
export function createScale(
  { startMs, endMs },
  hourWidth = DEFAULT_HOUR_WIDTH,
) {
  const width = ((endMs - startMs) / HOUR_MS) * hourWidth + 2 * EDGE_PADDING;
  return { startMs, endMs, hourWidth, width };
}

export function convertTimeToX(scale, timeMs) {
  return EDGE_PADDING + ((timeMs - scale.startMs) / HOUR_MS) * scale.hourWidth;
}

/** Returns the start of the `stepMs` slot under `x`, clamped to the day. */
export function convertXToTime(scale, x, stepMs = 15 * MINUTE_MS) {
  const offsetMs = ((x - EDGE_PADDING) / scale.hourWidth) * HOUR_MS;
  const timeMs = scale.startMs + Math.floor(offsetMs / stepMs) * stepMs;
  return Math.min(Math.max(timeMs, scale.startMs), scale.endMs - stepMs);
}

export function getHourTicks(scale) {
  const length = Math.floor((scale.endMs - scale.startMs) / HOUR_MS) + 1;
  return Array.from({ length }, (_, index) => {
    const timeMs = scale.startMs + index * HOUR_MS;
    return { timeMs, x: convertTimeToX(scale, timeMs) };
  });
}

function getInitialTime(scale, bars, nowMs) {
  const isToday = nowMs >= scale.startMs && nowMs < scale.endMs;
  const recentMs = nowMs - VISIBLE_PAST_HOURS * HOUR_MS;
  if (bars.length === 0)
    return isToday ? recentMs : scale.startMs + WORKDAY_START_HOUR * HOUR_MS;
  if (!isToday) return bars[0].task.plannedStart;

  const nextBar = bars.find(({ task }) => task.plannedEnd > recentMs);
  if (!nextBar)
    return bars.at(-1).task.plannedStart - VISIBLE_PAST_HOURS * HOUR_MS;
  return Math.max(
    recentMs,
    nextBar.task.plannedStart - VISIBLE_PAST_HOURS * HOUR_MS,
  );
}

/** Returns a scroll offset that shows work: around `nowMs` on today, at the first bar on other days. */
export function getInitialScrollX(scale, bars, nowMs) {
  const sortedBars = [...bars].sort((first, second) => first.x - second.x);
  const hourIndex = Math.floor(
    (getInitialTime(scale, sortedBars, nowMs) - scale.startMs) / HOUR_MS,
  );
  return Math.max(0, hourIndex) * scale.hourWidth;
}
