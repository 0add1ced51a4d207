import { convertXToTime } from "~/lib/gantt";
import { MINUTE_MS } from "~/lib/time";

import findOverlaps from "./findOverlaps";

const SLOT_MS = 30 * MINUTE_MS;

/** The start for a task created at `x` on a Timeline row: the half hour there, or the end of the task that covers it. */
export default function getSlotStart(scale, x, tasks) {
  const slotStartMs = convertXToTime(scale, x, SLOT_MS);
  const slot = { plannedStart: slotStartMs, plannedEnd: slotStartMs + SLOT_MS };
  const endsWithinSlot = findOverlaps(slot, tasks)
    .map(({ plannedEnd }) => plannedEnd)
    .filter((endMs) => endMs < slot.plannedEnd);
  return Math.max(slotStartMs, ...endsWithinSlot);
}
