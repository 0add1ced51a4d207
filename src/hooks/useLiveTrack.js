import { SECOND_MS } from "~/lib/time";
import { addTrackPhase } from "~/lib/tracks/trackPhase";

import useNow from "./useNow";

/** `recording` in the shape of a track, with a `durationS` that advances every `intervalMs`. */
export default function useLiveTrack(recording, intervalMs = SECOND_MS) {
  const { trackId, startedAt } = recording;
  return addTrackPhase(
    { id: trackId, startedAt, endedAt: null },
    recording,
    useNow(intervalMs),
  );
}
