import { useMemo } from "react";

import useCompany from "~/hooks/useCompany";
import useCurrentUser from "~/hooks/useCurrentUser";
import useDocuments from "~/hooks/useDocuments";
import useNow from "~/hooks/useNow";
import useTasksOfDay from "~/hooks/useTasksOfDay";
import removeDuplicateIds from "~/lib/removeDuplicateIds";
import buildDayReport from "~/lib/report/buildDayReport";
import { isTrackInRange, spansMidnight } from "~/lib/report/getTravelOfDay";
import { hasStartedStatus } from "~/lib/report/summarizeTaskWork";
import { getDayRange } from "~/lib/time";
import {
  getTracksOfRangeQuery,
  getUpdatedTasksQuery,
} from "~/network/queries/reports";
import { getTaskHistoryQuery } from "~/network/queries/tasks";
import {
  getTrackPointsQuery,
  getTrackStopsQuery,
} from "~/network/queries/tracks";
import { getStatusEntriesQuery } from "~/network/queries/workStatus";

import useDocumentsOfQueries from "./useDocumentsOfQueries";

function useTracksWithParts(filter) {
  const summaries = useDocuments(getTracksOfRangeQuery(filter));
  const tracksOfDay = summaries.documents.filter((track) =>
    isTrackInRange(track, filter),
  );
  const stops = useDocumentsOfQueries(
    tracksOfDay.map(({ id }) => getTrackStopsQuery(filter, id)),
  );
  const chunks = useDocumentsOfQueries(
    tracksOfDay
      .filter(spansMidnight)
      .map(({ id }) => getTrackPointsQuery(filter, id)),
  );

  const tracks = useMemo(
    () =>
      summaries.documents.map((track) => {
        const isOfTrack = ({ trackId }) => trackId === track.id;
        return {
          ...track,
          stops: stops.documents.filter(isOfTrack),
          chunks: chunks.documents.filter(isOfTrack),
        };
      }),
    [chunks.documents, stops.documents, summaries.documents],
  );
  return { tracks, sources: [summaries, stops, chunks] };
}

function useTasksWithHistory(filter, day) {
  const reader = useCurrentUser();
  const planned = useTasksOfDay({ day, assigneeId: filter.userId });
  const updated = useDocuments(getUpdatedTasksQuery(filter));
  const tasks = useMemo(
    () => removeDuplicateIds([...planned.tasks, ...updated.documents]),
    [planned.tasks, updated.documents],
  );
  const history = useDocumentsOfQueries(
    tasks
      .filter(hasStartedStatus)
      .map(({ id }) => getTaskHistoryQuery(reader, id)),
  );
  return {
    tasks,
    history: history.documents,
    sources: [planned, updated, history],
  };
}

/** Returns `{ report, isConfirmed, hasError }`. The report is live, and counts changes that are not sent yet. */
export default function useDayReport(userId, day) {
  const nowMs = useNow();
  const filter = { companyId: useCompany().id, userId, ...getDayRange(day) };
  const entries = useDocuments(getStatusEntriesQuery(filter));
  const { tracks, sources: trackSources } = useTracksWithParts(filter);
  const {
    tasks,
    history,
    sources: taskSources,
  } = useTasksWithHistory(filter, day);
  const sources = [entries, ...trackSources, ...taskSources];

  const report = useMemo(
    () =>
      buildDayReport(
        { statusEntries: entries.documents, tracks, tasks, history },
        day,
        nowMs,
      ),
    [day, entries.documents, history, nowMs, tasks, tracks],
  );
  return {
    report,
    isConfirmed: sources.every((source) => source.isConfirmed),
    hasError: sources.some((source) => source.hasError || source.isDenied),
  };
}
