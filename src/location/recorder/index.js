import DomainError from "@crewline/functions/domain/DomainError";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createId from "~/lib/createId";
import { MINUTE_MS } from "~/lib/time";

import buildTrackUpdates from "./buildTrackUpdates";
import createRecordingRepository from "./createRecordingRepository";
import { isUpdateDue } from "./publishRules";
import {
  appendFixes,
  continueRecording,
  createRecording,
  describeRecording,
  endRecording,
  hasExpired,
} from "./recording";
import showRecorderNotification from "./showRecorderNotification";

// A longer silence before a new process starts means that nothing was recording, as after a reboot.
const MAX_SILENCE_MS = 5 * MINUTE_MS;

/**
 * Records one track at a time from `fixSource`. It needs no UI and no timer: each
 * method decides from the clock, runs after the previous one, and then calls
 * `onChange({ recording, isSourceRunning, isStorageFull })`.
 */
export default function createRecorder({
  adapters,
  storage,
  queue,
  fixSource,
  getUser,
  getMode,
  onChange,
}) {
  const { appState, clock, notifications } = adapters;
  const repository = createRecordingRepository({ storage, queue });
  const { getRecording, hasUnsavedChanges, saveRecording } = repository;
  const runSerially = createSerialRunner();
  let isSourceRunning = true;
  let hasRunInThisProcess = false;

  const isActive = () => getRecording()?.isInterrupted === false;

  async function publishRecording(unpublished) {
    const { recording, updates } = buildTrackUpdates(
      unpublished,
      getUser(),
      clock.getNow(),
    );
    await saveRecording(recording.endedAt === null ? recording : null, updates);
  }

  async function startSource() {
    isSourceRunning = await fixSource.startSource(getMode());
    hasRunInThisProcess = true;
  }

  async function startSourceOrThrow() {
    await startSource();
    if (!isSourceRunning) {
      throw new DomainError(
        "locationUnavailable",
        "fixSource.startSource returned false",
      );
    }
  }

  async function finishRecording(recording) {
    await publishRecording(endRecording(recording, clock.getNow()));
    await fixSource.stopSource();
    if (hasExpired(recording, clock.getNow())) {
      await showRecorderNotification(notifications, "autoStop");
    }
  }

  async function recordFixes(fixes) {
    if (!isActive()) {
      // The task's registration outlives the process that started it.
      await fixSource.stopSource();
      return;
    }
    hasRunInThisProcess = true;
    const nowMs = clock.getNow();
    const recording = appendFixes(getRecording(), fixes, nowMs);
    if (hasExpired(recording, nowMs)) {
      await finishRecording(recording);
    } else if (isUpdateDue(recording, nowMs)) {
      await publishRecording(recording);
    } else {
      await saveRecording(recording);
    }
  }

  function wasInterrupted() {
    return (
      isActive() &&
      !hasRunInThisProcess &&
      clock.getNow() - getRecording().activeUntil > MAX_SILENCE_MS
    );
  }

  async function reconcileRecording() {
    if (!appState.isActive()) {
      return;
    }
    if (wasInterrupted()) {
      await publishRecording({ ...getRecording(), isInterrupted: true });
      await showRecorderNotification(notifications, "interrupted");
    } else if (hasUnsavedChanges()) {
      await saveRecording(getRecording());
    }
    if (getRecording() && hasExpired(getRecording(), clock.getNow())) {
      await finishRecording(getRecording());
      return;
    }
    if (isActive()) {
      await startSource();
    }
    await recordFixes([]);
  }

  async function startRecording() {
    if (getRecording()) {
      return;
    }
    await startSourceOrThrow();
    const nowMs = clock.getNow();
    const { recording, updates } = buildTrackUpdates(
      createRecording(createId(), nowMs),
      getUser(),
      nowMs,
    );
    try {
      await repository.insertRecording(recording, updates);
    } catch (error) {
      await fixSource.stopSource();
      throw error;
    }
  }

  async function resumeRecording() {
    await reconcileRecording();
    if (getRecording()?.isInterrupted) {
      await startSourceOrThrow();
      await publishRecording(continueRecording(getRecording(), clock.getNow()));
    }
  }

  async function stopRecording() {
    if (getRecording()) {
      await finishRecording(getRecording());
    }
  }

  function serializeMethod(method) {
    return (...parameters) =>
      runSerially(async () => {
        const wasStorageFull = hasUnsavedChanges();
        await method(...parameters);
        onChange({
          recording: getRecording() && describeRecording(getRecording()),
          isSourceRunning,
          isStorageFull: hasUnsavedChanges(),
        });
        if (hasUnsavedChanges() && !wasStorageFull) {
          await showRecorderNotification(notifications, "storageFull");
        }
      });
  }

  return {
    loadRecording: serializeMethod(repository.loadRecording),
    recordFixes: serializeMethod(recordFixes),
    /** Matches the source to the stored recording, the permissions and the mode. */
    reconcileRecording: serializeMethod(reconcileRecording),
    startRecording: serializeMethod(startRecording),
    resumeRecording: serializeMethod(resumeRecording),
    stopRecording: serializeMethod(stopRecording),
  };
}
