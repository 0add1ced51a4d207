import { defineTask } from "expo-task-manager";

import normalizeFix from "./normalizeFix";

export const LOCATION_TASK_NAME = "crewline-track-recording";

/**
 * Routes background location batches to handleFixes. Call at module scope: a headless run
 * renders nothing, and an event for an undefined task unregisters that task.
 */
export default function defineLocationTask(handleFixes) {
  defineTask(LOCATION_TASK_NAME, async ({ data }) => {
    // An error event, such as a temporary loss of signal, has no locations.
    if (data?.locations?.length) {
      await handleFixes(data.locations.map(normalizeFix));
    }
  });
}
