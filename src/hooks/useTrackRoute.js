import { useMemo } from "react";

import { getLastPosition } from "~/lib/dispatch/presence";
import assembleRoute from "~/lib/tracks/assembleRoute";
import { addTrackPhase } from "~/lib/tracks/trackPhase";
import {
  getTrackPointsQuery,
  getTrackQuery,
  getTrackStopsQuery,
} from "~/network/queries/tracks";

import useDocument from "./useDocument";
import useDocuments from "./useDocuments";
import useMember from "./useMember";
import useNow from "./useNow";
import useUserStore from "./useUserStore";

function getLivePosition(track, recording, owner) {
  if (recording) {
    return recording.lastFix;
  }
  const position =
    track?.phase === "recording" &&
    owner?.isRecording &&
    getLastPosition(owner);
  return position && position.at >= track.startedAt ? position : null;
}

/**
 * A track with its `phase`, `owner`, `points`, `stops` and, while it is recorded,
 * the `position` that is ahead of its points. `result` holds the states of useDocuments.
 */
export default function useTrackRoute(trackId) {
  const nowMs = useNow();
  const recording = useUserStore("tracks", (state) =>
    state.recording?.trackId === trackId ? state.recording : null,
  );
  const trackResult = useDocument(trackId ? getTrackQuery(trackId) : null);
  const { document } = trackResult;
  const chunksResult = useDocuments(
    document && getTrackPointsQuery(document, trackId),
  );
  const stopsResult = useDocuments(
    document && getTrackStopsQuery(document, trackId),
  );
  const owner = useMember(document?.userId);

  const chunks = chunksResult.documents;
  const stopDocuments = stopsResult.documents;
  const hasOpenStop = recording
    ? Boolean(recording.openStop)
    : document?.state === "recording" &&
      !stopsResult.isLoading &&
      document.stopCount === stopDocuments.length + 1;
  const tail = recording?.provisionalPoints ?? document?.tail;
  const route = useMemo(
    () =>
      assembleRoute({ chunks, stopDocuments, hasOpenStop, recording, tail }),
    [chunks, stopDocuments, hasOpenStop, recording, tail],
  );
  const track = document && addTrackPhase(document, recording, nowMs);

  return {
    ...route,
    track,
    owner,
    position: getLivePosition(track, recording, owner),
    isRecordedHere: recording !== null,
    result: track ? chunksResult : trackResult,
  };
}
