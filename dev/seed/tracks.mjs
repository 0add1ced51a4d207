import { getPathLength } from "geolib";

import { DEPOT } from "./sites.mjs";
import { MINUTE_MS } from "./timeline.mjs";

const TRACKED_DAYS = [
  { owner: "maya", day: -2 },
  { owner: "maya", day: -1 },
  { owner: "tom", day: -1 },
  { owner: "amir", day: 0 },
];
const DRIVE_MS = 9 * MINUTE_MS;
const POINTS_PER_DRIVE = 24;

export default function buildTracks({ tasks, toId }) {
  return TRACKED_DAYS.flatMap(({ owner, day }, index) =>
    buildTrack({
      trackId: toId(`track${index}`),
      userId: toId(owner),
      visits: tasks.filter(
        (task) =>
          task.assignee === owner && task.day === day && task.status === "done",
      ),
    }),
  );
}

/** A drive from the depot to each visit and back, with a stop at each visit. */
function buildTrack({ trackId, userId, visits }) {
  const stops = visits.map(({ site, statusTimes }) => ({
    lat: site.lat,
    lng: site.lng,
    from: statusTimes.in_progress - 2 * MINUTE_MS,
    to: statusTimes.done + 2 * MINUTE_MS,
  }));
  const startedAt = stops[0].from - DRIVE_MS;
  const endedAt = stops.at(-1).to + DRIVE_MS;
  const waypoints = [
    { ...DEPOT, to: startedAt },
    ...stops,
    { ...DEPOT, from: endedAt },
  ];
  const points = waypoints
    .slice(1)
    .flatMap((destination, index) => buildDrive(waypoints[index], destination));
  const ownership = { userId, receivedAt: new Date(endedAt) };

  return [
    {
      path: `tracks/${trackId}`,
      data: {
        ...ownership,
        startedAt,
        endedAt,
        distanceM: Math.round(
          getPathLength(
            points.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })),
          ),
        ),
        durationS: (endedAt - startedAt) / 1000,
        stopCount: stops.length,
        state: "stopped",
        revision: 1,
      },
    },
    {
      path: `tracks/${trackId}/points/0`,
      data: { ...ownership, trackId, index: 0, points },
    },
    ...stops.map((stop, index) => ({
      path: `tracks/${trackId}/stops/${index}`,
      data: { ...ownership, ...stop, trackId, index },
    })),
  ];
}

/** Covers the latitude in the first half and the longitude in the second, like two streets. */
function buildDrive(origin, destination) {
  return Array.from({ length: POINTS_PER_DRIVE + 1 }, (_, index) => {
    const fraction = index / POINTS_PER_DRIVE;
    return {
      at: Math.round(interpolateValue(origin.to, destination.from, fraction)),
      lat: interpolateValue(
        origin.lat,
        destination.lat,
        Math.min(fraction * 2, 1),
      ),
      lng: interpolateValue(
        origin.lng,
        destination.lng,
        Math.max(fraction * 2 - 1, 0),
      ),
      accuracyM: 8,
      speedMps: null,
      isAfterGap: false,
    };
  });
}

function interpolateValue(start, end, fraction) {
  return start + (end - start) * fraction;
}
