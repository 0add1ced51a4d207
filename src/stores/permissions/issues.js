import { isStepOpen, isStepSatisfied } from "./steps";

export function canUseLocation(access) {
  return access.isServiceEnabled && isStepSatisfied("foreground", access);
}

/** The most serious obstacle to `purpose` ("location" or "recording"), or null. */
export function findLocationIssue(access, purpose) {
  if (!access.isServiceEnabled) return "service";
  if (isStepOpen("foreground", access)) return "foreground";
  if (access.isApproximate) return "precision";
  if (purpose !== "recording") return null;
  if (isStepOpen("background", access)) return "background";
  return isStepOpen("battery", access) ? "battery" : null;
}
