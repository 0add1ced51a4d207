import DomainError from "@crewline/functions/domain/DomainError";
import { MAX_ADDRESS_BATCH_SIZE } from "@crewline/functions/domain/import/limits";
import { parseTaskCsv } from "@crewline/functions/domain/import/parseTaskCsv";
import { assertImportSize } from "@crewline/functions/domain/import/readTable";
import { createStore } from "zustand/vanilla";

import createId from "~/lib/createId";
import getImportedTaskId from "~/lib/import/getImportedTaskId";
import splitIntoBatches from "~/lib/splitIntoBatches";
import fetchDocumentsByValues from "~/network/fetchDocumentsByValues";
import { getHistoryOfTasksQuery } from "~/network/queries/reports";

// Android labels CSV files with any of these types.
const CSV_MIME_TYPES = [
  "text/*",
  "text/csv",
  "application/csv",
  "application/vnd.ms-excel",
  "application/octet-stream",
];
// Well under the callable's limit, so that the progress bar moves.
const SAVE_BATCH_SIZE = 50;
const CALL_OPTIONS = { timeoutMs: 60_000 };

const INITIAL_STATE = {
  phase: "idle",
  file: null,
  dateOrder: undefined,
  error: null,
  checkedFile: null,
  answers: { assigneeIds: new Map(), pins: new Map() },
  tasks: [],
  invalidCount: 0,
  doneCount: 0,
  totalCount: 0,
};

/**
 * One import at a time. `phase` goes idle, (fileError or dateQuestion), checking,
 * preview, saving, done; a failed request gives checkFailed or saveFailed. The
 * state outlives the screen, so leaving it loses no answer and stops no save.
 */
export default function createImportStore({ adapters, network, getCompany }) {
  const { clock, files, media } = adapters;

  return createStore((set, get) => {
    async function readFile({ uri, sizeBytes }) {
      assertImportSize(sizeBytes);
      return files.readText(uri);
    }

    async function geocodeRows(rows) {
      const addresses = [
        ...new Set(rows.map((row) => row.address).filter(Boolean)),
      ];
      const matchesByAddress = new Map();
      set({ doneCount: 0, totalCount: addresses.length });
      for (const queries of splitIntoBatches(
        addresses,
        MAX_ADDRESS_BATCH_SIZE,
      )) {
        const { matches } = await network.callFunction(
          "geocodeAddresses",
          { queries },
          CALL_OPTIONS,
        );
        queries.forEach((address, index) =>
          matchesByAddress.set(address, matches[index]),
        );
        set({ doneCount: matchesByAddress.size });
      }
      return matchesByAddress;
    }

    // The rules refuse a query for ids that may not exist, but every task has a history entry.
    async function findExistingIds(rows) {
      const entries = await fetchDocumentsByValues(
        network,
        [...new Set(rows.map((row) => row.id))],
        (ids) => getHistoryOfTasksQuery(getCompany().id, ids),
      );
      return new Set(entries.map((entry) => entry.taskId));
    }

    async function checkFile(dateOrder = get().dateOrder) {
      const parsedFile = parseTaskCsv(get().file.text, {
        dateOrder,
        includeSource: true,
      });
      const [error] = parsedFile.errors;
      if (error?.isFatal) {
        set({
          phase:
            error.reason === "ambiguousDateOrder"
              ? "dateQuestion"
              : "fileError",
          error,
        });
        return;
      }

      set({ phase: "checking", dateOrder, error: null });
      const rows = parsedFile.rows.map((row) => ({
        ...row,
        id: getImportedTaskId(getCompany().id, row),
      }));
      try {
        const matchesByAddress = await geocodeRows(rows);
        const existingIds = await findExistingIds(rows);
        set({
          phase: "preview",
          checkedFile: { ...parsedFile, rows, matchesByAddress, existingIds },
        });
      } catch (requestError) {
        set({ phase: "checkFailed", error: requestError });
      }
    }

    async function saveRemainingTasks() {
      set({ phase: "saving", error: null });
      try {
        for (const tasks of splitIntoBatches(
          get().tasks.slice(get().doneCount),
          SAVE_BATCH_SIZE,
        )) {
          const input = {
            tasks,
            updatedAt: clock.getNow(),
            operationId: createId(),
          };
          await network.callFunction("createTasks", input, CALL_OPTIONS);
          set({ doneCount: get().doneCount + tasks.length });
        }
        set({ phase: "done" });
      } catch (error) {
        set({ phase: "saveFailed", error });
      }
    }

    function setAnswer(name, text, value) {
      const { answers } = get();
      set({
        answers: {
          ...answers,
          [name]: new Map(answers[name]).set(text, value),
        },
      });
    }

    return {
      ...INITIAL_STATE,
      checkFile,
      saveRemainingTasks,

      async chooseFile() {
        const { status, file } = await media.pickFile({
          mimeTypes: CSV_MIME_TYPES,
        });
        if (status !== "picked") {
          return;
        }
        try {
          set({
            ...INITIAL_STATE,
            file: { name: file.name, text: await readFile(file) },
          });
        } catch (cause) {
          const error =
            cause instanceof DomainError
              ? cause
              : new DomainError("unreadable", cause.message);
          set({
            ...INITIAL_STATE,
            phase: "fileError",
            file: { name: file.name },
            error,
          });
          return;
        }
        await checkFile();
      },

      chooseAssignee: (assigneeText, userId) =>
        setAnswer("assigneeIds", assigneeText, userId),
      choosePin: (address, pin) => setAnswer("pins", address, pin),

      saveTasks(tasks, invalidCount) {
        set({ tasks, invalidCount, doneCount: 0, totalCount: tasks.length });
        return saveRemainingTasks();
      },

      resetImport: () => set(INITIAL_STATE),
    };
  });
}
