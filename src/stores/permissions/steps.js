function describePermission({ status, canAskAgain }) {
  return { isSatisfied: status === "granted", canAskAgain };
}

/** What the app can ask for. `getState` reads the store's `access`, and `request` opens the system's prompt. */
export const STEPS = {
  notifications: {
    getState: (access) => describePermission(access.notifications),
    request: ({ notifications }) => notifications.requestPermission(),
  },
  foreground: {
    getState: (access) => describePermission(access.foreground),
    request: ({ location }) => location.requestForegroundPermission(),
  },
  background: {
    prerequisite: "foreground",
    getState: (access) => describePermission(access.background),
    request: ({ location }) => location.requestBackgroundPermission(),
  },
  battery: {
    prerequisite: "background",
    getState: (access) => ({
      isSatisfied: !access.isBatteryOptimized,
      canAskAgain: true,
    }),
    request: ({ location }) => location.openBatterySettings(),
  },
};

/** The steps of each purpose, in order. A required step is shown even if the user declined it before. */
export const PURPOSES = {
  notifications: { stepNames: ["notifications"] },
  location: { stepNames: ["foreground"] },
  // Android hides the recording's notification without the first step.
  recording: {
    stepNames: ["notifications", "foreground", "background", "battery"],
    requiredStepName: "foreground",
  },
};

export function isStepSatisfied(stepName, access) {
  return STEPS[stepName].getState(access).isSatisfied;
}

export function isStepOpen(stepName, access) {
  const { prerequisite } = STEPS[stepName];
  return (
    !isStepSatisfied(stepName, access) &&
    (!prerequisite || isStepSatisfied(prerequisite, access))
  );
}
