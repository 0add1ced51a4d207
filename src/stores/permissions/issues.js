import { isStepSatisfied } from "./steps";

const RECORDING_ISSUES = ["background", "battery"];

export function canUseLocation(access) {
  return access.isServiceEnabled && isStepSatisfied("foreground", access);
}

/** Returns `[{ issue, isSatisfied }]`, most serious first, without the checks whose prerequisite is missing. */
export function listLocationChecks(access) {
  const hasForeground = isStepSatisfied("foreground", access);
  const hasBackground = hasForeground && isStepSatisfied("background", access);
  return [
    { issue: "service", isSatisfied: access.isServiceEnabled },
    { issue: "foreground", isSatisfied: hasForeground },
    hasForeground && { issue: "precision", isSatisfied: !access.isApproximate },
    hasForeground && { issue: "background", isSatisfied: hasBackground },
    hasBackground && {
      issue: "battery",
      isSatisfied: !access.isBatteryOptimized,
    },
  ].filter(Boolean);
}

/** The most serious obstacle to `purpose` ("location" or "recording"), or null. */
export function findLocationIssue(access, purpose) {
  const failedCheck = listLocationChecks(access).find(
    ({ issue, isSatisfied }) =>
      !isSatisfied &&
      (purpose === "recording" || !RECORDING_ISSUES.includes(issue)),
  );
  return failedCheck?.issue ?? null;
}
