import { createStore } from "zustand/vanilla";

import withTimeout from "~/lib/async/withTimeout";
import createScopedLogger from "~/lib/createScopedLogger";
import { SECOND_MS } from "~/lib/time";
import createRecorder from "~/location/recorder";
import createFixSource from "~/location/recorder/createFixSource";

const logger = createScopedLogger("tracks");

// Shorter than the 10 s between two background batches.
const FLUSH_TIMEOUT_MS = 8 * SECOND_MS;
const RECONCILE_INTERVAL_MS = 15 * SECOND_MS;

function logFailure(error) {
  logger.logWarning(error.message);
}

export default function createTracksStore(scope) {
  const { adapters, preferences, queue, sender, storage, stores } = scope;
  const { getUser, addCleanup } = scope;

  return createStore((set, get) => {
    const fixSource = createFixSource({
      location: adapters.location,
      notifications: adapters.notifications,
      onFix: (fix) => recordFixes([fix]).catch(logFailure),
    });
    const recorder = createRecorder({
      adapters,
      storage,
      queue,
      fixSource,
      getUser,
      getMode: () => preferences.getState().accuracyMode,
      onChange: handleChange,
    });
    addCleanup(fixSource.stopWatcher);

    function handleChange(state) {
      // Location can be turned off while the app stays in the foreground.
      if (state.isSourceRunning !== get().isSourceRunning) {
        stores.permissions.getState().refreshAccess();
      }
      set(state);
    }

    async function recordFixes(fixes) {
      await recorder.recordFixes(fixes);
      if (get().recording) {
        stores.position.getState().addFixes(fixes);
      }
    }

    function reconcileRecording() {
      recorder.reconcileRecording().catch(logFailure);
    }

    function reconcileWhileRecording() {
      if (get().recording || get().isStorageFull) {
        reconcileRecording();
      }
    }

    return {
      recording: null,
      isSourceRunning: true,
      isStorageFull: false,

      loadState: recorder.loadRecording,
      startRecording: recorder.startRecording,
      resumeRecording: recorder.resumeRecording,
      stopRecording: recorder.stopRecording,
      endSession: recorder.stopRecording,

      startSubscriptions() {
        // Without fixes, only this timer notices the time limit or location being turned off.
        const timer = setInterval(
          reconcileWhileRecording,
          RECONCILE_INTERVAL_MS,
        );
        addCleanup(() => clearInterval(timer));
        addCleanup(preferences.subscribe(reconcileWhileRecording));
        addCleanup(stores.permissions.subscribe(reconcileWhileRecording));
        addCleanup(
          adapters.appState.subscribe(() => {
            fixSource.invalidateSource();
            reconcileRecording();
          }),
        );
        reconcileRecording();
      },

      /** The OS can suspend the process as soon as this resolves, so it waits for the upload. */
      async handleBackgroundFixes(fixes) {
        await recordFixes(fixes);
        if (queue.state.getState().itemCount > 0) {
          await withTimeout(sender.flushQueue(), FLUSH_TIMEOUT_MS).catch(
            logFailure,
          );
        }
      },
    };
  });
}
