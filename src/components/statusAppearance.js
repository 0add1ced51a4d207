export const TASK_STATUS_APPEARANCE = {
  new: { tone: "neutral", icon: "circle-outline" },
  accepted: { tone: "violet", icon: "check" },
  en_route: { tone: "primary", icon: "navigation-variant" },
  in_progress: { tone: "warning", icon: "wrench" },
  done: { tone: "success", icon: "check-circle" },
  cancelled: { tone: "neutral", icon: "cancel" },
};

export const WORK_KIND_APPEARANCE = {
  travel: { tone: "primary", icon: "car" },
  work: { tone: "success", icon: "wrench" },
  break: { tone: "warning", icon: "silverware-fork-knife" },
  offDuty: { tone: "neutral", icon: "moon-waning-crescent" },
};

const UNKNOWN_KIND_APPEARANCE = {
  tone: "neutral",
  icon: "account-clock-outline",
};

/** `kind` is undefined for a user with no status, and for a status that the admin has removed. */
export function getWorkKindAppearance(kind) {
  return WORK_KIND_APPEARANCE[kind] ?? UNKNOWN_KIND_APPEARANCE;
}
