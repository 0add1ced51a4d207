import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

const logger = createScopedLogger("recorder");

const STORAGE_ID = "current";
const EMPTY_STATE = { recording: null, outbox: [] };

function isReadableState({ recording, outbox }) {
  return (
    Array.isArray(outbox) &&
    (recording === null || Boolean(recording.trackState && recording.published))
  );
}

/**
 * Holds the recording and its transactional outbox. One storage write commits
 * both, and the outbox then moves to the queue under ids made of the track's id
 * and revision. A kill between the two writes repeats an update and loses none.
 */
export default function createRecordingRepository({ storage, queue }) {
  let state = EMPTY_STATE;
  let hasUnsavedChanges = false;

  const writeState = (newState) =>
    storage.writeValue(SECTIONS.recording, STORAGE_ID, newState);

  async function saveState() {
    await writeState(state);
    if (state.outbox.length === 0) {
      return;
    }
    for (const update of state.outbox) {
      const itemId = `${update.trackId}_${update.summary.revision}`;
      await queue.enqueueWrite("updateTrack", update, itemId);
      state = { ...state, outbox: state.outbox.slice(1) };
    }
    await writeState(state);
  }

  /** With full storage the changes stay in memory, and the next call saves them. */
  async function saveRecording(recording, updates = []) {
    state = { recording, outbox: [...state.outbox, ...updates] };
    try {
      await saveState();
      hasUnsavedChanges = false;
    } catch (error) {
      logger.logWarning(error.message);
      hasUnsavedChanges = true;
    }
  }

  return {
    saveRecording,
    getRecording: () => state.recording,
    hasUnsavedChanges: () => hasUnsavedChanges,

    async loadRecording() {
      state =
        (await storage.readValue(
          SECTIONS.recording,
          STORAGE_ID,
          isReadableState,
        )) ?? EMPTY_STATE;
      if (state.outbox.length > 0) {
        await saveRecording(state.recording);
      }
    },

    /** Unlike saveRecording, it rejects and keeps nothing when storage is full. */
    async insertRecording(recording, updates) {
      await writeState({ recording, outbox: [...state.outbox, ...updates] });
      await saveRecording(recording, updates);
    },
  };
}
