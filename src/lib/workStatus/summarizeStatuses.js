import groupBy from "~/lib/groupBy";
import { HOUR_MS } from "~/lib/time";

/** A status that is never changed stops counting after this long. */
export const MAX_STATUS_DURATION_MS = 16 * HOUR_MS;

function sumDurationsMs(segments) {
  return segments.reduce((sum, { from, to }) => sum + to - from, 0);
}

function listSegments(entries, { startMs, endMs, nowMs }) {
  const sortedEntries = [...entries].sort(
    (first, second) => first.at - second.at,
  );
  return sortedEntries
    .map(({ status, kind, at }, index) => {
      const changedAt = sortedEntries[index + 1]?.at ?? Infinity;
      const lastCountedAt = Math.min(changedAt, endMs, nowMs);
      const cappedAt = at + MAX_STATUS_DURATION_MS;
      return {
        status,
        kind,
        from: Math.max(at, startMs),
        to: Math.min(lastCountedAt, cappedAt),
        isCapped: cappedAt < lastCountedAt,
      };
    })
    .filter(({ kind, from, to }) => kind !== "offDuty" && to > from);
}

/**
 * One user's time on duty from `startMs` to `endMs`, up to `nowMs`. An entry
 * lasts until the next one, so a status set before `startMs` counts too.
 * `segments` are in time order, and `totals` are longest first.
 */
export default function summarizeStatuses(entries, range) {
  const segments = listSegments(entries, range);
  const totals = [...groupBy(segments, ({ status }) => status)]
    .map(([status, statusSegments]) => ({
      status,
      kind: statusSegments.at(-1).kind,
      durationMs: sumDurationsMs(statusSegments),
    }))
    .sort((first, second) => second.durationMs - first.durationMs);

  return { segments, totals, durationMs: sumDurationsMs(segments) };
}
