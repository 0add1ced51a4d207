import { createStore } from "zustand/vanilla";

import createSerialRunner from "~/lib/async/createSerialRunner";
import createScopedLogger from "~/lib/createScopedLogger";
import { SECTIONS } from "~/storage/storageKeys";

import { isStepOpen, isStepSatisfied, PURPOSES, STEPS } from "./steps";

const logger = createScopedLogger("permissions");

const UNDETERMINED = { status: "undetermined", canAskAgain: true };
const INITIAL_ACCESS = {
  notifications: UNDETERMINED,
  foreground: UNDETERMINED,
  background: UNDETERMINED,
  isApproximate: false,
  isServiceEnabled: true,
  isBatteryOptimized: false,
};

async function readAccess({ location, notifications }) {
  const [permissions, isServiceEnabled, isBatteryOptimized, permission] =
    await Promise.all([
      location.getPermissions(),
      location.isServiceEnabled(),
      location.isBatteryOptimized(),
      notifications.getPermission(),
    ]);
  return {
    ...permissions,
    isServiceEnabled,
    isBatteryOptimized,
    notifications: permission,
  };
}

/**
 * `access` is what the system currently allows. `prompt` is the explanation
 * that PermissionPrompt shows before the system's own prompt, or null.
 */
export default function createPermissionsStore(scope) {
  const { adapters, storage } = scope;
  const runSerially = createSerialRunner();
  const declinedStepNames = new Set();

  return createStore((set, get) => {
    async function refreshAccess() {
      try {
        set({ access: await readAccess(adapters) });
      } catch (error) {
        logger.logWarning("reading the permissions failed", error);
      }
      return get().access;
    }

    const canAskAgain = (stepName) =>
      STEPS[stepName].getState(get().access).canAskAgain;

    function showPrompt(stepName) {
      return new Promise((resolve) => {
        function submitAnswer(isAccepted) {
          set({ prompt: null });
          resolve(isAccepted);
        }
        const opensSettings = stepName === "battery" || !canAskAgain(stepName);
        set({ prompt: { stepName, opensSettings, submitAnswer } });
      });
    }

    async function runStep(stepName) {
      if (await showPrompt(stepName)) {
        await (canAskAgain(stepName)
          ? STEPS[stepName].request(adapters)
          : adapters.links.openAppSettings());
      }
      if (!isStepSatisfied(stepName, await refreshAccess())) {
        declinedStepNames.add(stepName);
        await storage.writeValue(SECTIONS.prompts, "declinedPermissions", [
          ...declinedStepNames,
        ]);
      }
    }

    async function runSteps({ stepNames, requiredStepName }) {
      await refreshAccess();
      for (const stepName of stepNames) {
        const shouldAsk =
          stepName === requiredStepName ||
          (canAskAgain(stepName) && !declinedStepNames.has(stepName));
        if (shouldAsk && isStepOpen(stepName, get().access)) {
          await runStep(stepName).catch((error) =>
            logger.logWarning(`step ${stepName} failed`, error),
          );
        }
      }
      return get().access;
    }

    return {
      access: INITIAL_ACCESS,
      prompt: null,
      refreshAccess,

      async loadState() {
        await refreshAccess();
        const stepNames = await storage.readValue(
          SECTIONS.prompts,
          "declinedPermissions",
          Array.isArray,
        );
        stepNames?.forEach((stepName) => declinedStepNames.add(stepName));
      },

      startSubscriptions() {
        scope.addCleanup(
          adapters.appState.subscribe(
            (isActive) => isActive && refreshAccess(),
          ),
        );
        // The process can have started in the background long before.
        refreshAccess();
      },

      /** Asks for what a key of PURPOSES still lacks, and resolves to `access`. It never rejects. */
      requestAccess: (purpose) =>
        runSerially(() => runSteps(PURPOSES[purpose])),

      /** Starts the remedy for a result of `findLocationIssue`, or for "notifications". */
      async resolveIssue(issue) {
        if (issue === "service") {
          await adapters.location.openServiceSettings();
        } else if (issue === "precision") {
          await adapters.links.openAppSettings();
        } else {
          await runSerially(() =>
            runSteps({ stepNames: [issue], requiredStepName: issue }),
          );
        }
        await refreshAccess();
      },
    };
  });
}
