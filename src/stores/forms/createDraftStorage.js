import createSerialRunner from "~/lib/async/createSerialRunner";
import { SECTIONS } from "~/storage/storageKeys";

const isDraft = ({ fields, values }) =>
  Array.isArray(fields) && Boolean(values);

/** Persists `getDraft(taskId)`, and reports each write with `onResult(taskId, hasFailed)`. */
export default function createDraftStorage({ storage, getDraft, onResult }) {
  const runSerially = createSerialRunner();
  const waitingWritesByTaskId = new Map();

  async function writeDraft(taskId) {
    waitingWritesByTaskId.delete(taskId);
    const draft = getDraft(taskId);
    try {
      await (draft
        ? storage.writeValue(SECTIONS.formDrafts, taskId, draft)
        : storage.removeValue(SECTIONS.formDrafts, taskId));
      onResult(taskId, false);
    } catch {
      onResult(taskId, true);
    }
  }

  return {
    readDrafts: async () =>
      Object.fromEntries(
        await storage.readSection(SECTIONS.formDrafts, isDraft),
      ),

    /** Changes made during a write share the next one, so fast typing builds no backlog. */
    saveDraft(taskId) {
      if (!waitingWritesByTaskId.has(taskId)) {
        waitingWritesByTaskId.set(
          taskId,
          runSerially(() => writeDraft(taskId)),
        );
      }
      return waitingWritesByTaskId.get(taskId);
    },
  };
}
