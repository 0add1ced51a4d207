import DomainError from "@crewline/functions/domain/DomainError";
import { createStore } from "zustand/vanilla";

import buildCsv, { CSV_MIME_TYPE } from "~/lib/export/buildCsv";
import buildTaskTable from "~/lib/export/buildTaskTable";
import { listWorkdays } from "~/lib/export/buildTimesheet";
import removeDuplicateIds from "~/lib/removeDuplicateIds";
import { spansMidnight } from "~/lib/report/getTravelOfDay";
import { selectTasksOfDay } from "~/lib/tasks/dayRules";
import { getDayRange, listDateKeys } from "~/lib/time";
import fetchDocumentsByValues from "~/network/fetchDocumentsByValues";
import {
  getHistoryOfTasksQuery,
  getResponsesOfTasksQuery,
  getTasksOfRangeQueries,
  getTracksOfRangeQuery,
} from "~/network/queries/reports";
import {
  getTrackPointsQuery,
  getTrackStopsQuery,
} from "~/network/queries/tracks";
import { getCompanyUsersQuery } from "~/network/queries/users";
import { getStatusEntriesQuery } from "~/network/queries/workStatus";

/** Exports read the server directly: a month of a company's data would flood the offline copy. */
export default function createExportStore({ adapters, network, getCompany }) {
  const { clock, files, sharing } = adapters;
  const { fetchDocuments } = network;
  const fetchUsers = () =>
    fetchDocuments(getCompanyUsersQuery(getCompany().id));

  /** The tasks that the Board shows on any day from `fromDay` to `toDay`, each once. */
  async function fetchTasks({ fromDay, toDay }) {
    const results = await Promise.all(
      getTasksOfRangeQueries(getCompany().id, fromDay, toDay).map(
        fetchDocuments,
      ),
    );
    const tasks = results.flat();
    return removeDuplicateIds(
      listDateKeys(fromDay, toDay).flatMap((day) =>
        selectTasksOfDay(tasks, day),
      ),
    );
  }

  async function addTrackParts(track) {
    if (!spansMidnight(track)) {
      return track;
    }
    const [chunks, stops] = await Promise.all([
      fetchDocuments(getTrackPointsQuery(track, track.id)),
      fetchDocuments(getTrackStopsQuery(track, track.id)),
    ]);
    return { ...track, chunks, stops };
  }

  async function fetchWorkdays({ fromDay, toDay }) {
    const filter = {
      companyId: getCompany().id,
      startMs: getDayRange(fromDay).startMs,
      endMs: getDayRange(toDay).endMs,
    };
    const [users, tasks, statusEntries, trackSummaries] = await Promise.all([
      fetchUsers(),
      fetchTasks({ fromDay, toDay }),
      fetchDocuments(getStatusEntriesQuery(filter)),
      fetchDocuments(getTracksOfRangeQuery(filter)),
    ]);
    const tracks = await Promise.all(trackSummaries.map(addTrackParts));
    return listWorkdays(
      { users, tasks, statusEntries, tracks },
      listDateKeys(fromDay, toDay),
      clock.getNow(),
    );
  }

  async function fetchTaskTable(tasks, t) {
    const fetchOfTasks = (getQuery, isNeeded) =>
      fetchDocumentsByValues(
        network,
        tasks.filter(isNeeded).map(({ id }) => id),
        (ids) => getQuery(getCompany().id, ids),
      );
    const [users, history, responses] = await Promise.all([
      fetchUsers(),
      fetchOfTasks(
        getHistoryOfTasksQuery,
        (task) => task.status !== "new" || task.nfcHistoryId,
      ),
      fetchOfTasks(getResponsesOfTasksQuery, (task) => task.assigneeId),
    ]);
    return buildTaskTable(
      { tasks, users, history, responses },
      clock.getNow(),
      t,
    );
  }

  async function shareCsv(fileName, rows) {
    let uri;
    try {
      uri = files.writeCacheText(`exports/${fileName}`, buildCsv(rows));
    } catch (error) {
      throw new DomainError(
        "storageFailed",
        `writing ${fileName} failed: ${error.message}`,
      );
    }
    await sharing.shareFile(uri, {
      mimeType: CSV_MIME_TYPE,
      dialogTitle: fileName,
    });
  }

  return createStore(() => ({
    fetchTasks,
    fetchWorkdays,
    fetchTaskTable,
    shareCsv,
  }));
}
