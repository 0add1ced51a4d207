import { hasTimeWindow } from "~/lib/tasks/dayRules";

import { convertTimeToX } from "./scale";

export const BAR_HEIGHT = 30;
const LANE_GAP = 6;
const LANES_PADDING = 9;
const MIN_BAR_WIDTH = 28;

function isDrawable(task, scale) {
  return (
    hasTimeWindow(task) &&
    task.plannedStart < scale.endMs &&
    task.plannedEnd > scale.startMs
  );
}

function createBar(task, scale) {
  const x = Math.round(
    convertTimeToX(scale, Math.max(task.plannedStart, scale.startMs)),
  );
  const endX = Math.round(
    convertTimeToX(scale, Math.min(task.plannedEnd, scale.endMs)),
  );
  return {
    task,
    x,
    width: Math.max(endX - x, MIN_BAR_WIDTH),
    isClippedStart: task.plannedStart < scale.startMs,
    isClippedEnd: task.plannedEnd > scale.endMs,
  };
}

/** Puts each bar in the first free lane. Lanes compare drawn widths, so a widened short bar covers no other. */
export function layoutBars(tasks, scale) {
  const laneEndXs = [];
  const bars = tasks
    .filter((task) => isDrawable(task, scale))
    .map((task) => createBar(task, scale))
    .sort((first, second) => first.x - second.x)
    .map((bar) => {
      const freeLaneIndex = laneEndXs.findIndex((endX) => endX <= bar.x);
      const laneIndex = freeLaneIndex === -1 ? laneEndXs.length : freeLaneIndex;
      laneEndXs[laneIndex] = bar.x + bar.width;
      return { ...bar, laneIndex };
    });

  return { bars, laneCount: laneEndXs.length };
}

export function getLaneY(laneIndex) {
  return LANES_PADDING + laneIndex * (BAR_HEIGHT + LANE_GAP);
}

/** A row with no bar is as high as one lane. */
export function getLanesHeight(laneCount) {
  return getLaneY(Math.max(laneCount, 1) - 1) + BAR_HEIGHT + LANES_PADDING;
}
