import { getDistanceM, getLegs } from "~/location/track/geometry";
import { toDateKey } from "~/lib/time";
import { getTrackEndMs } from "~/lib/tracks/trackPhase";

export function isTrackInRange(track, { startMs, endMs }) {
  return track.startedAt < endMs && getTrackEndMs(track) >= startMs;
}

/** Only such a track needs its points to be divided between days. */
export function spansMidnight(track) {
  return toDateKey(track.startedAt) !== toDateKey(getTrackEndMs(track));
}

/**
 * Returns `{ distanceM, stopCount }` of `tracks` within `dayRange`. A track that
 * spans midnight must carry its point `chunks` and `stops`; its distance is divided by
 * where it was at midnight, and a stop counts on the day that it began.
 */
export default function getTravelOfDay(tracks, dayRange) {
  const travel = { distanceM: 0, stopCount: 0 };
  for (const track of tracks.filter((track) =>
    isTrackInRange(track, dayRange),
  )) {
    const isDivided = spansMidnight(track);
    travel.distanceM +=
      track.distanceM * (isDivided ? getShareOfDistance(track, dayRange) : 1);
    travel.stopCount += isDivided
      ? track.stops.filter(
          ({ from }) => from >= dayRange.startMs && from < dayRange.endMs,
        ).length
      : track.stopCount;
  }
  return travel;
}

function getShareOfDistance(track, dayRange) {
  const points = track.chunks
    .flatMap((chunk) => chunk.points)
    .sort((a, b) => a.at - b.at);
  let totalM = 0;
  let inRangeM = 0;
  for (const [start, end] of getLegs(points)) {
    const distanceM = getDistanceM(start, end);
    totalM += distanceM;
    inRangeM += distanceM * getShareOfTime(start.at, end.at, dayRange);
  }
  // The points of a track can arrive after its summary.
  return totalM > 0
    ? inRangeM / totalM
    : getShareOfTime(track.startedAt, getTrackEndMs(track), dayRange);
}

function getShareOfTime(from, to, { startMs, endMs }) {
  const overlapMs = Math.min(to, endMs) - Math.max(from, startMs);
  return overlapMs > 0 ? overlapMs / (to - from) : 0;
}
