import { useMemo } from "react";

import useTasksOfDays from "~/hooks/useTasksOfDays";
import matchStopsToTasks from "~/lib/report/matchStopsToTasks";
import { toDateKey } from "~/lib/time";
import { getTrackEndMs } from "~/lib/tracks/trackPhase";

/** `stops`, each with the `task` that it served or null. The stop in progress has `isOpen` and ends at the last update. */
export default function useMatchedStops(track, stops) {
  const endMs = track && getTrackEndMs(track);
  const { tasks } = useTasksOfDays({
    firstDay: track && toDateKey(track.startedAt),
    lastDay: track && toDateKey(endMs),
    assigneeId: track?.userId,
  });

  return useMemo(
    () =>
      matchStopsToTasks(
        stops.map((stop) => ({
          ...stop,
          to: stop.to ?? endMs,
          isOpen: stop.to === null,
        })),
        tasks,
      ),
    [endMs, stops, tasks],
  );
}
